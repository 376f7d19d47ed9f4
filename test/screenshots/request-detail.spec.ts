import type { Page } from '@playwright/test';
import { captureScene, expect, test, type ApiDriver } from '../harness';
import { getVisibleText, openRequestCard } from '../harness/requests';
import {
  createFourInstitutions,
  displayVariants,
  failResponses,
  longAddress,
  stallResponses,
} from './request-fixtures';

const detailUrl = /\/requests\/[\w-]+$/;

const getHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

async function captureEndOfScreen(page: Page, name: string) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
  await captureScene(page, name);
}

async function submitToFourInstitutions(api: ApiDriver, content = {}) {
  const user = await api.createUser();
  const institutions = await createFourInstitutions(api);
  const request = await api.submitRequest(user, {
    institutions,
    customerReferences: { [institutions[2].id]: '40127733' },
    ...content,
  });
  await api.waitForPreviews(request);
  return { user, institutions, request };
}

test('Request detail until it is withdrawn', async ({ api, openApp }) => {
  const { user } = await submitToFourInstitutions(api, {
    userMessage: 'The bill is in my name and my partner’s.',
  });
  const { page } = await openApp(user);
  await openRequestCard(page, 'Pending');
  await expect(page.getByTestId('document-preview')).toBeVisible();
  await captureScene(page, 'detail-pending');
  await captureEndOfScreen(page, 'detail-pending-end');

  await page.getByRole('button', { name: 'Withdraw request' }).click();
  await captureScene(page, 'detail-withdraw');

  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await getHeading(page, 'Withdrawn').scrollIntoViewIfNeeded();
  await captureScene(page, 'detail-withdrawn');
});

test('Request detail through a rejection', async ({ api, openApp }) => {
  const user = await api.createUser();
  const request = await api.waitForPreviews(await api.submitRequest(user));
  const { page } = await openApp(user);
  await openRequestCard(page, 'Pending');
  await page.getByRole('button', { name: 'Withdraw request' }).click();
  await api.openRequest(request);
  await expect(page.getByText('The review has started')).toBeVisible();
  await captureScene(page, 'detail-withdraw-rejected');

  await page.getByRole('button', { name: 'Close' }).last().click();
  await captureScene(page, 'detail-in-review');

  await api.rejectRequest(request);
  await expect(getHeading(page, 'We need a bit more')).toBeVisible();
  await captureScene(page, 'detail-rejected');

  await api.resubmitRequest(user, request);
  await expect(getHeading(page, 'Earlier versions')).toBeVisible();
  await captureEndOfScreen(page, 'detail-earlier-versions');
});

test('Request detail with answers', async ({ api, openApp }) => {
  const { user, institutions, request } = await submitToFourInstitutions(api);
  await api.waitForDelivery(await api.approveRequest(request));
  await api.respondToNotice(institutions[0], 'updated');
  await api.respondToNotice(institutions[2], 'updated');
  const app = await openApp(user);
  const { page } = app;
  await openRequestCard(page, 'Approved');
  await expect(getHeading(page, 'Waiting')).toBeVisible();
  await captureScene(page, 'detail-approved');
  await captureEndOfScreen(page, 'detail-approved-end');

  await api.respondToNotice(
    institutions[1],
    'contact_required',
    'Please call HR on extension 214.',
  );
  await api.respondToNotice(institutions[3], 'customer_not_found');
  await expect(getVisibleText(page, '2 need you')).toBeVisible();
  await page.getByText(request.referenceCode).scrollIntoViewIfNeeded();
  await captureScene(page, 'detail-answers');

  await app.setDeviceState({ isOnline: false });
  await captureScene(page, 'detail-offline');
});

test('Request detail with failing emails', async ({ api, server, openApp }) => {
  const user = await api.createUser();
  const request = await api.submitRequest(user);
  await server.setFailures({ smtp: true });
  await api.waitForDelivery(await api.approveRequest(request));
  const app = await openApp(user);
  const { page } = app;
  await openRequestCard(page, 'Approved');
  await expect(getHeading(page, 'Needs you')).toBeVisible();
  await captureScene(page, 'detail-email-failed');

  // The server's retry delays are too short here to capture this state.
  await page.route(detailUrl, async route => {
    const detail: typeof request = await (await route.fetch()).json();
    const nextAttemptAt = new Date(Date.now() + 300_000).toISOString();
    const moveNotifications = detail.moveNotifications?.map(notice => ({
      ...notice,
      status: 'queued',
      progress: 'waiting',
      nextAttemptAt,
    }));
    await route.fulfill({
      json: {
        ...detail,
        moveNotifications,
        auditEvents: detail.auditEvents.slice(0, -1),
      },
    });
  });
  await app.restartApp();
  await openRequestCard(page, 'Approved');
  await expect(page.getByText('Trying again')).toBeVisible();
  await captureScene(page, 'detail-email-retrying');
});

test('Request detail without content', async ({ api, openApp }) => {
  const { id } = await api.submitRequest(await api.createUser());
  const app = await openApp(await api.createUser({ fullName: 'Sam Reed' }));
  const { page } = app;
  await stallResponses(page, detailUrl);
  await app.setDeviceState({ tappedRequestId: id });
  await expect(getHeading(page, 'Request')).toBeVisible();
  await captureScene(page, 'detail-loading');

  await failResponses(page, detailUrl);
  await app.restartApp();
  await app.setDeviceState({ tappedRequestId: id });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScene(page, 'detail-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Access denied')).toBeVisible();
  await captureScene(page, 'detail-access-denied');
});

for (const [name, options] of Object.entries({
  ...displayVariants,
  long: { isSmallPhone: true },
})) {
  test(`Request detail, ${name}`, async ({ api, openApp }) => {
    const { user, institutions, request } = await submitToFourInstitutions(
      api,
      name === 'long' ? { newAddress: longAddress } : {},
    );
    await api.waitForDelivery(await api.approveRequest(request));
    await api.respondToNotice(institutions[0], 'updated');
    const { page } = await openApp(user, {
      ...options,
      device: { tappedRequestId: request.id },
    });
    await expect(getVisibleText(page, 'Harbour Bank')).toBeVisible();
    await captureScene(page, `detail-${name}`);
  });
}
