import { act, fireEvent, screen } from '@testing-library/react-native';
import Download from 'lucide-react-native/icons/download';
import { renderWithProviders } from '../../../test/render';
import { IconButton } from './IconButton';

test('is busy only while the promise of its press is pending', async () => {
  let resolvePress = () => {};
  const onPress = () =>
    new Promise<void>(resolve => {
      resolvePress = resolve;
    });
  await renderWithProviders(
    <IconButton icon={Download} label="Share" onPress={onPress} />,
  );

  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByRole('button')).toBeBusy();

  await act(async () => resolvePress());
  expect(screen.getByRole('button')).not.toBeBusy();
});
