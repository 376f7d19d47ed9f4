import { captureScene, expect, test } from '../harness';
import { getVisibleText, openRequestCard } from '../harness/requests';
import {
  createFailedEmail,
  createSentNotice,
  getButton,
  openNoticeDetails,
  submitRequestAs,
} from '../harness/review';

test('Bounced notice', async ({ api, server, openApp }) => {
  const { email } = await createSentNotice(api);
  await server.bounceEmail(email);

  const requester = await openApp(await api.createUser());
  await openRequestCard(requester.page, 'Approved');
  await expect(
    getVisibleText(requester.page, /^The email came back undelivered/),
  ).toBeVisible();
  await captureScene(requester.page, 'detail-bounced');

  const { page } = await openApp(await api.createAdmin());
  await getButton(page, '1 email failed to send').click();
  await expect(getVisibleText(page, /^The email came back/)).toBeVisible();
  await captureScene(page, 'admin-failed-emails-bounced');
});

test('Superseded notice', async ({ api, server, openApp }) => {
  const { institution } = await createFailedEmail(api, server);
  const { page } = await openApp(await api.createAdmin());
  await openNoticeDetails(page);
  await api.approveRequest(
    await submitRequestAs(api, 'Maya Okafor', { institutions: [institution] }),
  );
  await expect(getButton(page, /^Harbour Bank, Replaced/)).toBeVisible();
  await getButton(page, /^Revoke link/).scrollIntoViewIfNeeded();
  await captureScene(page, 'admin-notice-superseded');
});
