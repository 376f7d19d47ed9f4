import { expect, test } from '../harness';
import { submitCorrection } from '../harness/moves';
import { getVisibleText } from '../harness/requests';
import { approveOpenRequest, getQueueRow } from '../harness/review';

test('correction shows its difference, and three taps send it to the institution @main', async ({
  api,
  server,
  openApp,
}) => {
  const bank = await api.createInstitution();
  const requester = await api.createUser();
  const files = [await server.createBill()];
  const request = await api.submitRequest(requester, {
    institutions: [bank],
    files,
  });
  await api.waitForDelivery(await api.approveRequest(request));
  await submitCorrection(api, requester, request, { files });
  const { page } = await openApp(await api.createAdmin());

  await expect(getQueueRow(page)).toHaveAccessibleName(/Correction/);
  await getQueueRow(page).click();
  await expect(
    page.getByLabel(/^New address: was .*Flat 2.* is now .*Flat 8/),
  ).toBeVisible();
  await expect(
    getVisibleText(page, 'This proof was approved before'),
  ).toBeVisible();
  await approveOpenRequest(page);

  await expect(getVisibleText(page, 'Request approved')).toBeVisible();
  const { subject, text } = await server.waitForEmail(bank.email, 2);
  expect(subject).toContain('Correction');
  expect(text).toContain(request.referenceCode);
  expect(text).toContain('Flat 8');
});
