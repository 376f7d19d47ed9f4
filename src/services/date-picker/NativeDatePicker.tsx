import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { toCalendarDate, toLocalNoon } from '../../utils/calendar-date';
import type { DatePickerProps } from './types';

export function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  locale,
  colorScheme,
  accentColor,
  accessibilityLabel,
  onChange,
  onClose,
}: DatePickerProps) {
  // On Android a new handler identity reopens the dialog and resets the user's selection.
  const handlers = useRef({ onChange, onClose });
  useLayoutEffect(() => {
    handlers.current = { onChange, onClose };
  });

  const handleDismiss = useCallback(() => handlers.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, instant: Date) => {
    handlers.current.onChange(toCalendarDate(instant));
    if (Platform.OS === 'android') {
      handlers.current.onClose();
    }
  }, []);

  const platformProps =
    Platform.OS === 'android'
      ? { onDismiss: handleDismiss }
      : ({
          display: 'inline',
          locale,
          themeVariant: colorScheme,
          accentColor,
        } as const);

  return (
    <DateTimePicker
      mode="date"
      value={toLocalNoon(value)}
      minimumDate={toLocalNoon(minimumDate)}
      maximumDate={toLocalNoon(maximumDate)}
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      {...platformProps}
    />
  );
}
