import type { StyleProp, ViewStyle } from 'react-native';

/** Shows the hosted sign-in page and never leaves the origin of `url`. Change its `key` to reload. */
export interface SignInWebViewProps {
  url: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Receives each same-origin URL that the view navigates to, once. */
  onNavigate: (url: string) => void;
  /** Called when a page has loaded. */
  onLoad: () => void;
  /** Called when a page cannot be loaded. A page with an HTTP error status shows its own message. */
  onError: () => void;
}
