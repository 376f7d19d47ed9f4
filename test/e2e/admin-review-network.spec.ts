import { expect, test } from '../harness';
import {
  approveOpenRequest,
  getButton,
  getHeading,
  getQueueRow,
  startReview,
  submitRequestAs,
} from '../harness/review';

test('run with dropped responses shows the approval and claims one request', async ({
  api,
  openApp,
}) => {
  await submitRequestAs(api, 'Maya Okafor');
  await submitRequestAs(api, 'Hana Sato');
  const lastRequest = await submitRequestAs(api, 'Dan Whitlock');
  const app = await openApp(await api.createAdmin());
  const { page } = app;
  await startReview(page);

  await app.setDeviceState({ dropResponses: true });
  await approveOpenRequest(page);
  await expect(getHeading(page, 'Request approved')).toBeVisible();
  await getButton(page, 'Next request').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await app.setDeviceState({ dropResponses: false });
  await getButton(page, 'Next request').click();
  await expect(getHeading(page, 'Hana Sato')).toBeVisible();
  expect((await api.getRequest(lastRequest)).status).toBe('pending');
});

test('request that was claimed behind Back is the next one to open', async ({
  api,
  openApp,
}) => {
  await submitRequestAs(api, 'Maya Okafor');
  const claimedRequest = await submitRequestAs(api, 'Hana Sato');
  await submitRequestAs(api, 'Dan Whitlock');
  const app = await openApp(await api.createAdmin());
  const { page } = app;
  await startReview(page);
  await approveOpenRequest(page);
  await expect(getHeading(page, 'Request approved')).toBeVisible();

  await app.setDeviceState({ isNetworkSlow: true });
  await getButton(page, 'Next request').click();
  await getButton(page, 'Back').click();
  await app.setDeviceState({ isNetworkSlow: false });
  await expect
    .poll(async () => (await api.getRequest(claimedRequest)).status)
    .toBe('in_review');

  await getQueueRow(page, 'Dan Whitlock').click();
  await approveOpenRequest(page);
  await getButton(page, 'Next request').click();
  await expect(getHeading(page, 'Hana Sato')).toBeVisible();
});
