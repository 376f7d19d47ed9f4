import { captureScene, expect, test } from '../harness';
import { openRequestCard } from '../harness/requests';
import { failResponses, stallResponses } from './request-fixtures';

const contentUrl = /\/documents\/.+\/content$/;

test('Document viewer', async ({ api, server, openApp }) => {
  const user = await api.createUser();
  const files = [
    await server.createBill(),
    await server.createBill({ name: 'bill-photo.jpg' }),
  ];
  await api.waitForPreviews(await api.submitRequest(user, { files }));
  const { page } = await openApp(user);
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();
  await openRequestCard(page, 'Pending');

  await pressButton('View bill-photo.jpg');
  await expect(page.getByRole('button', { name: 'Rotate' })).toBeVisible();
  await captureScene(page, 'viewer-image');
  await pressButton('Zoom in');
  await captureScene(page, 'viewer-image-zoomed');
  await pressButton('Rotate');
  await captureScene(page, 'viewer-image-rotated');
  await pressButton('Close');

  await stallResponses(page, contentUrl);
  await pressButton('View water-bill.pdf');
  await captureScene(page, 'viewer-loading');
  await pressButton('Close');

  await page.route(contentUrl, route => route.fulfill({ status: 404 }));
  await pressButton('View water-bill.pdf');
  await expect(page.getByText('This document was deleted')).toBeVisible();
  await captureScene(page, 'viewer-deleted');
  await pressButton('Close');

  await failResponses(page, contentUrl);
  await pressButton('View water-bill.pdf');
  await expect(page.getByText('We couldn’t open this')).toBeVisible();
  await captureScene(page, 'viewer-failed');

  await page.unrouteAll();
  await pressButton('Try again');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await captureScene(page, 'viewer-pdf');
});
