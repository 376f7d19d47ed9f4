import type { Route } from '@playwright/test';
import en from '../../src/i18n/locales/en/devices.json';
import es from '../../src/i18n/locales/es/devices.json';
import { captureScene, expect, test, type LaunchOptions } from '../harness';
import { AccountDriver } from '../harness/account-driver';

const variants: [string, typeof en, LaunchOptions][] = [
  ['devices', en, {}],
  [
    'devices-small-es',
    es,
    { isSmallPhone: true, language: 'es', fontScale: 2 },
  ],
];

for (const [name, text, options] of variants) {
  test(`${name}: list and email change`, async ({ api, openApp, server }) => {
    await server.runInPast(50, () =>
      api.createUser({ deviceType: 'android_phone' }),
    );
    await server.runInPast(400, () => api.createUser());
    const session = await api.createUser({ deviceType: 'iphone' });
    const account = new AccountDriver(await openApp(session, options));
    const { page } = account;
    await account.openProfileRow(text.title);
    await expect(page.getByText(text.thisPhone)).toBeVisible();
    await captureScene(page, name);

    await account.getButton(new RegExp(text.types.android_phone)).click();
    await expect(account.dialog).toBeVisible();
    await captureScene(page, `${name}-sign-out`);
    await page.keyboard.press('Escape');

    await account.getButton(text.change.title).click();
    await account.getField(text.change.emailLabel).fill('maya@example.org');
    await captureScene(page, `${name}-new-email`);

    await account.getButton(text.change.send).click();
    await account.getField(text.change.codeLabel).fill('123');
    await account.getButton(text.change.confirm).click();
    await expect(page.getByText(text.change.codeMalformed)).toBeVisible();
    await captureScene(page, `${name}-code`);

    await account.getButton(text.change.editEmail).click();
    await account.getButton(text.change.send).click();
    await expect(account.getButton(text.change.hasCode)).toBeVisible();
    await captureScene(page, `${name}-limit`);
  });
}

test('admin, loading and offline', async ({ api, openApp }) => {
  const session = await api.createAdmin({ deviceType: 'ipad' });
  const account = new AccountDriver(await openApp(session));
  const { app, page } = account;
  await app.setDeviceState({ isOnline: false });
  await account.openProfileRow(en.title);
  await expect(account.getButton('Try again')).toBeVisible();
  await captureScene(page, 'devices-offline');

  const stalledRoutes: Route[] = [];
  await page.route(/\/sessions$/, route => stalledRoutes.push(route));
  await app.setDeviceState({ isOnline: true });
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScene(page, 'devices-loading');

  await Promise.all(stalledRoutes.map(route => route.continue()));
  await expect(page.getByText(en.thisTablet)).toBeVisible();
  await captureScene(page, 'devices-admin');
});
