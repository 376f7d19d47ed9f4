import { captureScene, expect, test, type LaunchOptions } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  createFailedEmail,
  getButton,
  getQueueRow,
  openQueueSearch,
  selectQueueTab,
  submitRequestAs,
} from '../harness/review';
import { failResponses, stallResponses } from './request-fixtures';

test('Review queue with the seed data', async ({ api, server, openApp }) => {
  await server.seedDatabase();
  const app = await openApp(await api.createAdmin());
  const { page } = app;
  await expect(getButton(page, /waiting/).first()).toBeVisible();
  await captureScene(page, 'admin-queue');

  await selectQueueTab(page, 'In review');
  await expect(getQueueRow(page)).toBeVisible();
  await captureScene(page, 'admin-queue-in-review');

  await openQueueSearch(page);
  await captureScene(page, 'admin-queue-no-query');

  await page.getByRole('searchbox').fill('maya');
  await expect(getQueueRow(page)).toHaveCount(3);
  await captureScene(page, 'admin-queue-search');

  await page.getByRole('searchbox').fill('nobody');
  await expect(getVisibleText(page, 'No matching requests')).toBeVisible();
  await captureScene(page, 'admin-queue-no-match');

  await getButton(page, 'Back').click();
  await selectQueueTab(page, 'Approved');
  await expect(getQueueRow(page, 'Ruth Ellison')).toBeVisible();
  await app.setDeviceState({ isOnline: false });
  await captureScene(page, 'admin-queue-offline');
});

const variants: Record<string, LaunchOptions> = {
  default: {},
  spanish: { language: 'es' },
  'small-large-text': { isSmallPhone: true, fontScale: 2 },
  'small-large-text-spanish': {
    isSmallPhone: true,
    fontScale: 2,
    language: 'es',
  },
};

for (const [variant, options] of Object.entries(variants)) {
  test(`Scrolled queue and release note: ${variant}`, async ({
    api,
    server,
    openApp,
  }) => {
    await createFailedEmail(api, server, { institutionName: 'City Water' });
    const files = [await server.createBill()];
    for (const name of [
      'Tomás Bianchi',
      'Priya Nair',
      'Hana Sato',
      'Dan Whitlock',
      'Ana Cole',
      'Rui Matos',
      'Lena Ortiz',
      'Omar Haddad',
      'Ivy Chen',
    ]) {
      await submitRequestAs(api, name, { files });
    }
    const { page } = await openApp(await api.createAdmin(), options);
    const reviewNextButton = getButton(
      page,
      /^(Review next|Revisar la siguiente)$/,
    );
    await expect(getQueueRow(page, 'Tomás Bianchi')).toBeVisible();
    await captureScene(page, `admin-queue-full-${variant}`);

    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 420);
    await captureScene(page, `admin-queue-scrolled-${variant}`);

    await reviewNextButton.click();
    await getButton(page, /^(More actions|Más acciones)$/).click();
    await page.getByRole('textbox').fill('The logo on the bill looks edited.');
    await captureScene(page, `admin-release-${variant}`);

    await getButton(
      page,
      /^(Release to the queue|Devolver a la cola)$/,
    ).click();
    await getQueueRow(page, 'Tomás Bianchi').click();
    await expect(page.getByText(/^(Note from|Nota de) /)).toBeVisible();
    await captureScene(page, `admin-release-note-${variant}`);
  });
}

test('Review queue without requests', async ({ api, openApp }) => {
  const { page } = await openApp(await api.createAdmin());
  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  await captureScene(page, 'admin-queue-empty');

  await stallResponses(page, /status=approved/);
  await selectQueueTab(page, 'Approved');
  await captureScene(page, 'admin-queue-loading');

  await failResponses(page, /status=rejected/);
  await selectQueueTab(page, 'Rejected');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene(page, 'admin-queue-error');
});

test('Failed emails until the last is resent', async ({
  api,
  server,
  openApp,
}) => {
  await createFailedEmail(api, server, { attachDocuments: true });
  const { page } = await openApp(await api.createAdmin());
  await getButton(page, '1 email failed to send').click();
  await expect(getButton(page, /^Resend:/)).toBeVisible();
  await captureScene(page, 'admin-failed-emails');

  await getButton(page, /^Open request/).click();
  await getVisibleText(page, 'Timeline').scrollIntoViewIfNeeded();
  await captureScene(page, 'admin-review-failed-email');

  await getButton(page, 'Back').click();
  await getButton(page, /^Resend:/).click();
  await expect(getVisibleText(page, 'No failed emails')).toBeVisible();
  await captureScene(page, 'admin-failed-emails-empty');
});

test('Failed emails while loading', async ({ api, server, openApp }) => {
  await createFailedEmail(api, server);
  const { page } = await openApp(await api.createAdmin());
  await stallResponses(page, /notifications\/failed/);
  await getButton(page, '1 email failed to send').click();
  await captureScene(page, 'admin-failed-emails-loading');
});

test('Failed emails that fail to load', async ({ api, server, openApp }) => {
  await createFailedEmail(api, server);
  const { page } = await openApp(await api.createAdmin());
  await failResponses(page, /notifications\/failed/);
  await getButton(page, '1 email failed to send').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene(page, 'admin-failed-emails-error');
});

test('Failed emails with Resend in progress', async ({
  api,
  server,
  openApp,
}) => {
  await createFailedEmail(api, server);
  const { page } = await openApp(await api.createAdmin());
  await getButton(page, '1 email failed to send').click();
  await stallResponses(page, /\/resend$/);
  await getButton(page, /^Resend:/).click();
  await captureScene(page, 'admin-failed-emails-resending');
});
