import type { Session } from '../../src/types/api';
import { currentAddress } from '../factories';
import {
  captureScene,
  expect,
  test,
  type ApiDriver,
  type ServerDriver,
} from '../harness';
import { openRequestCard } from '../harness/requests';
import {
  createFourInstitutions,
  displayVariants,
  failResponses,
  longAddress,
  stallResponses,
} from './request-fixtures';

async function createHistory(
  api: ApiDriver,
  server: ServerDriver,
  user: Session,
  newAddress?: typeof longAddress,
) {
  const institutions = await createFourInstitutions(api);
  const earlierMove = {
    institutions: institutions.slice(1),
    currentAddress: { ...currentAddress, line1: '3 Canal Wharf' },
    newAddress: currentAddress,
  };
  await server.runInPast(24 * 40, async () =>
    api.withdrawRequest(
      user,
      await api.submitRequest(user, {
        ...earlierMove,
        newAddress: { ...currentAddress, line1: '12 Mill Road' },
      }),
    ),
  );
  await server.runInPast(24 * 28, async () =>
    api.approveRequest(await api.submitRequest(user, earlierMove)),
  );
  return api.submitRequest(user, {
    institutions,
    ...(newAddress && { newAddress }),
  });
}

test('Home through a review', async ({ api, server, openApp }) => {
  const user = await api.createUser();
  const request = await createHistory(api, server, user);
  const app = await openApp(user);
  const { page } = app;
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScene(page, 'home-pending');

  await api.openRequest(request);
  await expect(page.getByLabel('Progress: In review')).toBeVisible();
  await captureScene(page, 'home-in-review');

  await api.approveRequest(request);
  await expect(page.getByText('4 waiting')).toBeVisible();
  await captureScene(page, 'home-approved');

  await app.setDeviceState({ isOnline: false });
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScene(page, 'home-offline');

  await failResponses(page, /\/requests$/);
  await app.setDeviceState({ isOnline: true });
  await expect(page.getByText('Couldn’t refresh')).toBeVisible();
  await captureScene(page, 'home-refresh-failed');
});

test('Home with a rejection and its draft', async ({ api, openApp }) => {
  const user = await api.createUser();
  await api.rejectRequest(await api.submitRequest(user), {
    rejectReason: 'other',
  });
  const app = await openApp(user);
  const { page } = app;
  await expect(page.getByText('Rejected')).toBeVisible();
  await captureScene(page, 'home-rejected');

  await openRequestCard(page, 'Rejected');
  await page.getByRole('button', { name: 'Edit and resubmit' }).click();
  await page
    .getByRole('textbox', { name: /message/i })
    .fill('Here is the whole page.');
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Here is the whole page.'),
  );
  await app.restartApp();
  await expect(page.getByText('Finish your changes')).toBeVisible();
  await captureScene(page, 'home-draft');

  await page.getByRole('button', { name: 'Discard draft' }).click();
  await captureScene(page, 'home-draft-discard');
});

test('Home with the notification tip', async ({ api, openApp }) => {
  const user = await api.createUser();
  await api.submitRequest(user);
  const { page } = await openApp(user, {
    device: { notificationsPermission: 'denied' },
  });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScene(page, 'home-notification-tip');
});

test('Home without a list', async ({ api, openApp }) => {
  const app = await openApp(await api.createUser(), {
    device: { isOnline: false },
  });
  const { page } = app;
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScene(page, 'home-error');

  await stallResponses(page, /\/requests$/);
  await app.setDeviceState({ isOnline: true });
  await app.restartApp();
  await captureScene(page, 'home-loading');

  await page.unrouteAll();
  await app.restartApp();
  await expect(page.getByText('No requests yet')).toBeVisible();
  await captureScene(page, 'home-empty');
});

for (const [name, options] of Object.entries({
  ...displayVariants,
  long: { isSmallPhone: true },
})) {
  test(`Home, ${name}`, async ({ api, server, openApp }) => {
    const isLong = name === 'long';
    const user = await api.createUser(
      isLong ? { fullName: 'Oluwadamilola Featherstonehaugh' } : {},
    );
    await createHistory(api, server, user, isLong ? longAddress : undefined);
    const { page } = await openApp(user, options);
    await expect(page.getByText(/^Pend/)).toBeVisible();
    await captureScene(page, `home-${name}`);
  });
}
