import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { Button } from './Button';

const pressButton = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

it('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderWithProviders(<Button label="Submit" onPress={onPress} />);

  pressButton();
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a press again once the first has finished', async () => {
  const onPress = jest.fn(async () => {});
  await renderWithProviders(<Button label="Submit" onPress={onPress} />);

  await act(async () => pressButton());
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('is busy and ignores presses while loading', async () => {
  const onPress = jest.fn();
  await renderWithProviders(
    <Button label="Submit" loading onPress={onPress} />,
  );

  pressButton();

  expect(screen.getByRole('button')).toBeBusy();
  expect(onPress).not.toHaveBeenCalled();
});

it('plays a light haptic when pressed', async () => {
  const { services } = await renderWithProviders(
    <Button label="Submit" onPress={jest.fn()} />,
  );

  pressButton();

  expect(services.device.getState().lastHapticFeedback).toBe('selection');
});
