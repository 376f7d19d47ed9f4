import { captureScene, expect, test, type LaunchOptions } from '../harness';
import { AccountDriver } from '../harness/account-driver';

async function captureDialog({ page, dialog }: AccountDriver, name: string) {
  await expect(dialog).toBeVisible();
  await captureScene(page, `profile-${name}`);
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
}

test('settings', async ({ api, openApp }) => {
  const account = new AccountDriver(await openApp(await api.createUser()));
  await account.openProfileTab();
  await expect(account.getButton('Notifications, On')).toBeVisible();
  await captureScene(account.page, 'profile');

  for (const [name, row] of Object.entries({
    notifications: /^Notifications/,
    appearance: /^Appearance/,
    language: /^Language/,
    'sign-out': 'Sign out',
    delete: 'Delete account',
  })) {
    await account.getButton(row).click();
    await captureDialog(account, name);
  }

  await account.getButton('How we use your data').click();
  await account.expectHeading('What we keep');
  await captureScene(account.page, 'profile-data-use');
});

test('name and phone', async ({ api, openApp }) => {
  const account = new AccountDriver(await openApp(await api.createUser()));
  const { page } = account;
  await account.openProfileRow('Name and phone');
  await account.getField('Full name').fill('Maya Okafor-Reid');
  await captureScene(page, 'profile-edit');

  await account.getButton('Back').click();
  await captureDialog(account, 'edit-discard');

  await account.app.setDeviceState({ isOnline: false });
  await account.getButton('Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'profile-edit-failed');

  await account.app.setDeviceState({ isOnline: true });
  await account.getButton('Save').click();
  await expect(page.getByText('Your details are saved')).toBeVisible();
  await captureScene(page, 'profile-saved');
});

test('unconfirmed save', async ({ api, openApp }) => {
  const account = new AccountDriver(await openApp(await api.createUser()));
  await account.openProfileRow('Name and phone');
  await account.getField('Full name').fill('Maya Okafor-Reid');
  await account.page.route('**/me', route => route.abort());
  await account.getButton('Save').click();
  await expect(account.page.getByRole('alert')).toBeVisible();
  await captureScene(account.page, 'profile-edit-unconfirmed');

  await account.getButton('Back').click();
  await captureDialog(account, 'edit-discard-unconfirmed');
});

test('language that the account did not get', async ({ api, openApp }) => {
  const account = new AccountDriver(await openApp(await api.createUser()));
  await account.openProfileRow('Language, English');
  await account.app.setDeviceState({ isOnline: false });
  await account.page.getByRole('radio', { name: 'Español' }).click();
  await expect(account.dialog).toContainText('No se ha cambiado');
  await captureDialog(account, 'language-failed');

  await account.getButton('Idioma, Español').click();
  await captureDialog(account, 'language-differs');
});

test('warnings', async ({ api, openApp }) => {
  const account = new AccountDriver(
    await openApp(await api.createUser(), {
      device: { notificationsPermission: 'denied', failSharing: true },
    }),
  );
  await account.createDraft();
  await account.openProfileRow('Notifications, Off');
  await captureDialog(account, 'notifications-off');

  await account.getButton('Sign out').click();
  await captureDialog(account, 'sign-out-draft');

  await account.getButton('Download my data').click();
  await expect(
    account.page.getByText('We couldn’t download your data'),
  ).toBeVisible();
  await captureScene(account.page, 'profile-export-failed');
});

test('deletion with a pending request', async ({ api, openApp }) => {
  const session = await api.createUser();
  await api.submitRequest(session);
  const account = new AccountDriver(await openApp(session));
  await account.requestDeletion();
  await expect(account.getButton('Withdraw request')).toBeVisible();
  await captureScene(account.page, 'profile-delete-pending');

  await account.getButton('Withdraw request').click();
  await expect(account.dialog).toContainText('Your request was withdrawn');
  await captureScene(account.page, 'profile-delete-withdrawn');

  await account.getButton('Delete my account').click();
  await expect(
    account.page.getByText('Your account has been deleted'),
  ).toBeVisible();
  await captureScene(account.page, 'profile-deleted');
});

test('deletion with a request in review', async ({ api, openApp }) => {
  const session = await api.createUser();
  await api.openRequest(await api.submitRequest(session));
  const account = new AccountDriver(await openApp(session));

  await account.requestDeletion();

  await expect(account.dialog).toContainText('being reviewed');
  await captureDialog(account, 'delete-in-review');
});

test('deletion by the last admin', async ({ api, openApp }) => {
  const account = new AccountDriver(await openApp(await api.createAdmin()));
  await account.requestDeletion();
  await expect(account.dialog).toContainText('You are the only');
  await captureDialog(account, 'delete-last-admin');
});

test('deletion with queued emails', async ({ api, openApp }) => {
  const account = new AccountDriver(await openApp(await api.createUser()));
  // The test server empties its mail queue too quickly to refuse by itself.
  await account.page.route('**/me', route =>
    route.request().method() === 'DELETE'
      ? route.fulfill({
          status: 409,
          json: { code: 'deletion_blocked_emails_queued' },
        })
      : route.continue(),
  );
  await account.requestDeletion();
  await expect(account.dialog).toContainText('still emailing');
  await captureDialog(account, 'delete-emails-queued');
});

const variants: Record<string, LaunchOptions> = {
  'small-spanish': { isSmallPhone: true, language: 'es' },
  'large-text': { fontScale: 2 },
};

for (const [name, options] of Object.entries(variants)) {
  test(`admin with a long name, ${name}`, async ({ api, openApp }) => {
    const admin = await api.createAdmin({
      fullName: 'María de los Ángeles Fernández-Villalobos',
    });
    const account = new AccountDriver(await openApp(admin, options));
    await account.openProfileTab();
    await account.expectHeading(admin.user.fullName);
    await captureScene(account.page, `profile-${name}`);

    await account.getButton(/^(Delete account|Eliminar cuenta)$/).click();
    await captureDialog(account, `delete-${name}`);
  });
}
