import { newAddress } from '../factories';
import { expect, test } from '../harness';
import { openRequestCard } from '../harness/requests';

test('Empty history: new account sees "No requests yet" and a New request button @acceptance', async ({
  api,
  openApp,
}) => {
  const { page } = await openApp(await api.createUser());
  await expect(page.getByText('No requests yet')).toBeVisible();
  await expect(
    page
      .getByRole('button', { name: 'New request' })
      .filter({ hasText: 'New request' }),
  ).toBeVisible();
});

test('scrolling loads older requests, newest first', async ({
  api,
  server,
  openApp,
}) => {
  const user = await api.createUser();
  const files = [await server.createBill()];
  for (let houseNumber = 1; houseNumber <= 22; houseNumber++) {
    const request = await api.submitRequest(user, {
      files,
      newAddress: {
        ...newAddress,
        line1: `${houseNumber} Elm Road`,
        line2: null,
      },
    });
    await api.withdrawRequest(user, request);
  }
  const { page } = await openApp(user);
  await expect(page.getByText('22 Elm Road')).toBeInViewport();

  await page.getByText('22 Elm Road').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('1 Elm Road', { exact: true })).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
});

test('offline restart shows the cached list and detail, read-only', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const request = await api.submitRequest(user);
  const app = await openApp(user);
  await app.page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('auditEvents'),
  );

  await app.setDeviceState({ isOnline: false });
  await app.restartApp();
  await expect(app.page.getByText('You’re offline')).toBeVisible();
  await openRequestCard(app.page, 'Pending');
  await expect(app.page.getByText(request.referenceCode)).toBeVisible();
  await expect(
    app.page.getByRole('button', { name: 'Withdraw request' }),
  ).toBeDisabled();
});

test('reconnecting shows a decision that was made while offline', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const request = await api.submitRequest(user);
  const app = await openApp(user);
  await expect(app.page.getByText('Pending')).toBeVisible();

  await app.setDeviceState({ isOnline: false });
  await api.rejectRequest(request);
  await app.setDeviceState({ isOnline: true });
  await expect(app.page.getByText('Rejected')).toBeVisible();
});

test('401 returns to Welcome and says that the session expired', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  await api.sendRequest(user, 'DELETE', '/sessions/current');
  const { page } = await openApp(user);
  await expect(page.getByText(/session.*expired/i)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('session that is revoked while the app is idle returns to Welcome', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const { page } = await openApp(user);
  await expect(page.getByText('No requests yet')).toBeVisible();
  await api.sendRequest(user, 'DELETE', '/sessions/current');
  await expect(page.getByText(/session.*expired/i)).toBeVisible();
});
