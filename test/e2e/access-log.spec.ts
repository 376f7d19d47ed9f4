import { expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  getButton,
  getQueueRow,
  selectQueueTab,
  startReview,
  submitRequestAs,
} from '../harness/review';

test('timeline shows what a colleague viewed, once despite refetches', async ({
  api,
  openApp,
}) => {
  await submitRequestAs(api, 'Maya Okafor');
  const colleague = await openApp(
    await api.createAdmin({ fullName: 'Amara Diallo' }),
  );
  await startReview(colleague.page);
  await expect(colleague.page.getByTestId('document-preview')).toBeVisible();

  const { page } = await openApp(await api.createAdmin());
  await selectQueueTab(page, 'In review');
  await getQueueRow(page).click();
  await getButton(page, 'Viewed by 2 admins').click();

  await expect(getVisibleText(page, 'Viewed the request')).toHaveCount(2);
  await expect(
    getVisibleText(page, 'Previewed water-bill.pdf').last().locator('..'),
  ).toContainText('Amara Diallo');
});
