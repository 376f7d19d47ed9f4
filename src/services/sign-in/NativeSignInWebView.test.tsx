import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeSignInWebView } from './NativeSignInWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const COMPLETE_URL = 'https://api.example.com/sign-in/complete?code=1&state=2';

function renderWebView() {
  const handlers = {
    onNavigate: jest.fn(),
    onOpenLink: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  const reload = jest.fn();
  render(
    <NativeSignInWebView
      url="https://api.example.com/sign-in?state=2"
      accessibilityLabel="Sign in"
      {...handlers}
    />,
    {
      createNodeMock: () => ({ reload }),
    },
  );
  return { ...handlers, reload, webView: screen.getByLabelText('Sign in') };
}

test('loads a same-origin URL', () => {
  const { webView } = renderWebView();
  expect(
    webView.props.onShouldStartLoadWithRequest({ url: COMPLETE_URL }),
  ).toBe(true);
});

test.each([
  'https://api.example.com.example.org/sign-in/complete',
  'https://api.example.com@example.org/sign-in/complete',
  'https://api.example.com:8443/sign-in/complete',
  'http://api.example.com/sign-in/complete',
  'tel:123',
])('neither loads nor reports %s', url => {
  const { webView, onNavigate } = renderWebView();
  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(onNavigate).not.toHaveBeenCalled();
});

test.each([
  'https://api.example.com/privacy?locale=en',
  'https://alder.example/privacy',
  'mailto:help@alder.example',
])('hands the footer link %s to the system and stays on the page', url => {
  const { webView, onOpenLink } = renderWebView();
  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(onOpenLink).toHaveBeenCalledWith(url);
});

test('hands no other kind of link to the system', () => {
  const { webView, onOpenLink } = renderWebView();
  webView.props.onShouldStartLoadWithRequest({ url: 'tel:123' });
  expect(onOpenLink).not.toHaveBeenCalled();
});

test('reports a navigation that the platform did not ask about', () => {
  const { webView, onNavigate } = renderWebView();
  fireEvent(webView, 'navigationStateChange', { url: COMPLETE_URL });
  expect(onNavigate).toHaveBeenCalledWith(COMPLETE_URL);
});

test('reports a URL once, although several events carry it', () => {
  const { webView, onNavigate } = renderWebView();
  fireEvent(webView, 'shouldStartLoadWithRequest', { url: COMPLETE_URL });
  fireEvent(webView, 'navigationStateChange', { url: COMPLETE_URL });
  expect(onNavigate).toHaveBeenCalledTimes(1);
});

test("reports a load error and suppresses the library's error view", () => {
  const { webView, onError } = renderWebView();
  const preventDefault = jest.fn();
  fireEvent(webView, 'error', { preventDefault });
  expect(onError).toHaveBeenCalledWith('loadFailed');
  expect(preventDefault).toHaveBeenCalled();
});

test("reloads when iOS ends the page's process", () => {
  const { webView, reload } = renderWebView();
  fireEvent(webView, 'contentProcessDidTerminate');
  expect(reload).toHaveBeenCalled();
});

function receivePage(statusCode: number, source: 'server' | 'proxy') {
  const { webView, onError } = renderWebView();
  fireEvent(webView, 'httpError', { nativeEvent: { statusCode } });
  fireEvent(webView, 'message', { nativeEvent: { data: source } });
  return onError;
}

test.each([502, 503, 504])(
  "reports a proxy's %d as unavailable",
  statusCode => {
    expect(receivePage(statusCode, 'proxy')).toHaveBeenCalledWith(
      'unavailable',
    );
  },
);

test.each([422, 429, 503])(
  "keeps the server's own page with status %d",
  statusCode => {
    expect(receivePage(statusCode, 'server')).not.toHaveBeenCalled();
  },
);
