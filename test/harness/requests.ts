import type { Page } from '@playwright/test';

/** Opens a request from its card on Home. `status` is the badge's text. */
export function openRequestCard(page: Page, status: string) {
  return page
    .getByRole('button', { name: `${status}: move to` })
    .first()
    .click();
}

/** Ignores the same text on a screen that is covered by another. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
