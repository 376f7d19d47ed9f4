import { expect, type Page } from '@playwright/test';
import type { DeviceState } from '../../dev/fakes/device';
import {
  appPagePath,
  deviceStorageKey,
  pendingLoginStorageKey,
} from '../../dev/protocol';
import type { Session } from '../../src/types/api';
import type { TestFile } from './server-driver';

export interface LaunchOptions {
  /** The initial switches of the fakes. */
  device?: Partial<DeviceState>;
  /** The phone's language. */
  language?: 'en' | 'es';
  /** 390 × 844 by default, and 320 × 568 when set. */
  isSmallPhone?: boolean;
  /** 2 is 200% text. */
  fontScale?: number;
}

/** One phone that runs the app. Drive its screens through `page`. */
export class AppDriver {
  private isPushTokenRegistered = false;
  private isEventStreamReady = false;

  constructor(readonly page: Page) {
    page.on('response', response => {
      this.isPushTokenRegistered ||=
        response.ok() && response.url().endsWith('/me/push-token');
    });
    page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => {
        this.isEventStreamReady ||= payload.includes('"ready"');
      }),
    );
  }

  async launch(
    session: Session | null,
    { device, language = 'en', isSmallPhone, fontScale = 1 }: LaunchOptions,
  ) {
    if (isSmallPhone) {
      await this.page.setViewportSize({ width: 320, height: 568 });
    }
    const initialStorage = {
      [deviceStorageKey]: JSON.stringify({
        locale: { languageCode: language, regionCode: 'GB' },
        ...device,
      }),
      ...(session && { [pendingLoginStorageKey]: JSON.stringify(session) }),
    };
    await this.page.addInitScript(entries => {
      // The script also runs after a restart, and in frames.
      if (window === window.top && localStorage.length === 0) {
        Object.assign(localStorage, entries);
      }
    }, initialStorage);

    const notch = isSmallPhone ? '' : '&notch';
    await this.page.goto(`${appPagePath}?fontScale=${fontScale}${notch}`);
    await this.waitForFirstScreen();
  }

  /** Ends the app's process and starts it again, keeping its storage and files. */
  async restartApp() {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  /** The hosted sign-in page inside the app. */
  get signInPage() {
    return this.page.frameLocator('iframe.web-view');
  }

  /** With `isOnline: false`, the app's HTTP calls fail too. */
  async setDeviceState(changes: Partial<DeviceState>) {
    await this.page.evaluate(
      state => window.fakeDevice.setState(state),
      changes,
    );
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.fakeDevice.getState());
  }

  /** Call it before causing a push: one that is sent earlier is not delivered. */
  async waitForPushRegistration() {
    await expect
      .poll(() => this.isPushTokenRegistered && this.isEventStreamReady)
      .toBe(true);
  }

  /** Waits until the notification centre has an entry for `requestId`, and returns it. */
  async waitForNotification(requestId: string) {
    const findNotification = async () =>
      (await this.getDeviceState()).notifications.find(
        notification => notification.requestId === requestId,
      );
    await expect.poll(findNotification).toBeDefined();
    return (await findNotification())!;
  }

  async tapNotification(requestId: string) {
    await this.waitForNotification(requestId);
    await this.page.evaluate(
      id => window.fakeDevice.tapNotification(id),
      requestId,
    );
  }

  /** Selects `file` in the picker or camera that the app has opened. */
  async chooseFile(file: TestFile) {
    await this.page.getByLabel('Choose a file from disk').setInputFiles(file);
  }

  /** Selects `date` (`YYYY-MM-DD`) in the calendar that the app has opened. */
  async chooseDate(date: string) {
    const calendar = this.page.locator('.calendar');
    const day = calendar.locator(`[value="${date}"]`);
    while ((await day.count()) === 0) {
      const firstDate = await calendar
        .locator('[value]')
        .first()
        .getAttribute('value');
      if (!firstDate!.startsWith(date.slice(0, 7))) {
        await calendar
          .getByLabel(date < firstDate! ? 'Previous month' : 'Next month')
          .click();
      }
    }
    await day.click();
  }

  private async waitForFirstScreen() {
    await this.page.waitForFunction(
      () => window.fakeDevice?.getState().isSplashScreenVisible === false,
    );
  }
}
