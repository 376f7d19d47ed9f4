import { expect, test } from '../harness';
import { changeMove } from '../harness/moves';
import { getVisibleText, openRequestCard } from '../harness/requests';

test('pending request is withdrawn after confirmation @main', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const request = await api.submitRequest(user);
  const { page } = await openApp(user);
  await openRequestCard(page, 'Pending');
  await page.getByRole('button', { name: 'Withdraw request' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Withdrawn' })).toBeVisible();
  expect((await api.getRequest(request)).status).toBe('withdrawn');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: 'Withdrawn: move to' }),
  ).toBeVisible();
});

test('open detail follows the review and the answers without a refresh', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const bank = await api.createInstitution();
  const utility = await api.createInstitution({ name: 'City Water' });
  const request = await api.submitRequest(user, {
    institutions: [bank, utility],
  });
  const { page } = await openApp(user);
  await openRequestCard(page, 'Pending');

  await api.openRequest(request);
  await expect(page.getByRole('heading', { name: 'In review' })).toBeVisible();
  await api.approveRequest(request);
  await expect(getVisibleText(page, 'Sent')).toHaveCount(2);
  await api.respondToNotice(bank, 'updated');
  await expect(getVisibleText(page, '1 done')).toBeVisible();
});

test('resubmitted request shows the note on its earlier version', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const request = await api.submitRequest(user);
  await api.rejectRequest(request, { note: 'This bill is two years old.' });
  await api.resubmitRequest(user, request);
  const { page } = await openApp(user);
  await openRequestCard(page, 'Pending');

  await expect(page.getByText('Resubmitted, version 2')).toBeVisible();
  await expect(page.getByText('This bill is two years old.')).toBeVisible();
});

test('Share gives a notice with both addresses and no customer reference', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const bank = await api.createInstitution();
  await api.approveRequest(
    await api.submitRequest(user, {
      institutions: [bank],
      customerReferences: { [bank.id]: 'ACCT-4471' },
    }),
  );
  const app = await openApp(user);
  await openRequestCard(app.page, 'Approved');
  await changeMove(app.page, 'Share a notice');

  const [notice] = (await app.getDeviceState()).sharedContents;
  expect(notice).toEqual({
    subject: 'Change of address: Maya Okafor',
    text: expect.stringMatching(/12 Mill Lane\nLeeds.+48 Alder Grove\nFlat 2/s),
  });
  expect(JSON.stringify(notice)).not.toContain('ACCT-4471');
});

test('thumbnail opens its PDF with the page count', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  await api.submitRequest(user);
  const { page } = await openApp(user);
  await openRequestCard(page, 'Pending');
  await page.getByRole('button', { name: 'View water-bill.pdf' }).click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test("Access control: another user's request shows access denied @acceptance", async ({
  api,
  openApp,
}) => {
  const request = await api.submitRequest(await api.createUser());
  const { page } = await openApp(
    await api.createUser({ fullName: 'Sam Reed' }),
    {
      device: { tappedRequestId: request.id },
    },
  );
  await expect(page.getByText('Access denied')).toBeVisible();
  await expect(page.getByText(request.referenceCode)).toBeHidden();
});
