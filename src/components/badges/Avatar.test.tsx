import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { Avatar } from './Avatar';

test.each([
  ['Maya Okafor', 'MO'],
  ['ángela de la Cruz', 'ÁC'],
  ['Cher', 'C'],
  ['𠮷田 花子', '𠮷花'],
  ['"Sam" Lee 2', 'SL'],
])('shows the initials of %s', async (name, expected) => {
  await renderWithProviders(<Avatar name={name} />);

  expect(
    screen.getByText(expected, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
