import { captureScene, expect, test } from '../harness';
import { AppDriver } from '../harness/app-driver';

test('render error', async ({ api, browser, stack }) => {
  // This page is not checked for console errors: React logs the provoked one.
  const page = await browser.newPage({ baseURL: stack.previewUrl });
  await page.route(/\/requests(\?|$)/, route =>
    route.fulfill({
      json: {
        items: [{ id: 'malformed', status: 'pending' }],
        nextCursor: null,
      },
    }),
  );

  await new AppDriver(page).launch(await api.createUser(), {});

  await expect(
    page.getByRole('button', { name: 'Back to the start' }),
  ).toBeVisible();
  await captureScene(page, 'error-boundary');
  await page.close();
});
