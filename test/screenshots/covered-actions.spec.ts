import type { Locator, Page } from '@playwright/test';
import { captureScene, expect, test } from '../harness';
import { AccountDriver } from '../harness/account-driver';
import { FormDriver } from '../harness/form-driver';
import { submitHouseholdMove } from '../harness/household-move';
import { createOtherFlatBill } from '../harness/proofs';
import {
  getButton,
  getDialogButton,
  getHeading,
  getQueueRow,
  openInstitutionsTab,
  startReview,
  submitRequestAs,
} from '../harness/review';

const smallPhoneWithLargeText = { isSmallPhone: true, fontScale: 2 };

async function expectAbove(upper: Locator, lower: Locator) {
  await expect(async () => {
    const { y, height } = (await upper.boundingBox())!;
    expect(y + height).toBeLessThanOrEqual((await lower.boundingBox())!.y);
  }).toPass({ timeout: 3000 });
}

/** The tab bar follows the screens, whose own button can have the same name. */
const getRaisedButton = (page: Page) => getButton(page, 'New request').last();

test('buttons of a long dialog', async ({ api, openApp }) => {
  const app = await openApp(await api.createUser(), smallPhoneWithLargeText);

  await new AccountDriver(app).openProfileRow('Delete account');

  for (const name of ['Delete my account', 'Keep my account']) {
    await expect(getDialogButton(app.page, name)).toBeInViewport({ ratio: 1 });
  }
  await captureScene(app.page, 'dialog-small-large-text');
});

test('error of a long dialog', async ({ api, openApp }) => {
  const app = await openApp(await api.createUser(), smallPhoneWithLargeText);
  await new AccountDriver(app).openProfileRow('Delete account');
  await app.setDeviceState({ isOnline: false });

  await getDialogButton(app.page, 'Delete my account').click();

  await expect(
    app.page.getByRole('dialog').getByRole('alert'),
  ).toBeInViewport();
  await captureScene(app.page, 'dialog-error-small-large-text');
});

test('warning that appears in a long dialog', async ({ api, openApp }) => {
  await submitHouseholdMove(api);
  const { page } = await openApp(await api.createAdmin(), {
    isSmallPhone: true,
  });
  await startReview(page);
  await getButton(page, 'Approve').click();

  await page.getByRole('checkbox', { name: 'Attach documents' }).click();

  await expect(page.getByText(/^Every institution will see/)).toBeInViewport({
    ratio: 1,
  });
  await captureScene(page, 'dialog-warning-small');
});

test('next question of a scrolled dialog', async ({ api, openApp }) => {
  const user = await api.createUser();
  await api.submitRequest(user);
  const app = await openApp(user, smallPhoneWithLargeText);
  await new AccountDriver(app).requestDeletion();
  const message = app.page.getByText(/^You have a request waiting/);
  await message.evaluate(element => element.scrollIntoView(false));

  await getDialogButton(app.page, 'Withdraw request').click();

  await expect(getHeading(app.page, 'Delete your account?')).toBeInViewport({
    ratio: 1,
  });
  await captureScene(app.page, 'dialog-next-question-small-large-text');
});

test('long word of a Profile row', async ({ api, openApp }) => {
  const app = await openApp(await api.createUser(), {
    ...smallPhoneWithLargeText,
    language: 'es',
  });

  await new AccountDriver(app).openProfileTab();

  const getLabelHeight = async (label: string) =>
    (await app.page.getByText(label, { exact: true }).boundingBox())!.height;
  expect(await getLabelHeight('Notificaciones')).toBe(
    await getLabelHeight('Ayuda'),
  );
  await captureScene(app.page, 'profile-rows-small-large-text');
});

test('card of an added document', async ({ api, server, openApp }) => {
  await api.createInstitution();
  const form = new FormDriver(
    await openApp(await api.createUser(), smallPhoneWithLargeText),
  );
  await form.advanceToDocuments();

  await form.addFile(await server.createBill());

  await expect(form.getText(/^Your name and address/)).toBeVisible();
  await expect(form.getText('water-bill.pdf')).toBeInViewport();
  await captureScene(form.page, 'proof-card-small-large-text');
});

test('question about a difference', async ({ api, server, openApp }) => {
  await api.createInstitution();
  const form = new FormDriver(
    await openApp(await api.createUser(), smallPhoneWithLargeText),
  );
  await form.advanceToDocuments();

  await form.addFile(await createOtherFlatBill(server));

  await expect(form.getText('Is it Flat 2 or Flat 8?')).toBeInViewport({
    ratio: 1,
  });
  await captureScene(form.page, 'proof-question-small-large-text');
});

test('toast above a footer with two rows', async ({ api, openApp }) => {
  await submitRequestAs(api, 'Maya Okafor');
  const admin = await api.createAdmin();
  const { page } = await openApp(admin, smallPhoneWithLargeText);
  await startReview(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Release to the queue').click();
  const toast = page.getByRole('status');
  await expect(toast).toBeVisible();

  await getQueueRow(page).press('Enter');

  await expectAbove(toast, getButton(page, 'Reject'));
  await captureScene(page, 'toast-small-large-text');
});

test('toast above the tab bar', async ({ api, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  await form.advanceToNewAddress();

  await getButton(form.page, 'Close').click();

  await expectAbove(form.page.getByRole('status'), getRaisedButton(form.page));
  await captureScene(form.page, 'toast-tab-bar');
});

test('toast below the button that ends a form', async ({ api, openApp }) => {
  await api.createInstitution({ name: 'Harbour Bank' });
  const { page } = await openApp(await api.createAdmin());
  await openInstitutionsTab(page);
  await getButton(page, /^Harbour Bank/).click();
  await getButton(page, 'Deactivate').click();
  await getDialogButton(page, 'Deactivate').click();
  await expect(getButton(page, 'Reactivate')).toBeVisible();

  await page.mouse.wheel(0, 10_000);

  await expectAbove(getButton(page, 'Reactivate'), page.getByRole('status'));
  await captureScene(page, 'toast-form-end');
});

test('last Profile row without scrolling', async ({ api, openApp }) => {
  const app = await openApp(await api.createAdmin());

  await new AccountDriver(app).openProfileTab();

  await expectAbove(
    getButton(app.page, 'Delete account'),
    getRaisedButton(app.page),
  );
  await captureScene(app.page, 'profile-admin');
});

test('last row of each tab after scrolling', async ({ api, openApp }) => {
  const admin = await api.createAdmin();
  const institutions = [];
  for (const name of ['Alder Bank', 'City Water', 'Zenith Bank']) {
    institutions.push(await api.createInstitution({ name }));
  }
  await submitRequestAs(api, 'Maya Okafor', { institutions });
  await api.withdrawRequest(
    admin,
    await api.submitRequest(admin, { institutions }),
  );
  const { page } = await openApp(admin, smallPhoneWithLargeText);

  for (const [tab, lastRowName] of Object.entries({
    Queue: /^Maya Okafor/,
    Institutions: /^Zenith Bank/,
    Requests: /Withdrawn/,
    Profile: /^Delete account/,
  })) {
    await page.getByRole('tab', { name: tab, exact: true }).click();
    const lastRow = getButton(page, lastRowName);
    await expect(lastRow).toBeAttached();
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 10_000);

    await expectAbove(lastRow, getRaisedButton(page));
    await captureScene(page, `tab-end-${tab.toLowerCase()}`);
  }
});
