import {
  act,
  fireEvent,
  renderHookAsync,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createProviders } from '../../../test/render';
import { TOAST_DURATION_MS, useToast } from './ToastProvider';

async function renderToastHook() {
  const { wrapper } = await createProviders();
  const { result } = await renderHookAsync(useToast, { wrapper });
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  return (message: string) => act(() => result.current(message));
}

afterEach(() => jest.useRealTimers());

test('announces the message', async () => {
  const showToast = await renderToastHook();

  showToast('Saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
});

test('removes the toast after its duration', async () => {
  const showToast = await renderToastHook();
  showToast('Saved');

  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('removes the toast on a tap', async () => {
  const showToast = await renderToastHook();
  showToast('Saved');

  fireEvent.press(screen.getByTestId('dismiss-area', { hidden: true }));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('gives a second toast its full duration', async () => {
  const showToast = await renderToastHook();
  showToast('Saved');
  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));
  showToast('Sent');

  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('dismisses the keyboard, which would cover the toast', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const showToast = await renderToastHook();

  showToast('Saved');

  expect(dismissKeyboard).toHaveBeenCalled();
});
