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

/** Approves a request whose email to Harbour Bank fails on every attempt. SMTP works again afterwards. */
export async function createFailedEmail(
  api: ApiDriver,
  server: ServerDriver,
  { attachDocuments = false } = {},
) {
  const institution = await api.createInstitution();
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
