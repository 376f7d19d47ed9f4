import { captureScene, expect, test } from '../harness';
import { getButton, startReview } from '../harness/review';

const unavailableReasons = {
  too_large: 'too large',
  not_ready: 'being prepared',
  failed: 'couldn’t be prepared',
};

for (const [attachmentState, reason] of Object.entries(unavailableReasons)) {
  test(`Approve with attachments ${attachmentState}`, async ({
    api,
    openApp,
  }) => {
    const request = await api.submitRequest(await api.createUser());
    await api.waitForPreviews(request);
    const { page } = await openApp(await api.createAdmin());
    await page.route(
      new RegExp(`/requests/${request.id}(/open)?$`),
      async route => {
        const json = await (await route.fetch()).json();
        await route.fulfill({
          json: { ...json, review: { ...json.review, attachmentState } },
        });
      },
    );
    await startReview(page);
    await expect(page.getByTestId('document-preview')).toBeVisible();
    await getButton(page, 'Approve').click();
    await expect(page.getByRole('dialog')).toContainText(reason);
    await captureScene(
      page,
      `admin-approve-attachments-${attachmentState.replace('_', '-')}`,
    );
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
