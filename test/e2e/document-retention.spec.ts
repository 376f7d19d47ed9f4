import { expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';
import { changeMove } from '../harness/moves';
import { getVisibleText, openRequestCard } from '../harness/requests';
import { createErasedMove } from '../harness/retention';
import { openNoticeDetails } from '../harness/review';

test('open detail replaces its documents when they are erased', async ({
  api,
  server,
  openApp,
}) => {
  const requester = await api.createUser();
  await api.rejectRequest(await api.submitRequest(requester));
  const { page } = await openApp(requester);
  await openRequestCard(page, 'Rejected');
  const thumbnail = page.getByRole('button', { name: /water-bill\.pdf/ });
  await expect(thumbnail).toBeVisible();

  await server.eraseExpiredDocuments();

  await expect(getVisibleText(page, 'Document erased')).toBeVisible();
  await expect(thumbnail).toBeHidden();
});

test('admin sees that the proof and an earlier attachment are erased', async ({
  api,
  server,
  openApp,
}) => {
  await createErasedMove(api, server, await api.createUser());
  const { page } = await openApp(await api.createAdmin());

  await openNoticeDetails(page);

  await expect(getVisibleText(page, 'Document erased')).toBeVisible();
  await expect(getVisibleText(page, /which are now erased$/)).toBeVisible();
});

test('Tell more institutions asks for new proof after an erasure', async ({
  api,
  server,
  openApp,
}) => {
  const requester = await api.createUser();
  await createErasedMove(api, server, requester);
  const utility = await api.createInstitution({ name: 'City Water' });
  const form = new FormDriver(await openApp(requester));
  await openRequestCard(form.page, 'Approved');

  await changeMove(form.page, 'Tell more institutions');
  await form.getCheckbox(utility.name).click();
  await form.pressNext();
  await expect(form.getText(/no longer keep your earlier proof/)).toBeVisible();
  await form.addFile(await server.createBill());
  await expect(form.getButton('View water-bill.pdf')).toBeVisible();
  await form.pressNext();

  const extension = await api.getRequest(await form.submitRequest());
  expect(extension.documents).toHaveLength(1);
});

test('resubmission names the proof that was erased while it was a draft', async ({
  api,
  server,
  openApp,
}) => {
  const requester = await api.createUser();
  const request = await api.rejectRequest(await api.submitRequest(requester), {
    rejectReason: 'other',
  });
  const form = new FormDriver(await openApp(requester));
  await openRequestCard(form.page, 'Rejected');
  await form.getButton('Edit and resubmit').click();
  await form.expectStep(5);
  await server.eraseExpiredDocuments();

  await form.pressSubmit();

  await expect(form.getText(/keeping water-bill.pdf has ended/)).toBeVisible();
  expect((await api.getRequest(request)).status).toBe('rejected');
});
