import type { Page } from '@playwright/test';
import type { InboxMessage } from '../../dev/dev-api';
import type { components } from '../../src/types/api';
import { captureScene, expect, test, type ApiDriver } from '../harness';
import { getDateInDays } from '../harness/form-driver';
import { submitCorrection } from '../harness/moves';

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

async function captureLanguages(page: Page, url: string, name: string) {
  await page.goto(url);
  await captureWidths(page, name);

  // The browser sets Accept-Language after a route's overrides, so the test fetches the page.
  await page.route(url, async route =>
    route.fulfill({
      response: await route.fetch({ headers: { 'Accept-Language': 'es' } }),
    }),
  );
  await page.reload();
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScene(page, `${name}-small-es`, { fullPage: true });
}

/** Approves a request with a customer reference. */
async function sendNotice(api: ApiDriver) {
  const institution = await api.createInstitution({
    referenceLabel: 'Account number',
  });
  const requester = await api.createUser();
  const submitted = await api.submitRequest(requester, {
    institutions: [institution],
    customerReferences: { [institution.id]: '00482211' },
  });
  const request = await api.waitForDelivery(
    await api.approveRequest(submitted),
  );
  return { institution, requester, request };
}

test('notice email and page', async ({ api, server, openPage }) => {
  const { email } = (await sendNotice(api)).institution;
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
  const { institution } = await server.runInPast(91 * 24, () =>
    sendNotice(api),
  );
  const page = await openPage();
  await page.goto(await server.waitForNoticeUrl(institution.email));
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

test('reminder, response emails and fraud report', async ({
  api,
  server,
  openPage,
}) => {
  const { institution, requester } = await server.runInPast(8 * 24, () =>
    sendNotice(api),
  );
  await server.queueReminders();
  const page = await openPage();
  await captureEmail(
    page,
    await server.waitForEmail(institution.email, 2),
    'email-reminder',
  );

  const { email } = requester.user;
  await api.respondToNotice(
    institution,
    'customer_not_found',
    'There is no such account in this name.',
  );
  await captureEmail(
    page,
    await server.waitForEmail(email, 2),
    'email-customer-not-found',
  );
  await api.sendRequest(requester, 'PATCH', '/me', { locale: 'es' });
  await api.respondToNotice(institution, 'contact_required');
  await captureEmail(
    page,
    await server.waitForEmail(email, 3),
    'email-contact-required-spanish',
  );

  const url = await server.waitForNoticeUrl(institution.email);
  await page.goto(url);
  await page.getByRole('radio', { name: 'Suspected fraud' }).check();
  await page.getByRole('textbox').fill('Our customer says she has not moved.');
  await page.getByRole('button', { name: 'Update answer' }).click();
  await expect(page.getByRole('status')).toContainText('Reported');
  await captureLanguages(page, url, 'page-notice-fraud-reported');
});

test('reissue, correction and cancellation', async ({
  api,
  server,
  openPage,
}) => {
  const { institution, requester, request } = await sendNotice(api);
  const page = await openPage();
  async function captureNextEmail(emailCount: number, name: string) {
    const email = await server.waitForEmail(institution.email, emailCount);
    await captureEmail(await openPage(), email, name);
    return server.waitForNoticeUrl(institution.email);
  }

  const reissuePath = `/notifications/${request.notifications[0].id}/reissue`;
  await api.sendRequest(requester, 'POST', reissuePath, {
    customerReference: '00482217',
  });
  const reissueUrl = await captureNextEmail(2, 'email-reissue');

  await api.approveRequest(await submitCorrection(api, requester, request));
  const correctionUrl = await captureNextEmail(3, 'email-correction');
  await captureLanguages(page, correctionUrl, 'page-notice-correction');
  await captureLanguages(page, reissueUrl, 'page-notice-replaced');

  await api.sendRequest(requester, 'POST', `/requests/${request.id}/cancel`);
  const cancellationUrl = await captureNextEmail(4, 'email-cancellation');
  await captureLanguages(page, cancellationUrl, 'page-notice-cancelled');
});

test('household and unlisted notices', async ({ api, server, openPage }) => {
  const requester = await api.createUser();
  const school = await api.createInstitution({
    name: 'Elmfield School',
    category: 'school',
  });
  const request = await api.approveRequest(
    await api.submitRequest(requester, {
      institutions: [school],
      endDate: getDateInDays(300),
      householdOnlyInstitutionIds: [school.id],
      householdMembers: [
        {
          fullName: 'Anika Shah',
          institutionIds: [school.id],
          customerReferences: { [school.id]: '4471' },
        },
        { fullName: 'Rohan Shah', institutionIds: [school.id] },
      ],
      unlistedInstitutionNames: ['Alder Gym'],
    }),
  );
  const email = await server.waitForEmail(school.email);
  await captureEmail(await openPage(), email, 'email-household');
  const schoolUrl = await server.waitForNoticeUrl(school.email);
  await captureLanguages(await openPage(), schoolUrl, 'page-household');

  const { url } = await api.sendRequest<components['schemas']['SharedNotice']>(
    requester,
    'POST',
    `/unlisted-notices/${request.unlistedNotices?.[0].id}/share`,
  );
  await captureLanguages(await openPage(), url, 'page-unlisted');
  await api.approveRequest(await submitCorrection(api, requester, request));
  await captureLanguages(await openPage(), url, 'page-unlisted-correction');
});
