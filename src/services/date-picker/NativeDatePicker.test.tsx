import { fireEvent, render, screen } from '@testing-library/react-native';
import { setPlatform } from '../../../test/native/platform';
import { NativeDatePicker } from './NativeDatePicker';
import type { DatePickerProps } from './types';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function createProps(): DatePickerProps {
  return {
    value: '2027-02-01',
    minimumDate: '2026-10-12',
    maximumDate: '2027-07-09',
    locale: 'es',
    colorScheme: 'dark',
    accentColor: 'green',
    accessibilityLabel: 'Effective date',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

function renderDatePicker(platform: 'ios' | 'android') {
  setPlatform(platform);
  const props = createProps();
  render(<NativeDatePicker {...props} />);
  return { ...props, picker: screen.getByLabelText('Effective date') };
}

afterEach(() => jest.restoreAllMocks());

test('passes the value and the bounds as local days', () => {
  expect(renderDatePicker('ios').picker.props).toMatchObject({
    value: new Date(2027, 1, 1, 12),
    minimumDate: new Date(2026, 9, 12, 12),
    maximumDate: new Date(2027, 6, 9, 12),
  });
});

test.each([0, 23])('returns the local day of an instant at hour %i', hour => {
  const { picker, onChange } = renderDatePicker('ios');
  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 5, hour));
  expect(onChange).toHaveBeenCalledWith('2027-03-05');
});

test.each([
  ['android', 1],
  ['ios', 0],
] as const)(
  'after a selection on %s, calls onClose %i times',
  (platform, expectedCallCount) => {
    const { picker, onClose } = renderDatePicker(platform);
    fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 5));
    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test("closes without a change when Android's dialog is dismissed", () => {
  const { picker, onChange, onClose } = renderDatePicker('android');
  fireEvent(picker, 'dismiss');
  expect(onClose).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});

test('calls the latest onChange through a handler that keeps its identity', () => {
  const { picker } = renderDatePicker('android');
  const { onValueChange } = picker.props;
  const nextProps = createProps();
  screen.rerender(<NativeDatePicker {...nextProps} />);
  onValueChange({}, new Date(2027, 2, 5));
  expect(picker.props.onValueChange).toBe(onValueChange);
  expect(nextProps.onChange).toHaveBeenCalledWith('2027-03-05');
});
