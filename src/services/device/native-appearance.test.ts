import { Appearance } from 'react-native';
import { nativeAppearance } from './native-appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies %s as %s', (colorScheme, expected) => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation();
  nativeAppearance.setColorScheme(colorScheme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
