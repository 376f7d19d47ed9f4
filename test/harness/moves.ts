import { expect, type Page } from '@playwright/test';
import type { RequestDetail, Session } from '../../src/types/api';
import type { ApiDriver, RequestOptions } from './api-driver';

/** Submits a correction of `request` that changes the flat number. */
export function submitCorrection(
  api: ApiDriver,
  requester: Session,
  request: RequestDetail,
  options: RequestOptions = {},
) {
  return api.submitRequest(requester, {
    correctsRequestId: request.id,
    institutions: [],
    currentAddress: request.currentAddress,
    newAddress: { ...request.newAddress, line2: 'Flat 8' },
    effectiveDate: request.effectiveDate,
    ...options,
  });
}

export function recallMove(
  api: ApiDriver,
  admin: Session,
  { id }: RequestDetail,
) {
  return api.sendRequest<RequestDetail>(
    admin,
    'POST',
    `/admin/requests/${id}/recall`,
    {
      note: 'The bank reports that this is not their customer.',
    },
  );
}

/** Chooses `action` in the "Change this move" sheet of the open detail. */
export async function changeMove(page: Page, action: string) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: action }).click();
  await expect(
    page.getByRole('dialog', { name: 'Change this move' }),
  ).toBeHidden();
}
