import { expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  getButton,
  getQueueRow,
  selectQueueTab,
  submitRequestAs,
} from '../harness/review';

test('lists pending requests oldest first, and marks one that has waited over 24 hours', async ({
  api,
  server,
  openApp,
}) => {
  await submitRequestAs(api, 'Maya Okafor');
  await server.runInPast(26.5, () => submitRequestAs(api, 'Tomás Bianchi'));
  const { page } = await openApp(await api.createAdmin());

  const rows = getButton(page, /1 institution/);
  await expect(rows.first()).toHaveAccessibleName(
    /^Tomás Bianchi.*waiting 26 hours, Over 24 h$/,
  );
  await expect(rows.last()).toHaveAccessibleName(/^Maya Okafor.*minutes?$/);
});

test('a new request appears and is counted without a refresh', async ({
  api,
  openApp,
}) => {
  const app = await openApp(await api.createAdmin());
  await expect(getVisibleText(app.page, 'All caught up')).toBeVisible();
  await app.waitForPushRegistration();

  await submitRequestAs(api, 'Maya Okafor');
  await expect(getQueueRow(app.page)).toBeVisible();
  await expect(app.page.getByRole('tab', { name: 'Pending, 1' })).toBeVisible();
});

test('In review names the assignee', async ({ api, openApp }) => {
  const otherAdmin = await api.createAdmin({ fullName: 'Amara Diallo' });
  await api.openRequest(await submitRequestAs(api, 'Maya Okafor'), otherAdmin);
  const { page } = await openApp(await api.createAdmin());

  await selectQueueTab(page, 'In review');
  await expect(getQueueRow(page)).toContainText('With Amara Diallo');
});

test('search finds a request in another status by its reference code', async ({
  api,
  openApp,
}) => {
  await submitRequestAs(api, 'Tomás Bianchi');
  const request = await api.approveRequest(
    await submitRequestAs(api, 'Maya Okafor'),
  );
  const { page } = await openApp(await api.createAdmin());

  await page.getByRole('searchbox').fill(request.referenceCode.toLowerCase());
  await expect(getQueueRow(page)).toContainText('Approved');
  await expect(getQueueRow(page, 'Tomás Bianchi')).toBeHidden();
});

test('scrolling to the end loads the next page', async ({
  api,
  server,
  openApp,
}) => {
  const files = [await server.createBill()];
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      submitRequestAs(api, `Requester ${index}`, { files }),
    ),
  );
  await submitRequestAs(api, 'Maya Okafor', { files });
  const { page } = await openApp(await api.createAdmin());

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await getQueueRow(page).count()).toBe(1);
  }).toPass();
});
