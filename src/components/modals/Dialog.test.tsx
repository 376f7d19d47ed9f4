import { fireEvent, screen } from '@testing-library/react-native';
import Send from 'lucide-react-native/icons/send';
import { renderWithProviders } from '../../../test/render';
import { Dialog } from './Dialog';

it.each([
  ["Android's back button", 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('closes on %s', async (_name, eventName) => {
  const onClose = jest.fn();
  await renderWithProviders(
    <Dialog visible icon={Send} title="Send?" onClose={onClose} />,
  );

  fireEvent(screen.getByRole('heading', { name: 'Send?' }), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
