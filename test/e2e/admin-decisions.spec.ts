import type { Locator } from '@playwright/test';
import { expect, test } from '../harness';
import { getVisibleText, openRequestCard } from '../harness/requests';
import {
  approveOpenRequest,
  getButton,
  getDialogButton,
  getHeading,
  getQueueRow,
  submitRequestAs,
} from '../harness/review';

test('Approval emails: approving emails each institution and shows both as sent @acceptance', async ({
  api,
  server,
  openApp,
}) => {
  const institutions = [
    await api.createInstitution(),
    await api.createInstitution({ name: 'City Water' }),
  ];
  const request = await submitRequestAs(api, 'Maya Okafor', { institutions });
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();
  await approveOpenRequest(page);

  await expect(getVisibleText(page, 'Sent')).toHaveCount(2);
  expect((await api.getRequest(request)).status).toBe('approved');
  for (const { email } of institutions) {
    expect(await server.listEmails(email)).toMatchObject([
      { text: expect.stringContaining(request.id), attachmentNames: [] },
    ]);
  }
});

test('Approval emails: approving sends the requester a push @acceptance', async ({
  api,
  openApp,
}) => {
  const requester = await api.createUser();
  const request = await api.submitRequest(requester);
  const requesterApp = await openApp(requester);
  await requesterApp.waitForPushRegistration();
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();
  await approveOpenRequest(page);

  expect(await requesterApp.waitForNotification(request.id)).toMatchObject({
    title: 'Your request is approved',
  });
});

test('"Attach documents" attaches the proof', async ({
  api,
  server,
  openApp,
}) => {
  const institution = await api.createInstitution();
  await submitRequestAs(api, 'Maya Okafor', { institutions: [institution] });
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();
  await getButton(page, 'Approve').click();
  await page.getByRole('checkbox', { name: 'Attach documents' }).click();
  await getDialogButton(page, 'Approve').click();

  const { attachmentNames } = await server.waitForEmail(institution.email);
  expect(attachmentNames).toEqual([expect.stringMatching(/\.pdf$/)]);
});

test('Reject without note: rejecting with an empty note is blocked @acceptance', async ({
  api,
  openApp,
}) => {
  const request = await submitRequestAs(api, 'Maya Okafor');
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();
  await getButton(page, 'Reject').click();
  await getButton(page, 'Reject and send note').click();

  await expect(page.getByRole('alert')).toContainText('at least 10 characters');
  expect((await api.getRequest(request)).status).toBe('in_review');
});

test('Reject without note: requester sees the note of a rejection that needs more information @acceptance', async ({
  api,
  openApp,
}) => {
  const note = 'Please add the second page.';
  const requester = await api.createUser();
  const request = await api.submitRequest(requester);
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();
  await getButton(page, 'Reject').click();
  await page.getByLabel('Note to Maya Okafor').fill(note);
  await page.getByRole('checkbox', { name: 'Needs more information' }).click();
  await getButton(page, 'Reject and send note').click();

  await expect(getHeading(page, 'Request rejected')).toBeVisible();
  expect(await api.getRequest(request)).toMatchObject({
    status: 'rejected',
    rejectReason: 'needs_more_info',
  });
  const { page: requesterPage } = await openApp(requester);
  await openRequestCard(requesterPage, 'Rejected');
  await expect(getVisibleText(requesterPage, note)).toBeVisible();
});

test('common note fills the note and sets the reason', async ({
  api,
  openApp,
}) => {
  const request = await submitRequestAs(api, 'Maya Okafor');
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();
  await getButton(page, 'Reject').click();
  await page.getByRole('checkbox', { name: 'Address differs' }).click();
  await getButton(page, 'Reject and send note').click();

  await expect(getHeading(page, 'Request rejected')).toBeVisible();
  expect(await api.getRequest(request)).toMatchObject({
    adminNote: expect.stringContaining('differs from the new address'),
    rejectReason: 'address_mismatch',
  });
});

test('approves five requests in a row with three taps each and no scrolling @main', async ({
  api,
  openApp,
}) => {
  const names = [
    'Ana Ruiz',
    'Ben Cole',
    'Cara Voss',
    'Dan Whitlock',
    'Eve Marsh',
  ];
  for (const name of names) {
    await submitRequestAs(api, name);
  }
  const { page } = await openApp(await api.createAdmin());
  async function tapControl(control: Locator) {
    await expect(control).toBeInViewport();
    await control.tap();
  }

  for (const [index, name] of names.entries()) {
    await tapControl(
      index === 0 ? getQueueRow(page, name) : getButton(page, 'Next request'),
    );
    await expect(getHeading(page, name)).toBeVisible();
    await tapControl(getButton(page, 'Approve'));
    await tapControl(getDialogButton(page, 'Approve'));
  }

  await getButton(page, 'Back to the queue').click();
  await expect(page.getByRole('tab', { name: 'Approved, 5' })).toBeVisible();
});

test('two admins who press Next together get different requests', async ({
  api,
  openApp,
}) => {
  for (const name of ['Ana Ruiz', 'Ben Cole', 'Cara Voss', 'Dan Whitlock']) {
    await submitRequestAs(api, name);
  }
  const pages = [];
  for (const [fullName, requesterName] of [
    ['Jordan Lee', 'Ana Ruiz'],
    ['Amara Diallo', 'Ben Cole'],
  ]) {
    const { page } = await openApp(await api.createAdmin({ fullName }));
    await getQueueRow(page, requesterName).click();
    await approveOpenRequest(page);
    await expect(getButton(page, 'Next request')).toBeVisible();
    pages.push(page);
  }

  const claimedNames = await Promise.all(
    pages.map(async page => {
      await getButton(page, 'Next request').click();
      return page.getByRole('heading', { name: /Cara|Dan/ }).textContent();
    }),
  );
  expect(claimedNames.sort()).toEqual(['Cara Voss', 'Dan Whitlock']);
});

test('Next skips the admin’s own request', async ({ api, openApp }) => {
  const admin = await api.createAdmin();
  await api.submitRequest(admin);
  await submitRequestAs(api, 'Maya Okafor');
  const { page } = await openApp(admin);
  await getQueueRow(page).click();
  await approveOpenRequest(page);
  await getButton(page, 'Next request').click();

  await expect(
    getVisibleText(page, 'No more requests are waiting for you'),
  ).toBeVisible();
});
