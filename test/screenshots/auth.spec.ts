import { captureScene, expect, test, type LaunchOptions } from '../harness';
import { AccountDriver } from '../harness/account-driver';
import { stallResponses } from './request-fixtures';

test('welcome and the sign-in page', async ({ openApp }) => {
  const account = new AccountDriver(await openApp(null));
  const { page } = account;
  await captureScene(page, 'auth-welcome');

  await page.route('**/sign-in?*', route => route.abort(), { times: 1 });
  await account.getButton('Sign in').click();
  await account.expectHeading('The page didn’t load');
  await captureScene(page, 'auth-page-failed');

  await captureScene(page, 'auth-sign-in', {
    // The page keeps the theme that it was opened with.
    async prepareScene() {
      await account.getButton('Close').click();
      await account.getButton('Sign in').click();
      await expect(
        account.app.signInPage.getByLabel('Email address'),
      ).toBeVisible();
      await expect(page.getByLabel('Loading')).toBeHidden();
    },
  });
});

test('sign-in page behind a failing proxy', async ({ openApp }) => {
  const account = new AccountDriver(
    await openApp(null, { expectsServerError: true }),
  );
  await account.page.route('**/sign-in?*', route =>
    route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await account.getButton('Sign in').click();
  await account.expectHeading('Sign-in isn’t available right now');
  await captureScene(account.page, 'auth-page-unavailable');
});

test('sign-in page while it loads', async ({ openApp }) => {
  const account = new AccountDriver(await openApp(null));
  await stallResponses(account.page, /\/sign-in\?/);
  await account.getButton('Sign in').click();
  await expect(account.page.getByLabel('Loading')).toBeVisible();
  await captureScene(account.page, 'auth-sign-in-loading');
});

test('code exchange', async ({ server, openApp }) => {
  const account = new AccountDriver(await openApp(null));
  const { page } = account;
  let failExchange = () => {};
  await page.route('**/sessions', route => {
    failExchange = () => route.abort();
  });

  await account.signIn(server, 'maya.okafor@example.com');
  await expect(page.getByText('Signing you in')).toBeVisible();
  await captureScene(page, 'auth-signing-in');

  failExchange();
  await account.expectHeading('We couldn’t sign you in');
  await captureScene(page, 'auth-exchange-failed');
});

test('session expired', async ({ api, openApp }) => {
  const session = await api.createUser();
  const { page } = await openApp(session);

  await api.sendRequest(session, 'DELETE', '/sessions/current');

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureScene(page, 'auth-session-expired');
});

test('complete profile', async ({ api, openApp }) => {
  const account = new AccountDriver(
    await openApp(await api.createUser({ fullName: '' })),
  );
  await captureScene(account.page, 'auth-complete-profile');

  await account.fillProfile('', '123');
  await account.getButton('Save and continue').click();
  await expect(account.page.getByRole('alert')).toHaveCount(2);
  await captureScene(account.page, 'auth-complete-profile-errors');
});

const variants: Record<string, LaunchOptions> = {
  'small-spanish': { isSmallPhone: true, language: 'es' },
  'large-text': { fontScale: 2 },
};

for (const [name, options] of Object.entries(variants)) {
  test(`first screens, ${name}`, async ({ api, openApp }) => {
    const signedOut = await openApp(null, options);
    await captureScene(signedOut.page, `auth-welcome-${name}`);

    const signedIn = await openApp(
      await api.createUser({ fullName: '' }),
      options,
    );
    await captureScene(signedIn.page, `auth-complete-profile-${name}`);
  });
}
