import type { Page } from '@playwright/test';
import { expect } from '../harness';
import { AccountDriver } from '../harness/account-driver';
import { operatorTest as test } from '../harness/retention';

async function expectPrivacyPopup(page: Page, openLink: () => Promise<void>) {
  const popup = page.context().waitForEvent('page');
  await openLink();
  await expect((await popup).getByRole('main')).toContainText(
    'erased 90 days after',
  );
}

test('Welcome opens the privacy page', async ({ openApp }) => {
  const account = new AccountDriver(await openApp(null));

  await expectPrivacyPopup(account.page, () =>
    account.getButton('Privacy policy').click(),
  );
});

test('privacy link of the sign-in page keeps what was typed', async ({
  openApp,
}) => {
  const account = new AccountDriver(await openApp(null));
  await account.getButton('Sign in').click();
  const signInPage = account.page.frameLocator('iframe');
  await signInPage.getByRole('textbox').fill('maya@example.com');

  await expectPrivacyPopup(account.page, () =>
    signInPage.getByRole('link', { name: 'Privacy' }).click(),
  );

  await expect(signInPage.getByRole('textbox')).toHaveValue('maya@example.com');
});

test('Help has the operator after an offline restart', async ({
  api,
  openApp,
}) => {
  const account = new AccountDriver(await openApp(await api.createUser()));
  await account.openProfileRow('Help');
  await expect(account.dialog).toContainText('Alder City Council');

  await account.app.setDeviceState({ isOnline: false });
  await account.app.restartApp();
  await account.openProfileRow('Help');

  await expect(account.dialog).toContainText('help@alder.example');
});

test('app states the retention rule', async ({ api, openApp }) => {
  const account = new AccountDriver(await openApp(await api.createUser()));

  await account.openProfileRow('How we use your data');

  await expect(account.page.getByText(/erased 90 days after/)).toBeVisible();
});

test('home page leads to the notice form', async ({ server, openPage }) => {
  const page = await openPage();
  await page.goto(server.url);

  await page.getByRole('link', { name: 'Verify a notice' }).click();

  await expect(page.getByLabel('Notice code')).toBeVisible();
});

test('chosen language carries over to the next page', async ({
  server,
  openPage,
}) => {
  const page = await openPage();
  await page.goto(server.url);

  await page.getByRole('link', { name: 'Español' }).click();
  await page.getByRole('link', { name: 'Eliminar tu cuenta' }).click();

  await expect(
    page.getByRole('link', { name: 'Pedirlo por correo' }),
  ).toHaveAttribute('href', /^mailto:help@alder\.example\?/);
});
