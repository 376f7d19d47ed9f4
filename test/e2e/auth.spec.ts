import type { User } from '../../src/types/api';
import { expect, test } from '../harness';
import { AccountDriver } from '../harness/account-driver';

test('new user signs in with an emailed code and completes the profile', async ({
  server,
  openApp,
}) => {
  const account = new AccountDriver(await openApp(null));

  await account.signIn(server, 'maya.okafor@example.com', 'Create account');
  await account.fillProfile('Maya Okafor', '+44 7700 900123');
  await account.getButton('Save and continue').click();

  await account.expectHeading('No requests yet');
});

test('returning user goes from sign-in straight to Home, and stays signed in after a restart', async ({
  api,
  server,
  openApp,
}) => {
  const { user } = await api.createUser();
  const account = new AccountDriver(await openApp(null));
  await account.signIn(server, user.email);
  await account.expectHeading('My requests');

  await account.app.restartApp();

  await account.expectHeading('My requests');
});

test('emailed code still works after the app is restarted', async ({
  api,
  server,
  openApp,
}) => {
  const { user } = await api.createUser();
  const account = new AccountDriver(await openApp(null));
  await account.requestCode(user.email);
  await expect(account.app.signInPage.getByLabel('Code')).toBeVisible();

  await account.app.restartApp();

  await account.enterCode(await server.waitForSignInCode(user.email));
  await account.expectHeading('My requests');
});

test('sign-in page follows the language of the app', async ({ openApp }) => {
  const account = new AccountDriver(await openApp(null, { language: 'es' }));

  await account.getButton('Iniciar sesión').click();

  await expect(
    account.app.signInPage.getByLabel('Correo electrónico'),
  ).toBeVisible();
});

test('sign-in page that failed to load can be retried', async ({ openApp }) => {
  const account = new AccountDriver(await openApp(null));
  await account.page.route('**/sign-in?*', route => route.abort(), {
    times: 1,
  });
  await account.getButton('Sign in').click();
  await account.expectHeading('The page didn’t load');

  await account.getButton('Try again').click();

  await expect(
    account.app.signInPage.getByLabel('Email address'),
  ).toBeVisible();
});

test('incomplete profile is refused with an error beside each field', async ({
  api,
  openApp,
}) => {
  const account = new AccountDriver(
    await openApp(await api.createUser({ fullName: '' })),
  );

  await account.fillProfile('  ', '123');
  await account.getButton('Save and continue').click();

  await expect(account.page.getByRole('alert')).toHaveText([
    'Enter your full name',
    /^Enter 7 to 15 digits/,
  ]);
});

test('Return moves from the name to the phone number, then saves', async ({
  api,
  openApp,
}) => {
  const session = await api.createUser({ fullName: '' });
  const account = new AccountDriver(await openApp(session));

  await account.getField('Full name').pressSequentially('Maya Okafor\n');
  await expect(account.getField('Phone number')).toBeFocused();
  await account.page.keyboard.type('(07700) 900-123\n');

  await account.expectHeading('My requests');
  expect(await api.sendRequest<User>(session, 'GET', '/me')).toMatchObject({
    fullName: 'Maya Okafor',
    phone: '07700900123',
  });
});

test('only an admin has the Queue and Institutions tabs', async ({
  api,
  openApp,
}) => {
  const requester = await openApp(await api.createUser());
  const admin = await openApp(await api.createAdmin());

  await expect(requester.page.getByRole('tab')).toHaveText([
    'Requests',
    'Profile',
  ]);
  await expect(
    admin.page.getByRole('tablist').last().getByRole('tab'),
  ).toHaveText(['Queue', 'Institutions', 'Requests', 'Profile']);
});
