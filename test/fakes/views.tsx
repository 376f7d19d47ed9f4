import { View } from 'react-native';
import type { DatePickerProps } from '../../src/services/date-picker/types';
import type { PdfViewProps } from '../../src/services/pdf/types';
import type { SignInWebViewProps } from '../../src/services/sign-in/types';

/**
 * Each view passes its props to an empty host view. Query it by label, read
 * `props`, and call a handler with `fireEvent(view, 'navigate', url)`.
 */
function FakeView(props: PdfViewProps | SignInWebViewProps | DatePickerProps) {
  return <View accessible {...props} />;
}

export const fakeViews = {
  PdfView: FakeView,
  SignInWebView: FakeView,
  DatePicker: FakeView,
};
