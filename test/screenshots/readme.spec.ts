// The scenes that docs/images/ holds, reduced in size.
import { captureScene, expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';
import { getVisibleText, openRequestCard } from '../harness/requests';
import { selectQueueTab, startReview } from '../harness/review';

test('README’s screens with the seed data', async ({
  api,
  server,
  openApp,
}) => {
  await server.seedDatabase();

  const home = await openApp(await api.createUser());
  await expect(home.page.getByLabel('Progress: In review')).toBeVisible();
  await captureScene(home.page, 'readme-home');

  const form = new FormDriver(
    await openApp(await api.createUser({ fullName: 'Sam Rivera' })),
  );
  await form.advanceToInstitutions();
  for (const index of [0, 2]) {
    await form.page.getByRole('checkbox').nth(index).click();
  }
  await captureScene(form.page, 'readme-institutions');

  const detail = await openApp(
    await api.createUser({ fullName: 'Elena Petrova' }),
  );
  await openRequestCard(detail.page, 'Approved');
  await expect(getVisibleText(detail.page, /^\d+ done$/)).toBeVisible();
  await captureScene(detail.page, 'readme-detail');

  const review = await openApp(await api.createAdmin());
  await selectQueueTab(review.page, 'In review');
  await startReview(review.page);
  await expect(review.page.getByTestId('document-preview')).toBeVisible();
  await captureScene(review.page, 'readme-review');
});
