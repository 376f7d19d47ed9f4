import { doubleTap, expect } from '../harness';
import {
  createFailedEmail,
  getButton,
  startReview,
  submitRequestAs,
} from '../harness/review';
import { test } from './new-request-fixtures';

test('double tap on the fourth step’s Next does not submit', async ({
  form,
  server,
}) => {
  await form.advanceToDocuments();
  await form.addFile(await server.createBill());
  await expect(form.getText(/Uploaded/)).toBeVisible();

  await doubleTap(getButton(form.page, 'Next'));

  await form.expectStep(5);
  await expect(getButton(form.page, 'Submit request')).toBeEnabled();
});

test('double tap on Reject does not send the draft note', async ({
  api,
  openApp,
}) => {
  const request = await submitRequestAs(api, 'Maya Okafor');
  const { page } = await openApp(await api.createAdmin());
  await startReview(page);
  await getButton(page, 'Reject').click();
  await page.getByRole('textbox').fill('An unfinished note about the bill');
  await getButton(page, 'Close').click();

  await doubleTap(getButton(page, 'Reject'));

  await expect(page.getByRole('textbox')).toBeEditable();
  expect((await api.getRequest(request)).status).toBe('in_review');
});

test('double tap on Resend leaves the next card’s email alone', async ({
  api,
  server,
  openApp,
}) => {
  await createFailedEmail(api, server);
  await createFailedEmail(api, server, { institutionName: 'City Water' });
  const { page } = await openApp(await api.createAdmin());
  await getButton(page, '2 emails failed to send').click();
  const resendButtons = getButton(page, /^Resend: /);

  await doubleTap(resendButtons.first());

  await expect(page.getByText(/^Resending to/)).toBeVisible();
  await expect(resendButtons).toHaveCount(1);
});
