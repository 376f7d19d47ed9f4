import { expect, type Page } from '@playwright/test';
import type { ApiDriver, RequestOptions } from './api-driver';
import type { ServerDriver, TestFile } from './server-driver';

/** Matches a string exactly. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export function getQueueRow(page: Page, requesterName = 'Maya Okafor') {
  return getButton(page, new RegExp(`^${requesterName},`));
}

export function selectQueueTab(page: Page, label: string) {
  return page.getByRole('tab', { name: new RegExp(`^${label},`) }).click();
}

export function openQueueSearch(page: Page) {
  return getButton(page, /^(Search requests|Buscar solicitudes)$/).click();
}

/** Opens Maya Okafor's request from the queue, and waits until it is assigned. */
export async function startReview(page: Page) {
  await getQueueRow(page).click();
  await expect(getButton(page, 'Approve')).toBeEnabled();
}

export async function approveOpenRequest(page: Page) {
  await getButton(page, 'Approve').click();
  await getDialogButton(page, 'Approve').click();
}

export async function submitRequestAs(
  api: ApiDriver,
  fullName: string,
  options?: RequestOptions,
) {
  return api.submitRequest(await api.createUser({ fullName }), options);
}

/** Approves a request whose only email fails on every attempt. SMTP works again afterwards. */
export async function createFailedEmail(
  api: ApiDriver,
  server: ServerDriver,
  { attachDocuments = false, institutionName = 'Harbour Bank' } = {},
) {
  const institution = await api.createInstitution({ name: institutionName });
  const request = await submitRequestAs(api, 'Maya Okafor', {
    institutions: [institution],
  });
  await server.setFailures({ smtpRecipients: [institution.email] });
  await api.approveRequest(request, { attachDocuments });
  await api.waitForDelivery(request);
  await server.setFailures({});
  return { institution, request };
}

/** Approves a request and waits until Harbour Bank has its notice. */
export async function createSentNotice(api: ApiDriver) {
  const institution = await api.createInstitution();
  const request = await submitRequestAs(api, 'Maya Okafor', {
    institutions: [institution],
  });
  await api.approveRequest(request);
  await api.waitForDelivery(request);
  return institution;
}

/** Harbour Bank confirms a notice, then its address is mistyped for a second one, and corrected. */
export async function createConfirmedAndMistypedNotices(api: ApiDriver) {
  const admin = await api.createAdmin({ fullName: 'Amara Diallo' });
  const bank = await api.createInstitution();
  const changeEmail = (email: string) =>
    api.sendRequest(admin, 'PATCH', `/admin/institutions/${bank.id}`, {
      email,
    });
  async function sendNotice(fullName: string) {
    const request = await submitRequestAs(api, fullName, {
      institutions: [bank],
    });
    return api.waitForDelivery(await api.approveRequest(request));
  }

  const confirmedRequest = await sendNotice('Maya Okafor');
  await api.respondToNotice(bank, 'updated');
  await changeEmail('moves@harbor.example');
  await sendNotice('Tomás Bianchi');
  await changeEmail('moves@harbour.example');
  return { confirmedRequest };
}

/** Opens Maya Okafor's approved request from the queue, and unfolds Harbour Bank's notice. */
export async function openNoticeDetails(page: Page) {
  await selectQueueTab(page, 'Approved');
  await getQueueRow(page).click();
  await getButton(page, /^Harbour Bank, .*Email details$/).click();
}

export function openInstitutionsTab(page: Page) {
  return page.getByRole('tab', { name: /^(Institutions|Entidades)$/ }).click();
}

export function createCsvFile(
  rows: string[],
  heading = 'name,category,email',
): TestFile {
  return {
    name: 'institutions.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from([heading, ...rows].join('\r\n')),
  };
}
