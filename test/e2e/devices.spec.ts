import type { Session } from '../../src/types/api';
import { expect, test as base } from '../harness';
import { AccountDriver } from '../harness/account-driver';

const NEW_EMAIL = 'maya@example.org';

const test = base.extend<{
  session: Session;
  account: AccountDriver;
  otherPhone: AccountDriver;
}>({
  session: async ({ api }, provide) =>
    provide(await api.createUser({ deviceType: 'iphone' })),
  account: async ({ session, openApp }, provide) =>
    provide(new AccountDriver(await openApp(session))),
  otherPhone: async ({ api, openApp }, provide) => {
    const session = await api.createUser({ deviceType: 'android_phone' });
    const otherPhone = new AccountDriver(await openApp(session));
    await otherPhone.expectHeading('My requests');
    await provide(otherPhone);
  },
});

async function expectSignedOut(account: AccountDriver) {
  await expect(account.page.getByText('You’ve been signed out')).toBeVisible();
  await expect(account.getButton('Sign in')).toBeVisible();
}

async function requestEmailChange(account: AccountDriver) {
  await account.openProfileRow('Sign-in and devices');
  await account.getButton('Change email').click();
  await account.getField('New email address').fill(NEW_EMAIL);
  await account.getButton('Send code').click();
}

test('names the device of a sign-in', async ({ openApp, server, session }) => {
  const account = new AccountDriver(await openApp(null));
  await account.signIn(server, session.user.email);
  await account.expectHeading('My requests');

  await account.openProfileRow('Sign-in and devices');

  await expect(account.page.getByText('iPhone')).toHaveCount(2);
});

test('signing a device out returns it to Welcome @main', async ({
  account,
  otherPhone,
}) => {
  await account.openProfileRow('Sign-in and devices');

  await account.getButton(/^Sign out: Android phone/).click();
  await account.getButton('Sign out device').click();

  await expectSignedOut(otherPhone);
  await expect(account.page.getByText('Android phone')).toBeHidden();
});

test('signing other devices out succeeds despite a lost response', async ({
  account,
  otherPhone,
}) => {
  await account.openProfileRow('Sign-in and devices');
  await account.getButton('Sign out of other devices').click();
  await account.app.setDeviceState({ dropResponses: true });

  await account.getButton('Sign them out').click();

  await expect(
    account.page.getByText('Your other devices are signed out'),
  ).toBeVisible();
  await expectSignedOut(otherPhone);
});

test('changing the email signs other devices out and alerts the old address', async ({
  account,
  otherPhone,
  server,
  session,
}) => {
  await requestEmailChange(account);

  await account
    .getField('Code')
    .fill(await server.waitForSignInCode(NEW_EMAIL));
  await account.getButton('Confirm new email').click();

  await account.expectHeading('Sign-in and devices');
  await expect(account.page.getByText(NEW_EMAIL).last()).toBeVisible();
  await expectSignedOut(otherPhone);
  expect((await server.waitForEmail(session.user.email)).subject).toContain(
    'was changed',
  );
});

test('changing the email succeeds despite a lost response, and survives an offline restart', async ({
  account,
  server,
}) => {
  await requestEmailChange(account);
  await account
    .getField('Code')
    .fill(await server.waitForSignInCode(NEW_EMAIL));
  await account.app.setDeviceState({ dropResponses: true });

  await account.getButton('Confirm new email').click();

  await expect(
    account.page.getByText('Your email address is changed'),
  ).toBeVisible();
  await account.app.setDeviceState({ isOnline: false });
  await account.app.restartApp();
  await account.openProfileTab();
  await expect(account.page.getByText(NEW_EMAIL)).toBeVisible();
});

test('double taps on a slow network send one code and one alert', async ({
  account,
  server,
  session,
}) => {
  await account.openProfileRow('Sign-in and devices');
  await account.getButton('Change email').click();
  await account.getField('New email address').fill(NEW_EMAIL);
  await account.app.setDeviceState({ isNetworkSlow: true });

  await account.getButton('Send code').dblclick();
  await account
    .getField('Code')
    .fill(await server.waitForSignInCode(NEW_EMAIL));
  await account.getButton('Confirm new email').dblclick();

  await account.expectHeading('Sign-in and devices');
  await server.waitForEmail(session.user.email);
  expect(await server.listEmails(NEW_EMAIL)).toHaveLength(1);
  expect(await server.listEmails(session.user.email)).toHaveLength(1);
});
