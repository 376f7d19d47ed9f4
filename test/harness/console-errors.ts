import type { BrowserContext } from '@playwright/test';

// Chromium itself logs a line for each dropped connection and each error status.
const connectionLine =
  /^(Failed to load resource: net::ERR_|WebSocket connection to )/;
const statusLine =
  /^Failed to load resource: the server responded with a status of (\d+)/;
// react-native-web logs this once, and then runs the app's animations in JavaScript.
const nativeDriverLine = /^Animated: `useNativeDriver` is not supported/;

function isExpectedLine(text: string, expectsServerError: boolean) {
  const status = text.match(statusLine)?.[1];
  return status === undefined
    ? connectionLine.test(text) || nativeDriverLine.test(text)
    : expectsServerError || Number(status) < 500;
}

/** Appends each uncaught exception, console error and console warning of `context` to `errors`. */
export function collectConsoleErrors(
  context: BrowserContext,
  errors: string[],
  expectsServerError: boolean,
) {
  context.on('weberror', webError => {
    errors.push(webError.error().stack ?? webError.error().message);
  });
  context.on('console', message => {
    const isError = ['error', 'warning'].includes(message.type());
    if (isError && !isExpectedLine(message.text(), expectsServerError)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
