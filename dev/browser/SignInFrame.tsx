import { useRef, type SyntheticEvent } from 'react';
import { View } from 'react-native';
import type { SignInWebViewProps } from '../../src/services/sign-in/types';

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
    const loadedUrl = event.currentTarget.contentDocument?.URL;
    if (loadedUrl === undefined) {
      onError();
      return;
    }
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
