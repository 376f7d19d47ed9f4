import { expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';
import { createOtherFlatBill } from '../harness/proofs';
import { getButton, startReview, submitRequestAs } from '../harness/review';

const matchText = 'Your name and address are on it';

test('sample bill matches, and a difference is fixed through Edit address @main', async ({
  api,
  server,
  openApp,
}) => {
  await api.createInstitution();
  const form = new FormDriver(await openApp(await api.createUser()));
  await form.advanceToDocuments();

  await form.addFile(await server.createBill());
  await expect(form.getText(matchText)).toBeVisible();
  await form.getButton('Remove water-bill.pdf').click();

  await form.addFile(await createOtherFlatBill(server));
  await expect(form.getText('Is it Flat 2 or Flat 8?')).toBeVisible();
  await form.getButton('Edit address').click();
  await expect(form.getField('Address line 2')).toBeFocused();
  await form.getField('Address line 2').fill('Flat 8');
  await form.pressNext();
  await form.expectStep(4);
  await expect(form.getText(matchText)).toBeVisible();

  await form.pressNext();
  await form.expectStep(5);
  await expect(form.getText(matchText).last()).toBeVisible();
});

test('reviewer sees a difference on the page, and rejects with the prefilled note', async ({
  api,
  server,
  openApp,
}) => {
  const request = await submitRequestAs(api, 'Maya Okafor', {
    files: [await createOtherFlatBill(server)],
  });
  const { page } = await openApp(await api.createAdmin());
  await startReview(page);

  await expect(
    page.getByText('Typed Flat 2, the document says Flat 8'),
  ).toBeVisible();
  await expect(page.getByTestId('proof-outline').first()).toBeInViewport();
  await getButton(page, 'Reject').click();
  await getButton(page, 'Reject and send note').click();

  await expect
    .poll(() => api.getRequest(request))
    .toMatchObject({
      rejectReason: 'address_mismatch',
      adminNote: expect.stringContaining(
        'You entered Flat 2, but your document says Flat 8.',
      ),
    });
});
