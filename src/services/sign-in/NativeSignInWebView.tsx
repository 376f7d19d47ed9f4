import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { SignInWebViewProps } from './types';

/** The library hands any URL outside this list to the system, so the origin check is done here. */
const ALL_ORIGINS = ['*'];

export function NativeSignInWebView({
  url,
  accessibilityLabel,
  style,
  onNavigate,
  onLoad,
  onError,
}: SignInWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const reportedUrls = useRef(new Set<string>());
  const originPrefix = `${new URL(url).origin}/`;

  /** Both navigation events call this: Android does not ask before it follows a form post. */
  function handleNavigation({ url: nextUrl }: { url: string }): boolean {
    const isSameOrigin = nextUrl.startsWith(originPrefix);
    if (isSameOrigin && !reportedUrls.current.has(nextUrl)) {
      reportedUrls.current.add(nextUrl);
      onNavigate(nextUrl);
    }
    return isSameOrigin;
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      style={styles.page}
      incognito
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      onShouldStartLoadWithRequest={handleNavigation}
      onNavigationStateChange={handleNavigation}
      onLoad={() => onLoad()}
      onError={event => {
        // Suppresses the library's untranslated error view.
        event.preventDefault();
        onError();
      }}
      onRenderProcessGone={() => onError()}
      // iOS may end the page's process while the user reads the code in their mail app.
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
