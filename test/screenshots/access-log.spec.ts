import { captureScene, expect, test } from '../harness';
import {
  getButton,
  getQueueRow,
  selectQueueTab,
  startReview,
  submitRequestAs,
} from '../harness/review';

const variants = {
  '': {},
  '-es-small-large-text': { language: 'es', isSmallPhone: true, fontScale: 2 },
} as const;

for (const [suffix, options] of Object.entries(variants)) {
  test(`Views in the timeline${suffix}`, async ({ api, openApp }) => {
    await submitRequestAs(api, 'Maya Okafor');
    const colleague = await openApp(
      await api.createAdmin({ fullName: 'Amara Diallo' }),
    );
    await startReview(colleague.page);
    await expect(colleague.page.getByTestId('document-preview')).toBeVisible();

    const { page } = await openApp(await api.createAdmin(), options);
    await selectQueueTab(page, '(In review|En revisión)');
    await getQueueRow(page).click();
    await expect(page.getByTestId('document-preview')).toBeVisible();
    const summary = getButton(page, /^(Viewed by|Vista por) 2/);
    await summary.evaluate(row => row.scrollIntoView());
    await captureScene(page, `admin-views-collapsed${suffix}`);

    await summary.click();
    await summary.evaluate(row => row.scrollIntoView());
    await captureScene(page, `admin-views-expanded${suffix}`);
  });
}
