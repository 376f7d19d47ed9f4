/**
 * The platform's calendar, shown while mounted: a dialog on Android, inline
 * elsewhere. Every date is `YYYY-MM-DD`, and the bounds are inclusive.
 */
export interface DatePickerProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  /** BCP 47 tag for month and weekday names. Android's dialog follows the device instead. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  accessibilityLabel: string;
  onChange: (date: string) => void;
  /** The dialog closed, with or without a change: unmount the picker. An inline calendar never calls it. */
  onClose: () => void;
}
