import type { StyleProp, ViewStyle } from 'react-native';

/** `loadFailed`: no response arrived. `unavailable`: a proxy answered with 502, 503 or 504. */
export type PageFailure = 'loadFailed' | 'unavailable';

/** Matches in every page that the server renders, and in no proxy's error page. */
export const HOSTED_PAGE_SELECTOR = 'link[href^="/static/"]';

/** Shows the hosted sign-in page and never leaves the origin of `url`. Change its `key` to reload. */
export interface SignInWebViewProps {
  url: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Receives each URL of the sign-in flow that the view navigates to, once. */
  onNavigate: (url: string) => void;
  /** Receives a web or email link that the user taps and that is not part of sign-in. */
  onOpenLink: (url: string) => void;
  /** Called when a page has loaded. */
  onLoad: () => void;
  /** Not called for the server's own page with an error status, which shows its reason. */
  onError: (failure: PageFailure) => void;
}
