import type { BrowserContext } from '@playwright/test';

// Chromium itself logs a line for each refused or dropped connection.
const browserNetworkLine =
  /^(Failed to load resource: (net::ERR_|the server responded with a status of 4)|WebSocket connection to )/;

// The browser has no native animation driver, and react-native-web says so once.
const nativeDriverWarning = /^Animated: `useNativeDriver` is not supported/;

const ignoredLines = [browserNetworkLine, nativeDriverWarning];

/** Appends each uncaught exception, console error and console warning of `context` to `errors`. */
export function collectConsoleErrors(
  context: BrowserContext,
  errors: string[],
) {
  context.on('weberror', webError => {
    errors.push(webError.error().stack ?? webError.error().message);
  });
  context.on('console', message => {
    const isError = ['error', 'warning'].includes(message.type());
    if (isError && !ignoredLines.some(line => line.test(message.text()))) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
