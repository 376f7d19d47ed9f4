import { expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  createConfirmedAndMistypedNotices,
  createFailedEmail,
  createSentNotice,
  getButton,
  getDialogButton,
  openInstitutionsTab,
  openNoticeDetails,
} from '../harness/review';

test('Resend all delivers every failed email', async ({
  api,
  server,
  openApp,
}) => {
  const failures = [
    await createFailedEmail(api, server),
    await createFailedEmail(api, server, { institutionName: 'City Water' }),
  ];
  const { page } = await openApp(await api.createAdmin());
  await getButton(page, '2 emails failed to send').click();

  await getButton(page, 'Resend all 2').click();
  await getDialogButton(page, 'Resend all').click();

  await expect(getVisibleText(page, 'No failed emails')).toBeVisible();
  for (const { institution, request } of failures) {
    expect((await server.waitForEmail(institution.email)).text).toContain(
      request.id,
    );
  }
});

test('revoking one notice closes its link, although the response is lost', async ({
  api,
  server,
  openApp,
}) => {
  const { email } = await createSentNotice(api);
  const noticeUrl = await server.waitForNoticeUrl(email);
  const app = await openApp(await api.createAdmin());
  await openNoticeDetails(app.page);
  await app.setDeviceState({ dropResponses: true });

  await getButton(app.page, 'Revoke link: Harbour Bank').click();
  await getDialogButton(app.page, 'Revoke').click();

  await expect(
    getVisibleText(app.page, 'Link for Harbour Bank revoked'),
  ).toBeVisible();
  expect((await fetch(noticeUrl)).ok).toBe(false);
});

test('sent notice can be sent again by hand', async ({
  api,
  server,
  openApp,
}) => {
  const { email } = await createSentNotice(api);
  const { page } = await openApp(await api.createAdmin());
  await openNoticeDetails(page);

  await getButton(page, 'Send again: Harbour Bank').click();
  await getDialogButton(page, 'Send again').click();

  expect((await server.waitForEmail(email, 2)).text).toContain('Maya Okafor');
});

test('revoking a mistyped address keeps the earlier mailbox’s confirmation', async ({
  api,
  openApp,
}) => {
  const { confirmedRequest } = await createConfirmedAndMistypedNotices(api);
  const { page } = await openApp(await api.createAdmin());
  await openInstitutionsTab(page);
  await getButton(page, /^Harbour Bank.*2 links at an earlier address/).click();
  await getButton(page, /^2 notices went to an earlier/).click();

  await page.getByRole('radio', { name: /^moves@harbor\.example/ }).click();
  await getDialogButton(page, 'Revoke and resend').click();

  await expect(getButton(page, /^1 notice went to an earlier/)).toBeVisible();
  expect((await api.getRequest(confirmedRequest)).notifications).toMatchObject([
    { institutionResponse: 'updated' },
  ]);
});
