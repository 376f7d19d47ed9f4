import { doubleTap, expect, test as base } from '../harness';
import type {
  AdminInstitution,
  RequestDetail,
  Session,
} from '../../src/types/api';
import { FormDriver } from '../harness/form-driver';
import { changeMove } from '../harness/moves';
import { getVisibleText, openRequestCard } from '../harness/requests';

interface Move {
  user: Session;
  bank: AdminInstitution;
  request: RequestDetail;
  /** The requester's phone, on the detail of `request`. */
  form: FormDriver;
}

const test = base.extend<{ move: Move }>({
  async move({ api, openApp }, provide) {
    const user = await api.createUser();
    const bank = await api.createInstitution();
    const request = await api.submitRequest(user, {
      institutions: [bank],
      customerReferences: { [bank.id]: '12345687' },
    });
    await api.waitForDelivery(await api.approveRequest(request));
    const form = new FormDriver(await openApp(user));
    await openRequestCard(form.page, 'Approved');
    await provide({ user, bank, request, form });
  },
});

test('reference that the bank cannot find is fixed, resent and confirmed', async ({
  api,
  server,
  move: { bank, form },
}) => {
  await api.respondToNotice(bank, 'customer_not_found');
  await form.getButton('Fix and resend: Harbour Bank').click();
  await form.getField('Account number').fill('12345678');
  await doubleTap(form.getButton('Resend to Harbour Bank'));

  const { text } = await server.waitForEmail(bank.email, 2);
  expect(text).toContain('12345678');
  await expect(getVisibleText(form.page, '1 waiting')).toBeVisible();
  await api.respondToNotice(bank, 'updated');
  await expect(getVisibleText(form.page, 'Confirmed')).toBeVisible();
  expect(await server.listEmails(bank.email)).toHaveLength(2);
});

test('row that is sorted on one phone is undone on another', async ({
  api,
  openApp,
  move: { user, bank, form },
}) => {
  await api.respondToNotice(bank, 'contact_required', 'Please call us.');
  const other = new FormDriver(await openApp(user));
  await openRequestCard(other.page, 'Approved');

  await form.getButton('I’ve sorted it: Harbour Bank').click();
  await expect(getVisibleText(other.page, 'Sorted')).toBeVisible();
  await other.getButton('Undo: Harbour Bank').click();
  await expect(getVisibleText(form.page, '1 needs you')).toBeVisible();
});

test('reminder shows on the row, and its link takes the answer', async ({
  api,
  server,
  openApp,
}) => {
  const user = await api.createUser();
  const bank = await api.createInstitution();
  await server.runInPast(8 * 24, async () => {
    const request = await api.submitRequest(user, { institutions: [bank] });
    await api.waitForDelivery(await api.approveRequest(request));
  });
  const form = new FormDriver(await openApp(user));
  await openRequestCard(form.page, 'Approved');
  await server.queueReminders();

  const { subject } = await server.waitForEmail(bank.email, 2);
  expect(subject).toContain('Reminder');
  await expect(form.getText(/^Reminded /)).toBeVisible();
  await api.respondToNotice(bank, 'updated');
  await expect(getVisibleText(form.page, '1 done')).toBeVisible();
});

test('correction reaches the bank after its review, and is confirmed', async ({
  api,
  server,
  move: { bank, request, form },
}) => {
  await changeMove(form.page, 'Correct the address or date');
  await form.getField('Address line 2').fill('Flat 8');
  await form.pressNext();
  await api.approveRequest(await api.getRequest(await form.submitRequest()));

  const { subject, text } = await server.waitForEmail(bank.email, 2);
  expect(subject).toContain('Correction');
  for (const fact of [request.referenceCode, 'Flat 8', '12345687']) {
    expect(text).toContain(fact);
  }
  await api.respondToNotice(bank, 'updated');
  await expect(getVisibleText(form.page, 'Confirmed')).toBeVisible();
  await form.getButton('Back').click();
  await expect(form.getText('Replaced by your correction')).toBeVisible();
});

test('cancellation whose response is lost tells the bank once, and prefills nothing @main', async ({
  server,
  move: { bank, form },
}) => {
  await changeMove(form.page, 'Cancel this move');
  await form.app.setDeviceState({ dropResponses: true });
  await doubleTap(form.getButton('Cancel move'));

  await expect(form.getText('Your move is cancelled')).toBeVisible();
  const { subject } = await server.waitForEmail(bank.email, 2);
  expect(subject).toContain('Cancelled');
  await expect(form.getText(/^Cancellation emailed today/)).toBeVisible();
  await form.getButton('Back').click();
  await form.openForm();
  await expect(form.getField('Address line 1')).toHaveValue('');
  expect(await server.listEmails(bank.email)).toHaveLength(2);
});
