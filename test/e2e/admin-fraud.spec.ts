import { doubleTap, expect, test } from '../harness';
import { clerkNote, submitImpersonation } from '../harness/fraud';
import { getVisibleText } from '../harness/requests';
import {
  approveOpenRequest,
  createSentNotice,
  getButton,
  getQueueRow,
  getDialogButton,
} from '../harness/review';

const reportBanner = '1 report of suspected fraud';
const recallNote = 'The bank rang its customer, who has not moved.';

test('impersonation is flagged, reported and recalled, and the impostor learns nothing', async ({
  api,
  server,
  openApp,
  openPage,
}) => {
  const bank = await api.createInstitution();
  const { genuineRequest, impostor, request } = await submitImpersonation(
    api,
    bank,
  );
  const admin = await openApp(await api.createAdmin());
  const { page } = admin;
  const impostorApp = await openApp(impostor);
  await admin.waitForPushRegistration();
  await impostorApp.waitForPushRegistration();

  const readImpostorData = async () =>
    JSON.stringify([
      await api.sendRequest(impostor, 'GET', `/requests/${request.id}`),
      await api.sendRequest(impostor, 'GET', '/requests'),
      await server.listEmails(impostor.user.email),
      (await impostorApp.getDeviceState()).pushMessages,
    ]);

  await test.step('the reviewer follows the warning without claiming the other request', async () => {
    // Both requests have the same name, and the impostor's is the later one.
    await getQueueRow(page).nth(1).click();
    await getButton(
      page,
      new RegExp(`Compare with ${genuineRequest.referenceCode}`),
    ).click();
    await expect(getButton(page, 'Start review')).toBeVisible();
    await getButton(page, 'Back').click();
    await approveOpenRequest(page);
    await expect(getVisibleText(page, 'Request approved')).toBeVisible();
    await getButton(page, 'Back').click();
    expect((await api.getRequest(genuineRequest)).status).toBe('pending');
  });

  const noticeUrl = await server.waitForNoticeUrl(bank.email);
  await api.waitForDelivery(request);
  const viewBeforeReport = await api.sendRequest(
    impostor,
    'GET',
    `/requests/${request.id}`,
  );
  const clerkPage = await openPage();

  await test.step('the clerk reports it, which changes nothing for the requester', async () => {
    await clerkPage.goto(noticeUrl);
    await clerkPage.getByRole('radio', { name: /fraud/i }).check();
    await clerkPage.getByRole('textbox').fill(clerkNote);
    await clerkPage.getByRole('button', { name: 'Send answer' }).click();
    await expect(getButton(page, reportBanner)).toBeVisible();
    expect(
      await api.sendRequest(impostor, 'GET', `/requests/${request.id}`),
    ).toEqual(viewBeforeReport);
  });

  await test.step('the admin’s push opens the report', async () => {
    await expect
      .poll(async () => (await admin.waitForNotification(request.id)).title)
      .toMatch(/fraud/i);
    await admin.tapNotification(request.id);
    await expect(getVisibleText(page, `“${clerkNote}”`)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('the admin recalls the move from the list', async () => {
    await getButton(page, reportBanner).click();
    await getButton(page, /^Recall: Harbour Bank/).click();
    await page.getByLabel('Why are you recalling it?').fill(recallNote);
    await doubleTap(getDialogButton(page, 'Recall and tell institutions'));
    await expect(getVisibleText(page, 'Move recalled')).toBeVisible();
    await expect(getVisibleText(page, 'No open reports')).toBeVisible();
  });

  await test.step('the bank is told once, and its page takes no answer', async () => {
    const { subject } = await server.waitForEmail(bank.email, 2);
    expect(subject).toContain('Cancelled');
    await api.waitForDelivery(request);
    expect(await server.listEmails(bank.email)).toHaveLength(2);
    await clerkPage.goto(noticeUrl);
    await expect(clerkPage.getByText(/cancelled/i).first()).toBeVisible();
    await expect(clerkPage.getByRole('radio')).toHaveCount(0);
  });

  await test.step('the requester sees the cancellation, and neither note', async () => {
    await expect(impostorApp.page.getByText(/Cancelled/).first()).toBeVisible();
    await server.waitForEmail(impostor.user.email, 2);
    const impostorData = await readImpostorData();
    expect(impostorData).not.toMatch(/fraud/i);
    expect(impostorData).not.toContain(clerkNote);
    expect(impostorData).not.toContain(recallNote);
  });
});

test('dismissed report leaves every admin’s list, and the move stands', async ({
  api,
  server,
  openApp,
}) => {
  const bank = await createSentNotice(api);
  await api.respondToNotice(bank, 'suspected_fraud', clerkNote);
  const { page } = await openApp(await api.createAdmin());
  const colleague = await openApp(
    await api.createAdmin({ fullName: 'Amara Diallo' }),
  );
  await getButton(colleague.page, reportBanner).click();
  await expect(getButton(colleague.page, /^Dismiss:/)).toBeVisible();

  await getButton(page, reportBanner).click();
  await getButton(page, /^Dismiss: Harbour Bank/).click();
  await getDialogButton(page, 'Dismiss report').click();

  await expect(getVisibleText(colleague.page, 'No open reports')).toBeVisible();
  await getButton(page, 'Back to the queue').click();
  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  await expect(getButton(page, reportBanner)).toBeHidden();
  expect(await server.listEmails(bank.email)).toHaveLength(1);
});
