import type { Session, User } from '../../src/types/api';
import { expect, test as base } from '../harness';
import { AccountDriver } from '../harness/account-driver';

const test = base.extend<{ session: Session; account: AccountDriver }>({
  session: async ({ api }, provide) => provide(await api.createUser()),
  account: async ({ session, openApp }, provide) =>
    provide(new AccountDriver(await openApp(session))),
});

test.describe('name and phone', () => {
  test.beforeEach(async ({ account }) => {
    await account.openProfileRow('Name and phone');
    await account.getField('Full name').fill('Maya Müller');
  });

  test('saved name shows on Profile', async ({ account }) => {
    await account.getButton('Save').click();

    await account.expectHeading('Maya Müller');
  });

  test('failed save shows the reason and keeps the text', async ({
    account,
  }) => {
    await account.app.setDeviceState({ isOnline: false });

    await account.getButton('Save').click();

    await expect(account.page.getByRole('alert')).toContainText('offline');
    await expect(account.getField('Full name')).toHaveValue('Maya Müller');
  });

  test('going back asks before discarding changes', async ({ account }) => {
    await account.getButton('Back').click();
    await account.getButton('Discard changes').click();

    await account.expectHeading('Maya Okafor');
  });
});

test('chosen theme overrides the system and survives a restart', async ({
  account,
}) => {
  await account.openProfileRow('Appearance, System');
  await account.page.getByRole('radio', { name: 'Dark' }).click();

  await account.app.restartApp();

  await expect(
    account.page.getByRole('heading', { name: 'My requests' }),
  ).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('chosen language applies to the app and to the account', async ({
  account,
  api,
  session,
}) => {
  await account.openProfileRow('Language, English');

  await account.page.getByRole('radio', { name: 'Español' }).click();

  await expect(account.getButton('Idioma, Español')).toBeVisible();
  await expect
    .poll(() => api.sendRequest<User>(session, 'GET', '/me'))
    .toMatchObject({ locale: 'es' });
});

test('denied notifications link to the system settings', async ({
  session,
  openApp,
}) => {
  const account = new AccountDriver(
    await openApp(session, { device: { notificationsPermission: 'denied' } }),
  );
  await account.openProfileRow('Notifications, Off');

  await account.getButton('Turn on notifications').click();

  await expect
    .poll(() => account.app.getDeviceState())
    .toMatchObject({ settingsOpenCount: 1 });
});

test('Download my data hands a ZIP to the share sheet', async ({ account }) => {
  await account.openProfileRow('Download my data');

  await expect
    .poll(() => account.app.getDeviceState())
    .toMatchObject({ sharedContents: [{ name: 'readdress-data.zip' }] });
});

test('signing out returns to Welcome and ends the session on the server', async ({
  account,
  api,
  session,
}) => {
  await account.openProfileRow('Sign out');

  await account.dialog.getByRole('button', { name: 'Sign out' }).click();

  await expect(account.getButton('Create account')).toBeVisible();
  await expect(() =>
    expect(api.sendRequest(session, 'GET', '/me')).rejects.toThrow('401'),
  ).toPass();
});

test('signing out warns that the draft would be lost', async ({ account }) => {
  await account.createDraft();

  await account.openProfileRow('Sign out');

  await account.expectHeading('Sign out and lose your draft?');
});

test.describe('account deletion', () => {
  test('returns to Welcome with a confirmation @main', async ({ account }) => {
    await account.requestDeletion();

    await expect(
      account.page.getByText('Your account has been deleted'),
    ).toBeVisible();
  });

  test('on another phone is reported here, and erases the draft', async ({
    account,
    api,
    session,
  }) => {
    await account.createDraft();

    await api.sendRequest(session, 'DELETE', '/me');

    await expect(
      account.page.getByText('Your account has been deleted'),
    ).toBeVisible();
    expect(
      await account.page.evaluate(() => JSON.stringify(localStorage)),
    ).not.toContain('12 Mill Lane');
  });

  test('offers to withdraw a pending request, and then succeeds', async ({
    account,
    api,
    session,
  }) => {
    const request = await api.submitRequest(session);
    await account.requestDeletion();

    await account.getButton('Withdraw request').click();
    await account.getButton('Delete my account').click();

    await expect(
      account.page.getByText('Your account has been deleted'),
    ).toBeVisible();
    expect(await api.getRequest(request)).toMatchObject({
      status: 'withdrawn',
    });
  });

  test('is blocked while a request is in review', async ({
    account,
    api,
    session,
  }) => {
    await api.openRequest(await api.submitRequest(session));

    await account.requestDeletion();

    await expect(account.dialog).toContainText(
      'Your request is being reviewed',
    );
    await expect(account.getButton('Withdraw request')).toBeHidden();
  });

  test('is blocked for the last admin', async ({ api, openApp }) => {
    const account = new AccountDriver(await openApp(await api.createAdmin()));

    await account.requestDeletion();

    await expect(account.dialog).toContainText(
      'You are the only administrator',
    );
  });
});

test('dragging a sheet down closes it', async ({ account }) => {
  const { mouse } = account.page;
  await account.openProfileRow('Appearance, System');
  await account.dialog.getByRole('heading').hover();

  await mouse.down();
  await mouse.move(195, 830, { steps: 4 });
  await mouse.up();

  await expect(account.dialog).toBeHidden();
});
