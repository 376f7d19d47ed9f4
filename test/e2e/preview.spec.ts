import { previewBasePath } from '../../dev/protocol';
import type { QueueCounts } from '../../src/types/api';
import { expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';
import { getQueueRow } from '../harness/review';

test('test login opens the seeded history', async ({ server, openPage }) => {
  await server.seedDatabase();
  const page = await openPage();
  await page.goto(previewBasePath);

  await page.getByRole('button', { name: /^Maya Okafor/ }).click();

  const app = page.frameLocator('iframe');
  await expect(app.getByText('48 Alder Grove, Flat 2')).toBeVisible();
});

test('controls stay below the app at a phone-sized viewport', async ({
  openPage,
}) => {
  const page = await openPage();
  await page.goto(previewBasePath);

  await expect(page.locator('iframe')).toBeInViewport({ ratio: 1 });
  const controls = await page.getByLabel('Preview controls').boundingBox();
  expect(controls?.y).toBeGreaterThanOrEqual(page.viewportSize()!.height);
});

test('inbox page shows the HTML part of an email', async ({
  api,
  server,
  openPage,
}) => {
  const requester = await api.createUser();
  await api.rejectRequest(await api.submitRequest(requester), {
    note: 'The bill is too old.',
  });
  await server.waitForEmail(requester.user.email);
  const page = await openPage();

  await page.goto('/dev/inbox');

  const htmlPart = page.frameLocator('iframe');
  await expect(htmlPart.getByText('The bill is too old.').last()).toBeVisible();
});

test('seed fills each queue tab and has failed emails and a fraud report', async ({
  api,
  server,
}) => {
  await server.seedDatabase();

  const counts = await api.sendRequest<QueueCounts>(
    await api.createAdmin(),
    'GET',
    '/admin/requests/counts',
  );

  expect(counts).toMatchObject({
    pending: 8,
    inReview: 2,
    approved: 20,
    rejected: 1,
    failedEmails: 2,
    fraudReports: 1,
  });
});

test('seed has a pending request whose proof differs', async ({
  api,
  server,
  openApp,
}) => {
  await server.seedDatabase();
  const { page } = await openApp(await api.createAdmin());

  await getQueueRow(page, 'Dan Whitlock').click();

  await expect(
    page.getByText('Typed NE66 1HT, the document says NE66 7HT'),
  ).toBeVisible();
});

test('server accepts the picker’s sample document', async ({
  api,
  openApp,
}) => {
  await api.createInstitution();
  const form = new FormDriver(await openApp(await api.createUser()));
  await form.advanceToDocuments();

  await form.getButton('Files').click();
  await form.getButton(/^Use the sample/).click();

  await expect(form.getText(/^Uploaded/)).toBeVisible();
});
