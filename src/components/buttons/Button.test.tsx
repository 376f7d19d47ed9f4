import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { Button } from './Button';

const pressButton = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

test('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderWithProviders(<Button label="Submit" onPress={onPress} />);

  pressButton();
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press again once the first has finished', async () => {
  const onPress = jest.fn(async () => {});
  await renderWithProviders(<Button label="Submit" onPress={onPress} />);

  await act(async () => pressButton());
  await act(async () => pressButton());

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('is busy and ignores presses while loading', async () => {
  const onPress = jest.fn();
  await renderWithProviders(
    <Button label="Submit" loading onPress={onPress} />,
  );

  pressButton();

  expect(screen.getByRole('button')).toBeBusy();
  expect(onPress).not.toHaveBeenCalled();
});

test('plays a light haptic when pressed', async () => {
  const { services } = await renderWithProviders(
    <Button label="Submit" onPress={jest.fn()} />,
  );

  pressButton();

  expect(services.device.getState().lastHapticFeedback).toBe('selection');
});
