import { currentAddress, newAddress } from '../factories';
import { doubleTap, expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';
import { createApprovedHouseholdMove } from '../harness/household-move';
import { changeMove } from '../harness/moves';
import { openRequestCard } from '../harness/requests';

test('shared notice has a link that verifies it, and then follows a cancellation', async ({
  api,
  openApp,
}) => {
  const { user } = await createApprovedHouseholdMove(api);
  const form = new FormDriver(await openApp(user));
  const listSharedTexts = async () =>
    (await form.app.getDeviceState()).sharedContents.flatMap(content =>
      'text' in content ? content.text : [],
    );
  await openRequestCard(form.page, 'Approved');

  await doubleTap(form.getButton('Share notice: Alder Gym'));
  await expect.poll(listSharedTexts).toHaveLength(1);
  const [url] = (await listSharedTexts())[0].match(/http\S+/) ?? [''];
  const fetchNoticePage = async () => (await fetch(url)).text();
  const noticePage = await fetchNoticePage();
  expect(noticePage).toContain('Alder Gym');
  expect(noticePage).toContain(newAddress.line1);
  expect(noticePage).not.toMatch(/cancelled/i);

  await changeMove(form.page, 'Cancel this move');
  await form.getButton('Cancel move').click();
  await form.getButton('Share the cancellation: Alder Gym').click();
  await expect
    .poll(listSharedTexts)
    .toEqual([
      expect.stringContaining('has been cancelled'),
      expect.any(String),
    ]);
  expect(await fetchNoticePage()).toMatch(/cancelled/i);
});

test('member’s reference is fixed and resent, and the requester’s is kept', async ({
  api,
  server,
  openApp,
}) => {
  const { user, bank } = await createApprovedHouseholdMove(api);
  await api.respondToNotice(bank, 'customer_not_found');
  const form = new FormDriver(await openApp(user));
  await openRequestCard(form.page, 'Approved');

  await form.getButton('Fix and resend: Harbour Bank').click();
  await form.getField('Dev Shah · Account number').fill('12345678');
  await form.app.setDeviceState({ dropResponses: true });
  await doubleTap(form.getButton('Resend to Harbour Bank'));

  await expect(form.getText(/^A new notice is on its way/)).toBeVisible();
  const { text } = await server.waitForEmail(bank.email, 2);
  for (const fact of ['Dev Shah', '12345678', '40021187']) {
    expect(text).toContain(fact);
  }
  expect(await server.listEmails(bank.email)).toHaveLength(2);
});

test('Move back prefills the reversed move, and sends nothing before Submit', async ({
  api,
  server,
  openApp,
}) => {
  const { user, bank, content } = await createApprovedHouseholdMove(api);
  const form = new FormDriver(await openApp(user));

  await doubleTap(form.getButton('Move back'));
  await form.expectStep(2);
  await form.pressNext();
  await form.completeInstitutions([]);
  await form.completeDocuments(await server.createBill());
  await form.page.getByRole('checkbox', { name: /^I declare/ }).click();
  expect(await api.sendRequest(user, 'GET', '/requests')).toMatchObject({
    items: { length: 1 },
  });
  const request = await api.getRequest(await form.submitRequest());

  expect(request).toMatchObject({
    status: 'pending',
    currentAddress: { line1: newAddress.line1 },
    newAddress: { line1: currentAddress.line1 },
    effectiveDate: content.endDate,
    customerReferences: content.customerReferences,
    householdMembers: content.householdMembers,
    householdOnlyInstitutionIds: content.householdOnlyInstitutionIds,
    unlistedInstitutionNames: content.unlistedInstitutionNames,
  });
  expect(request.endDate).toBeFalsy();
  expect(await server.listEmails(bank.email)).toHaveLength(1);
});
