import { currentAddress, newAddress } from '../factories';
import { expect } from '../harness';
import { FormDriver } from '../harness/form-driver';
import { changeMove } from '../harness/moves';
import { test } from './new-request-fixtures';

test('draft made offline survives a restart with its file', async ({
  api,
  server,
  form,
}) => {
  await form.advanceToDocuments();
  await form.app.setDeviceState({ isOnline: false });
  await form.completeDocuments(await server.createBill());

  await form.app.restartApp();
  await form.getButton('Continue draft').click();
  await form.expectStep(5);
  await form.app.setDeviceState({ isOnline: true });

  expect(await api.getRequest(await form.submitRequest())).toMatchObject({
    currentAddress,
    newAddress,
    documents: [{ fileName: 'water-bill.pdf' }],
  });
});

test('Resubmit: resubmission with a new document is pending as version 2 @acceptance', async ({
  api,
  server,
  openApp,
}) => {
  const user = await api.createUser();
  await api.rejectRequest(await api.submitRequest(user));
  const form = new FormDriver(await openApp(user));

  await form.getButton(/^Rejected/).click();
  await form.getButton('Edit and resubmit').click();
  await form.getButton('Remove water-bill.pdf').click();
  await form.completeDocuments(await server.createBill({ name: 'gas.png' }));

  expect(await api.getRequest(await form.submitRequest())).toMatchObject({
    status: 'pending',
    version: 2,
    newAddress,
    documents: [{ fileName: 'gas.png' }],
  });
});

test('Resubmit: resubmission sends a push to the admin @acceptance', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  await api.rejectRequest(await api.submitRequest(user), {
    rejectReason: 'other',
  });
  const adminApp = await openApp(await api.createAdmin());
  const form = new FormDriver(await openApp(user));

  await form.getButton(/^Rejected/).click();
  await form.getButton('Edit and resubmit').click();
  const { id } = await form.submitRequest();

  expect(await adminApp.waitForNotification(id)).toMatchObject({
    title: 'Request resubmitted',
  });
});

test('second move reuses the last address, institutions and references', async ({
  api,
  server,
  openApp,
}) => {
  const user = await api.createUser();
  const bank = await api.createInstitution();
  const customerReferences = { [bank.id]: '00482211' };
  await api.approveRequest(
    await api.submitRequest(user, { institutions: [bank], customerReferences }),
  );
  const form = new FormDriver(await openApp(user));

  await form.openForm();
  await expect(form.getField('Address line 1')).toHaveValue(newAddress.line1);
  await form.pressNext();
  await form.expectStep(2);
  await form.fillAddress({ ...newAddress, line1: '7 Canal Walk' });
  await form.chooseDate();
  await form.pressNext();
  await form.getButton('Select all').click();
  await form.pressNext();
  await form.completeDocuments(await server.createBill());

  expect(await api.getRequest(await form.submitRequest())).toMatchObject({
    currentAddress: newAddress,
    institutionIds: [bank.id],
    customerReferences,
  });
});

test('Tell more institutions reuses the addresses and the proof', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const first = await api.approveRequest(await api.submitRequest(user));
  const utility = await api.createInstitution({ name: 'City Water' });
  const form = new FormDriver(await openApp(user));

  await form.getButton(/^Approved/).click();
  await changeMove(form.page, 'Tell more institutions');
  await form.getCheckbox(utility.name).click();
  await form.pressNext();

  expect(await api.getRequest(await form.submitRequest())).toMatchObject({
    currentAddress,
    newAddress,
    moveId: first.id,
    institutionIds: [utility.id],
    documents: [{ fileName: 'water-bill.pdf' }],
  });
});
