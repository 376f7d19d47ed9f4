import { expect, test } from '../harness';

test('tapped push about a decision opens the request', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const request = await api.submitRequest(user);
  const app = await openApp(user);
  await app.waitForPushRegistration();

  await api.rejectRequest(request, { note: 'Please add the whole page.' });
  await app.tapNotification(request.id);
  await expect(
    app.page.getByText('Please add the whole page.', { exact: true }),
  ).toBeVisible();
});

test.describe('with the permission denied', () => {
  const device = {
    notificationsPermission: 'requestable',
    promptResult: 'denied',
  } as const;

  test('Home shows the tip until it is dismissed, also after a restart', async ({
    api,
    openApp,
  }) => {
    const user = await api.createUser();
    await api.submitRequest(user);
    const app = await openApp(user, { device });
    const tip = app.page.getByText('Notifications are off');
    await expect(tip).toBeVisible();

    await app.page.getByRole('button', { name: 'Dismiss' }).click();
    await app.page.waitForFunction(() =>
      /isPushTipDismissed\W+true/.test(JSON.stringify(localStorage)),
    );
    await app.restartApp();
    await expect(app.page.getByText('Pending')).toBeVisible();
    await expect(tip).toBeHidden();
  });

  test('decision shows in the app only', async ({ api, openApp }) => {
    const user = await api.createUser();
    const request = await api.submitRequest(user);
    const app = await openApp(user, { device });
    await expect(app.page.getByText('Notifications are off')).toBeVisible();

    await api.rejectRequest(request);
    await expect(app.page.getByText('Rejected')).toBeVisible();
    expect(await app.getDeviceState()).toMatchObject({
      pushToken: null,
      pushMessages: [],
      notifications: [],
    });
  });
});
