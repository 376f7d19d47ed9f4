import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { HOSTED_PAGE_SELECTOR, type SignInWebViewProps } from './types';

/** The library hands any URL outside this list to the system, so the origin check is done here. */
const ALL_ORIGINS = ['*'];

const FOOTER_LINK_PATTERN = /^(https?|mailto):/;

const REPORT_PAGE_SOURCE_SCRIPT = `
  window.ReactNativeWebView.postMessage(
    document.querySelector('${HOSTED_PAGE_SELECTOR}') ? 'server' : 'proxy'
  );
  true;
`;

export function NativeSignInWebView({
  url,
  accessibilityLabel,
  style,
  onNavigate,
  onOpenLink,
  onLoad,
  onError,
}: SignInWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const reportedUrls = useRef(new Set<string>());
  const errorStatusCode = useRef<number>(null);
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

  /** The footer's links leave the flow, and the view has no back button to return to it. */
  function handleLoadRequest(request: { url: string }): boolean {
    if (request.url.startsWith(`${originPrefix}sign-in`)) {
      return handleNavigation(request);
    }
    if (FOOTER_LINK_PATTERN.test(request.url)) {
      onOpenLink(request.url);
    }
    return false;
  }

  function handleHttpError(statusCode: number) {
    errorStatusCode.current = statusCode;
    if (statusCode === 502 || statusCode === 504) {
      onError('unavailable');
    }
  }

  /** The server also answers 503, with the form and the reason, when it cannot send the email. */
  function handlePageSource(source: string) {
    if (errorStatusCode.current === 503 && source === 'proxy') {
      onError('unavailable');
    }
    errorStatusCode.current = null;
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
      onShouldStartLoadWithRequest={handleLoadRequest}
      onNavigationStateChange={handleNavigation}
      onLoad={() => onLoad()}
      onError={event => {
        // Suppresses the library's untranslated error view.
        event.preventDefault();
        onError('loadFailed');
      }}
      onHttpError={event => handleHttpError(event.nativeEvent.statusCode)}
      injectedJavaScript={REPORT_PAGE_SOURCE_SCRIPT}
      onMessage={event => handlePageSource(event.nativeEvent.data)}
      onRenderProcessGone={() => onError('loadFailed')}
      // iOS may end the page's process while the user reads the code in their mail app.
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
