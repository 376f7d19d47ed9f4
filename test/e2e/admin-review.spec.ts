import { expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  getButton,
  getHeading,
  getQueueRow,
  selectQueueTab,
  startReview,
  submitRequestAs,
} from '../harness/review';

test('Admin opens a request: opening a pending request starts its review @acceptance', async ({
  api,
  openApp,
}) => {
  const request = await submitRequestAs(api, 'Maya Okafor');
  const admin = await api.createAdmin();
  const { page } = await openApp(admin);
  await startReview(page);

  expect(await api.getRequest(request)).toMatchObject({
    status: 'in_review',
    assignedAdminId: admin.user.id,
    auditEvents: [{ action: 'submitted' }, { action: 'opened' }],
  });
});

test('proof and the new address are visible together without scrolling', async ({
  api,
  openApp,
}) => {
  await submitRequestAs(api, 'Maya Okafor');
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();

  await expect(page.getByTestId('document-preview')).toBeVisible();
  await expect(getButton(page, 'View water-bill.pdf')).toBeInViewport({
    ratio: 1,
  });
  await expect(
    page.getByRole('group', { name: /^New, from.*Changed: 48 Alder Grove/ }),
  ).toBeInViewport({ ratio: 1 });
});

test('viewer keeps the name and new address pinned', async ({
  api,
  openApp,
}) => {
  await submitRequestAs(api, 'Maya Okafor');
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();
  await getButton(page, 'View water-bill.pdf').click();

  await expect(
    getVisibleText(page, /^48 Alder Grove, Flat 2, Bristol/),
  ).toBeInViewport();
  await expect(getVisibleText(page, 'Maya Okafor')).toBeInViewport();
});

test('warns when another account submitted the identical file', async ({
  api,
  server,
  openApp,
}) => {
  const files = [await server.createBill()];
  await submitRequestAs(api, 'Tomás Bianchi', { files });
  await submitRequestAs(api, 'Maya Okafor', { files });
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();

  await expect(page.getByRole('alert')).toHaveText(
    'Another account has also submitted water-bill.pdf',
  );
});

test('warns when the name differs from the last approved request', async ({
  api,
  openApp,
}) => {
  const requester = await api.createUser();
  await api.approveRequest(await api.submitRequest(requester));
  await api.sendRequest(requester, 'PATCH', '/me', { fullName: 'Maya Reed' });
  await api.submitRequest(requester);
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page, 'Maya Reed').click();

  await expect(page.getByRole('alert')).toContainText(
    'in the name of Maya Okafor',
  );
});

test('resubmission is marked, and shows the earlier note and what changed', async ({
  api,
  server,
  openApp,
}) => {
  const requester = await api.createUser();
  const request = await api.submitRequest(requester);
  await api.rejectRequest(request, { note: 'The bill is too old.' });
  await api.resubmitRequest(requester, request, {
    files: [await server.createBill({ name: 'gas-bill.png' })],
  });
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).filter({ hasText: 'Resubmitted' }).click();

  await expect(getVisibleText(page, 'The bill is too old.')).toBeVisible();
  await expect(
    getVisibleText(page, 'New document: gas-bill.png'),
  ).toBeVisible();
});

test('another admin’s review is read-only', async ({ api, openApp }) => {
  const otherAdmin = await api.createAdmin({ fullName: 'Amara Diallo' });
  await api.openRequest(await submitRequestAs(api, 'Maya Okafor'), otherAdmin);
  const { page } = await openApp(await api.createAdmin());
  await selectQueueTab(page, 'In review');
  await getQueueRow(page).click();

  await expect(
    getVisibleText(page, /^Amara Diallo is reviewing/),
  ).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('Release returns the request to Pending', async ({ api, openApp }) => {
  const request = await submitRequestAs(api, 'Maya Okafor');
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Release to the queue').click();

  await expect(getQueueRow(page)).toBeVisible();
  expect((await api.getRequest(request)).status).toBe('pending');
});

test('next reviewer reads the note of a release', async ({ api, openApp }) => {
  const note = 'The logo on the bill looks edited.';
  await submitRequestAs(api, 'Maya Okafor');
  const colleague = await openApp(
    await api.createAdmin({ fullName: 'Amara Diallo' }),
  );
  await getQueueRow(colleague.page).click();
  await getButton(colleague.page, 'More actions').click();
  await colleague.page.getByLabel(/^Note for colleagues/).fill(note);
  await getButton(colleague.page, 'Release to the queue').click();
  await expect(getQueueRow(colleague.page)).toBeVisible();

  const { page } = await openApp(await api.createAdmin());
  await getButton(page, 'Review next').click();
  await expect(getVisibleText(page, 'Note from Amara Diallo')).toBeVisible();
  await expect(page.getByText(note).first()).toBeInViewport();
});

test('request that is released meanwhile is not claimed again', async ({
  api,
  openApp,
}) => {
  const request = await submitRequestAs(api, 'Maya Okafor');
  const admin = await api.createAdmin();
  const { page } = await openApp(admin);
  await startReview(page);

  await api.sendRequest(admin, 'POST', `/admin/requests/${request.id}/release`);
  await expect(getButton(page, 'Start review')).toBeVisible();
  expect((await api.getRequest(request)).status).toBe('pending');
});

test('tapped push about a submission opens its review', async ({
  api,
  openApp,
}) => {
  const app = await openApp(await api.createAdmin());
  await app.waitForPushRegistration();
  const request = await submitRequestAs(api, 'Maya Okafor');
  await app.tapNotification(request.id);

  await expect(getButton(app.page, 'Approve')).toBeEnabled();
});

test('tapped push closes the sheet and keeps the unsent note of the open review', async ({
  api,
  openApp,
}) => {
  await submitRequestAs(api, 'Maya Okafor');
  const app = await openApp(await api.createAdmin());
  const { page } = app;
  await app.waitForPushRegistration();
  await getQueueRow(page).click();
  await getButton(page, 'Reject').click();
  await page.getByLabel('Note to Maya Okafor').fill('Please add the');

  await app.tapNotification((await submitRequestAs(api, 'Hana Sato')).id);
  await expect(getHeading(page, 'Hana Sato')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Reject').click();
  await expect(page.getByLabel('Note to Maya Okafor')).toHaveValue(
    'Please add the',
  );
});
