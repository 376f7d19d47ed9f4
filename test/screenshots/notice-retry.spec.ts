import { captureScene, expect, test } from '../harness';
import { getVisibleText, openRequestCard } from '../harness/requests';
import { getButton, openNoticeDetails } from '../harness/review';

test.use({ mailRetryDelays: '30m,30m,30m' });

test('Notice that waits for a retry', async ({ api, server, openApp }) => {
  const session = await api.createUser();
  await server.setFailures({ smtp: true });
  await api.approveRequest(await api.submitRequest(session), {
    attachDocuments: true,
  });

  const requester = await openApp(session);
  await openRequestCard(requester.page, 'Approved');
  await expect(getVisibleText(requester.page, /^Trying again/)).toBeVisible();
  await captureScene(requester.page, 'detail-retrying');

  const { page } = await openApp(await api.createAdmin());
  await openNoticeDetails(page);
  await expect(
    getVisibleText(page, 'The mail server asked us to wait'),
  ).toBeVisible();
  await getButton(page, /^Send again/).scrollIntoViewIfNeeded();
  await captureScene(page, 'admin-notice-retrying');
});
