import { expect, test } from '../harness';
import { getVisibleText, openRequestCard } from '../harness/requests';
import { createSentNotice, getButton } from '../harness/review';

test('bounce closes the link and reaches the open screens of the requester and the admin', async ({
  api,
  server,
  openApp,
}) => {
  const { email } = await createSentNotice(api);
  const noticeUrl = await server.waitForNoticeUrl(email);
  const requester = await openApp(await api.createUser());
  const admin = await openApp(await api.createAdmin());
  await openRequestCard(requester.page, 'Approved');
  await expect(getVisibleText(requester.page, 'Sent')).toBeVisible();

  await server.bounceEmail(email);

  await expect(
    getVisibleText(requester.page, 'The email came back undelivered'),
  ).toBeVisible();
  await expect(requester.page.getByText(email)).toHaveCount(0);
  await getButton(admin.page, '1 email failed to send').click();
  await expect(getVisibleText(admin.page, /No such mailbox/)).toBeVisible();
  expect((await fetch(noticeUrl)).status).toBe(404);
});
