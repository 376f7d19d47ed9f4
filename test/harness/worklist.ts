import { expect, type Page } from '@playwright/test';
import type { AdminInstitution } from '../../src/types/api';
import type { ApiDriver, RequestOptions } from './api-driver';
import type { ServerDriver } from './server-driver';

/** Sends `institution` a notice from a new requester. */
export async function sendNoticeFrom(
  api: ApiDriver,
  fullName: string,
  institution: AdminInstitution,
  options: RequestOptions = {},
) {
  const requester = await api.createUser({ fullName });
  const submitted = await api.submitRequest(requester, {
    institutions: [institution],
    ...options,
  });
  const request = await api.waitForDelivery(
    await api.approveRequest(submitted),
  );
  return { requester, request };
}

/** Asks for the link on the page of the newest notice to `email`, and returns the email that has it. */
export async function requestWorklistEmail(
  page: Page,
  server: ServerDriver,
  email: string,
) {
  await page.goto(await server.waitForNoticeUrl(email));
  await page.getByRole('button', { name: 'See all your notices' }).click();
  await expect(
    page.getByRole('heading', { name: 'Check your inbox' }),
  ).toBeVisible();
  const message = await server.waitForEmail(email);
  const [url] = message.text.match(/http\S+\/worklists\/\S+/)!;
  return { ...message, url };
}

export function getAnswerSelect(page: Page, fullName: string) {
  return page.getByRole('combobox', { name: fullName });
}

export function sendAnswers(page: Page) {
  return page.locator('.submit').getByRole('button').click();
}
