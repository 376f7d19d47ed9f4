import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { Touchable } from './Touchable';

const onPress = jest.fn();
let startTimestamp = 0;

beforeEach(async () => {
  onPress.mockClear();
  startTimestamp += 10_000;
  await renderWithProviders(
    <>
      <Touchable role="button" aria-label="Next" onPress={jest.fn()} />
      <Touchable role="button" aria-label="Submit" onPress={onPress} />
      <Touchable role="checkbox" aria-label="Attach" onPress={onPress} />
    </>,
  );
});

function tapControl(label: string, elapsedMs: number, pageY = 700) {
  fireEvent.press(screen.getByLabelText(label), {
    timeStamp: startTimestamp + elapsedMs,
    nativeEvent: { pageX: 100, pageY },
  });
}

test.each([120, 300])(
  'ignores a tap on the same point %d ms after the first',
  elapsedMs => {
    tapControl('Next', 0);
    tapControl('Submit', elapsedMs, 708);

    expect(onPress).not.toHaveBeenCalled();
  },
);

test('accepts a tap on the same point after the double-tap timeout', () => {
  tapControl('Next', 0);
  tapControl('Submit', 450);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a quick tap on another point', () => {
  tapControl('Next', 0);
  tapControl('Submit', 120, 640);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('lets a second tap toggle the same checkbox back', () => {
  tapControl('Attach', 0);
  tapControl('Attach', 120);

  expect(onPress).toHaveBeenCalledTimes(2);
});
