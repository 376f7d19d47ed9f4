import type { Page } from '@playwright/test';
import type { InboxMessage } from '../../dev/dev-api';
import { captureScene, expect, test, type ApiDriver } from '../harness';

const viewports = {
  phone: { width: 390, height: 844 },
  desktop: { width: 1280, height: 800 },
};

async function captureWidths(page: Page, name: string) {
  for (const [widthName, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    await captureScene(page, `${name}-${widthName}`, { fullPage: true });
  }
}

async function captureEmail(page: Page, { html }: InboxMessage, name: string) {
  await page.setContent(html);
  await captureWidths(page, name);
}

/** Approves a request with a customer reference, and returns the institution. */
async function sendNotice(api: ApiDriver) {
  const institution = await api.createInstitution({
    referenceLabel: 'Account number',
  });
  const request = await api.submitRequest(await api.createUser(), {
    institutions: [institution],
    customerReferences: { [institution.id]: '00482211' },
  });
  await api.waitForDelivery(await api.approveRequest(request));
  return institution;
}

test('notice email and page', async ({ api, server, openPage }) => {
  const { email } = await sendNotice(api);
  await captureEmail(
    await openPage(),
    await server.waitForEmail(email),
    'email-notice',
  );

  const page = await openPage();
  await page.goto(await server.waitForNoticeUrl(email));
  await captureWidths(page, 'page-notice');

  await page.getByRole('button', { name: 'Send answer' }).click();
  await expect(page.getByText('Choose one of the answers.')).toBeVisible();
  await captureWidths(page, 'page-notice-error');

  await page.getByRole('radio', { name: 'Address updated' }).check();
  await page.getByRole('button', { name: 'Send answer' }).click();
  await expect(page.getByRole('status')).toContainText('Address updated');
  await captureWidths(page, 'page-notice-answered');
});

test('notice lookup and unknown link', async ({ openPage }) => {
  const page = await openPage();
  await page.goto('/notices');
  await captureWidths(page, 'page-notice-lookup');

  await page.goto('/notices/incomplete');
  await expect(
    page.getByRole('heading', { name: 'We cannot verify this notice' }),
  ).toBeVisible();
  await captureWidths(page, 'page-notice-unknown');
});

test('expired notice', async ({ api, server, openPage }) => {
  const { email } = await server.runInPast(91 * 24, () => sendNotice(api));
  const page = await openPage();
  await page.goto(await server.waitForNoticeUrl(email));
  await expect(
    page.getByRole('heading', { name: 'This notice has expired' }),
  ).toBeVisible();
  await captureWidths(page, 'page-notice-expired');
});

test('decision emails', async ({ api, server, openPage }) => {
  const requester = await api.createUser();
  const { email } = requester.user;
  const request = await api.rejectRequest(await api.submitRequest(requester));
  await captureEmail(
    await openPage(),
    await server.waitForEmail(email),
    'email-rejected',
  );

  await api.approveRequest(await api.resubmitRequest(requester, request));
  await captureEmail(
    await openPage(),
    await server.waitForEmail(email, 2),
    'email-approved',
  );
});

test('decision email in Spanish', async ({ api, server, openPage }) => {
  const requester = await api.createUser();
  await api.sendRequest(requester, 'PATCH', '/me', { locale: 'es' });
  await api.approveRequest(await api.submitRequest(requester));
  await captureEmail(
    await openPage(),
    await server.waitForEmail(requester.user.email),
    'email-approved-spanish',
  );
});

test('digest email', async ({ api, server, openPage }) => {
  const admin = await api.createAdmin();
  await server.runInPast(2, async () =>
    api.submitRequest(await api.createUser()),
  );
  await server.queueAdminDigests();
  await captureEmail(
    await openPage(),
    await server.waitForEmail(admin.user.email),
    'email-digest',
  );
});
