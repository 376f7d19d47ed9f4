import { expect, test } from '../harness';
import { HostedSignInDriver } from '../harness/hosted-sign-in';

const email = 'maya.okafor@example.com';

test('reload after a wrong code submits nothing', async ({
  openPage,
  server,
}) => {
  const signIn = new HostedSignInDriver(await openPage(), server.url);
  await signIn.openSignInPage();
  await signIn.submitField(email);
  await signIn.submitWrongCode(await server.waitForSignInCode(email));

  const response = await signIn.page.reload();

  expect(response?.request().method()).toBe('GET');
  await expect(signIn.page.getByLabel('Code')).toBeVisible();
});

test('form in progress ignores a second submission', async ({
  openPage,
  server,
}) => {
  const signIn = new HostedSignInDriver(await openPage(), server.url);
  await signIn.openSignInPage();

  const wasSubmitted = await signIn.page.locator('form').evaluate(form => {
    const dispatchSubmit = () =>
      form.dispatchEvent(
        new Event('submit', { bubbles: true, cancelable: true }),
      );
    return [dispatchSubmit(), dispatchSubmit()];
  });

  expect(wasSubmitted).toEqual([true, false]);
});

test("the app's theme overrides the system's", async ({ openPage, server }) => {
  const signIn = new HostedSignInDriver(await openPage(), server.url);
  await signIn.page.emulateMedia({ colorScheme: 'dark' });

  await signIn.openSignInPage({ theme: 'light' });

  await expect(signIn.page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
});
