import { defineConfig } from '@playwright/test';
import { findChromium } from './test/harness/chromium';

export default defineConfig({
  globalSetup: './test/harness/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmark', testDir: 'test/benchmark' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
