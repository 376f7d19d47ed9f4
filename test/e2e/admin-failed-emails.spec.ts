import { expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  approveOpenRequest,
  createFailedEmail,
  getButton,
  getQueueRow,
  submitRequestAs,
} from '../harness/review';

test('Email failure: email fails after three retries, and the admin sees Resend @acceptance', async ({
  api,
  server,
  openApp,
}) => {
  const request = await submitRequestAs(api, 'Maya Okafor');
  await server.setFailures({ smtp: true });
  const { page } = await openApp(await api.createAdmin());
  await getQueueRow(page).click();
  await approveOpenRequest(page);

  await expect(getButton(page, 'Resend: Harbour Bank')).toBeVisible({
    timeout: 90_000,
  });
  expect((await api.getRequest(request)).notifications).toMatchObject([
    { status: 'failed', attempts: 4 },
  ]);
});

test('Resend delivers a refused email to the corrected address', async ({
  api,
  server,
  openApp,
}) => {
  const { request } = await createFailedEmail(api, server);
  const { page } = await openApp(await api.createAdmin());
  await getButton(page, '1 email failed to send').click();
  await expect(
    getVisibleText(page, /^The email address was refused/),
  ).toBeVisible();
  await getButton(page, 'Correct the email address: Harbour Bank').click();
  await page.getByLabel('Notification email').fill('moves@harbour.example');
  await getButton(page, 'Save').click();
  await getButton(page, 'Resend: Harbour Bank').click();

  await expect(getVisibleText(page, 'No failed emails')).toBeVisible();
  expect((await server.waitForEmail('moves@harbour.example')).text).toContain(
    request.id,
  );
});

test('email can be resent without its attachments', async ({
  api,
  server,
  openApp,
}) => {
  const { institution } = await createFailedEmail(api, server, {
    attachDocuments: true,
  });
  const { page } = await openApp(await api.createAdmin());
  await getButton(page, '1 email failed to send').click();
  await getButton(page, 'Resend without documents: Harbour Bank').click();

  expect(
    (await server.waitForEmail(institution.email)).attachmentNames,
  ).toEqual([]);
});
