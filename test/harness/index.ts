import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import type { Session } from '../../src/types/api';
import { ApiDriver } from './api-driver';
import { AppDriver, type LaunchOptions } from './app-driver';
import { collectConsoleErrors } from './console-errors';
import { pauseBetweenTaps } from './double-tap';
import { ServerDriver } from './server-driver';
import { startStack, type Stack } from './stack';

interface PageOptions {
  /** Tolerates Chromium's console line for a 5xx response. */
  expectsServerError?: boolean;
}

interface BrowserOptions {
  isJavaScriptEnabled?: boolean;
  /** Sets Accept-Language, which the hosted pages follow. */
  locale?: string;
}

interface TestFixtures {
  /** Reset before each test, so a test starts with no user and no institution. */
  server: ServerDriver;
  api: ApiDriver;
  /** Opens a page with its own storage. A console error or warning in it fails the test. */
  openPage: (options?: PageOptions & BrowserOptions) => Promise<Page>;
  /** Starts the app on a new phone, signed in as `session` or signed out. */
  openApp: (
    session: Session | null,
    options?: LaunchOptions & PageOptions,
  ) => Promise<AppDriver>;
}

interface WorkerFixtures {
  /** The server's `MAIL_RETRY_DELAYS`. A file that sets it with `test.use` gets its own stack. */
  mailRetryDelays: string;
  stack: Stack;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  mailRetryDelays: ['100ms,100ms,100ms', { option: true, scope: 'worker' }],

  stack: [
    async ({ mailRetryDelays }, provide) => {
      const stack = await startStack(mailRetryDelays);
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  async server({ stack }, provide) {
    const server = new ServerDriver(stack.serverUrl);
    await server.reset();
    await provide(server);
  },

  api: ({ server }, provide) => provide(new ApiDriver(server)),

  // Depends on `server` so that the reset precedes any page.
  async openPage({ browser, stack, server: _server }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (options = {}) => {
      const { expectsServerError = false, isJavaScriptEnabled = true } =
        options;
      const context = await browser.newContext({
        baseURL: stack.previewUrl,
        javaScriptEnabled: isJavaScriptEnabled,
        ...(options.locale && { locale: options.locale }),
      });
      contexts.push(context);
      collectConsoleErrors(context, errors, expectsServerError);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'console errors and warnings').toEqual([]);
  },

  openApp: ({ openPage }, provide) =>
    provide(async (session, options = {}) => {
      const app = new AppDriver(await openPage(options));
      await pauseBetweenTaps(app.page);
      await app.launch(session, options);
      return app;
    }),
});

export { expect };
export type { ApiDriver, AppDriver, LaunchOptions, ServerDriver };
export { doubleTap } from './double-tap';
export { captureScene } from './capture-scene';
export type { TestFile } from './server-driver';
