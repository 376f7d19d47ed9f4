import type { Document } from '../../src/types/api';
import { currentAddress, newAddress } from '../factories';
import { expect } from '../harness';
import { FormDriver, getDateInDays } from '../harness/form-driver';
import { test } from './new-request-fixtures';

const MEGABYTE = 1024 * 1024;

test('Submit a request: request with two institutions and a 2 MB PDF becomes pending @acceptance', async ({
  api,
  server,
  openApp,
}) => {
  const bank = await api.createInstitution();
  const utility = await api.createInstitution({ name: 'City Water' });
  const form = new FormDriver(await openApp(await api.createUser()));
  const file = await server.createBill({ paddingBytes: 2 * MEGABYTE });
  const effectiveDate = getDateInDays(30);

  await form.advanceToReview({
    file,
    effectiveDate,
    institutions: [bank.name, utility.name],
  });
  await form.getField('Message to the reviewer').fill('The flat is upstairs.');
  const request = await api.getRequest(await form.submitRequest());

  expect(request).toMatchObject({
    status: 'pending',
    currentAddress,
    newAddress,
    effectiveDate,
    userMessage: 'The flat is upstairs.',
    documents: [{ fileName: file.name, sizeBytes: file.buffer.length }],
  });
  expect(request.institutionIds.sort()).toEqual([bank.id, utility.id].sort());
});

test('Submit a request: submission sends a push to the admin @acceptance', async ({
  api,
  server,
  openApp,
}) => {
  await api.createInstitution();
  const adminApp = await openApp(await api.createAdmin());
  const form = new FormDriver(await openApp(await api.createUser()));

  await form.advanceToReview({ file: await server.createBill() });
  const { id } = await form.submitRequest();

  expect(await adminApp.waitForNotification(id)).toMatchObject({
    title: 'New request',
  });
});

test('Second open request: second request is blocked while one is pending @acceptance', async ({
  api,
  server,
  openApp,
}) => {
  const user = await api.createUser();
  await api.submitRequest(user);
  const form = new FormDriver(await openApp(user));

  await form.advanceToReview({ file: await server.createBill() });
  await form.pressSubmit();

  await expect(
    form.getText('You already have a request being processed'),
  ).toBeVisible();
});

test('Offline submit: Submit is blocked offline, and the kept draft is submitted later @acceptance', async ({
  api,
  formAtReview: form,
}) => {
  await form.app.setDeviceState({ isOnline: false });
  await form.pressSubmit();
  await expect(form.getText('You can’t submit while offline')).toBeVisible();

  await form.app.setDeviceState({ isOnline: true });
  expect(await api.getRequest(await form.submitRequest())).toMatchObject({
    newAddress,
  });
});

test('document that the server cleaned up is uploaded again without a question', async ({
  api,
  server,
  openApp,
}) => {
  await api.createInstitution();
  const user = await api.createUser();
  const form = new FormDriver(await openApp(user));
  await form.advanceToDocuments();
  const upload = form.page.waitForResponse(/\/documents$/);
  await form.completeDocuments(await server.createBill());
  const { id, requestId }: Document = await (await upload).json();
  await api.sendRequest(
    user,
    'DELETE',
    `/requests/${requestId}/documents/${id}`,
  );

  const request = await api.getRequest(await form.submitRequest());

  expect(request.documents).toMatchObject([{ fileName: 'water-bill.pdf' }]);
});

test('institution deactivated before Submit is named, and the draft is kept', async ({
  api,
  server,
  openApp,
}) => {
  const bank = await api.createInstitution();
  const form = new FormDriver(await openApp(await api.createUser()));
  await form.advanceToReview({ file: await server.createBill() });

  await api.sendRequest(
    await api.createAdmin(),
    'PATCH',
    `/admin/institutions/${bank.id}`,
    { active: false },
  );
  await form.pressSubmit();

  await expect(
    form.getText('Harbour Bank is no longer available'),
  ).toBeVisible();
  await expect(form.getText('48 Alder Grove, Flat 2')).toBeVisible();
});

test('changed retry of a submission whose answer was lost opens the submitted request', async ({
  formAtReview: form,
}) => {
  // The list stays unreachable, so only the retry can reveal the submission.
  await form.page.route('**/requests', route =>
    route.request().method() === 'GET' ? route.abort() : route.fallback(),
  );
  await form.app.setDeviceState({ dropResponses: true });
  await form.pressSubmit();
  await expect(form.getText('We got no reply')).toBeVisible();
  await form.app.setDeviceState({ dropResponses: false });

  await form.getField('Message to the reviewer').fill('One more thing');
  await form.pressSubmit();
  await expect(
    form.getText('This request was already submitted'),
  ).toBeVisible();
  await form.getButton('Open request').click();

  await expect(form.getButton('Withdraw request')).toBeVisible();
});

test('submission whose response is dropped ends as a success, without a draft on Home', async ({
  formAtReview: form,
}) => {
  await form.app.setDeviceState({ dropResponses: true });
  await form.pressSubmit();
  await expect(form.getText('Request submitted')).toBeVisible();
  await expect(form.getButton('Withdraw request')).toBeVisible();

  await form.getButton('Back').click();

  await expect(form.getButton(/^Pending/)).toBeVisible();
  await expect(form.getButton('Continue draft')).toBeHidden();
});
