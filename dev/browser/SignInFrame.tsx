import { useRef, type SyntheticEvent } from 'react';
import { View } from 'react-native';
import {
  HOSTED_PAGE_SELECTOR,
  type SignInWebViewProps,
} from '../../src/services/sign-in/types';

export function SignInFrame({
  url,
  accessibilityLabel,
  style,
  onNavigate,
  onLoad,
  onError,
}: SignInWebViewProps) {
  const reportedUrl = useRef<string>(null);

  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>) {
    // The browser's own error page is cross-origin, so its document is null.
    const page = event.currentTarget.contentDocument;
    if (page === null) {
      onError('loadFailed');
      return;
    }
    if (page.querySelector(HOSTED_PAGE_SELECTOR) === null) {
      onError('unavailable');
      return;
    }
    const loadedUrl = page.URL;
    if (loadedUrl !== reportedUrl.current) {
      reportedUrl.current = loadedUrl;
      onNavigate(loadedUrl);
    }
    onLoad();
  }

  return (
    <View style={style}>
      <iframe
        className="web-view"
        title={accessibilityLabel}
        src={url}
        onLoad={handleLoad}
      />
    </View>
  );
}
