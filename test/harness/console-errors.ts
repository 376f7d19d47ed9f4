import type { BrowserContext } from '@playwright/test';

// Chromium itself logs a line for each refused or dropped connection.
const browserNetworkLine =
  /^(Failed to load resource: (net::ERR_|the server responded with a status of 4)|WebSocket connection to )/;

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
    if (isError && !browserNetworkLine.test(message.text())) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
