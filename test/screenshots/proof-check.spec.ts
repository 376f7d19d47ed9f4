import { captureScene, expect, test } from '../harness';
import type { LaunchOptions } from '../harness/app-driver';
import { FormDriver } from '../harness/form-driver';
import { createOtherFlatBill } from '../harness/proofs';
import {
  getButton,
  getQueueRow,
  startReview,
  submitRequestAs,
} from '../harness/review';
import { buildProofCheck, nothingRead } from '../proof-checks';

const currentAddressLines = ['12 Mill Lane', 'Leeds LS1 4AB'];

test('results in the form', async ({ api, server, openApp }) => {
  test.slow();
  await api.createInstitution();
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  async function captureResult(text: string | RegExp, name: string) {
    await expect(form.getText(text).last()).toBeVisible();
    await expect(page.getByTestId('proof-outline').first()).toBeAttached();
    await captureScene(page, name);
  }
  const removeDocument = () => form.getButton(/^Remove /).click();
  await form.advanceToDocuments();

  await page.route('**/proof-check', route =>
    route.fulfill({
      json: buildProofCheck('', { ...nothingRead, status: 'pending' }),
    }),
  );
  await form.addFile(await server.createBill({ name: 'statement.pdf' }));
  await expect(form.getText('Looking for your name')).toBeVisible();
  await captureScene(page, 'proof-form-pending');
  await removeDocument();
  await page.unroute('**/proof-check');

  await form.addFile(
    await server.createBill({ addressLines: currentAddressLines }),
  );
  await captureResult('your current address', 'proof-form-current-address');
  await removeDocument();

  await form.addFile(
    await server.createBill({
      customerName: 'Tomás Bianchi',
      addressLines: ['7 Quay Street', 'Cardiff CF10 1EA'],
    }),
  );
  await expect(form.getText('couldn’t find your name or')).toBeVisible();
  await captureScene(page, 'proof-form-not-found');
  await removeDocument();

  await form.addFile(await createOtherFlatBill(server));
  await captureResult('Is it Flat 2 or Flat 8?', 'proof-form-difference');
  await form.pressNext();
  await form.expectStep(5);
  await captureResult('You typed Flat 2', 'proof-form-review-difference');
  await form.getButton('Back').click();
  await form.getButton('It’s correct').click();
  await captureResult('You said the address', 'proof-form-confirmed');
  await removeDocument();

  await form.addFile(await server.createBill());
  await captureResult('Your name and address are', 'proof-form-match');
  await form.pressNext();
  await form.expectStep(5);
  await captureResult('Your name and address are', 'proof-form-review-match');
});

test('match and another person’s bill in the review', async ({
  api,
  server,
  openApp,
}) => {
  await submitRequestAs(api, 'Maya Okafor');
  await submitRequestAs(api, 'Tomás Bianchi', {
    files: [await server.createBill({ addressLines: currentAddressLines })],
  });
  const { page } = await openApp(await api.createAdmin());

  await startReview(page);
  await expect(page.getByText('New address found')).toBeVisible();
  await expect(page.getByTestId('proof-outline').first()).toBeVisible();
  await captureScene(page, 'proof-review-match');

  await getButton(page, 'Back').click();
  await getQueueRow(page, 'Tomás Bianchi').click();
  await expect(page.getByText('Name not found')).toBeVisible();
  await captureScene(page, 'proof-review-not-found');
});

const variants: Record<string, LaunchOptions> = {
  '': {},
  '-spanish': { language: 'es' },
  '-small': { isSmallPhone: true },
};

for (const [suffix, options] of Object.entries(variants)) {
  test(`difference in the review${suffix}`, async ({
    api,
    server,
    openApp,
  }) => {
    await submitRequestAs(api, 'Maya Okafor', {
      files: [await createOtherFlatBill(server)],
    });
    const { page } = await openApp(await api.createAdmin(), options);
    await getQueueRow(page).click();
    await expect(page.getByTestId('proof-outline').first()).toBeVisible();
    await captureScene(page, `proof-review-difference${suffix}`);

    await getButton(page, /^(Reject|Rechazar)$/).click();
    await expect(page.getByRole('textbox')).toHaveValue(/Flat 8/);
    await captureScene(page, `proof-review-note${suffix}`);
  });

  if (suffix) {
    test(`difference in the form${suffix}`, async ({
      api,
      server,
      openApp,
    }) => {
      const user = await api.createUser();
      const request = await api.submitRequest(user, {
        files: [await createOtherFlatBill(server)],
      });
      await api.rejectRequest(request, { rejectReason: 'invalid_document' });
      const { page } = await openApp(user, options);
      await getButton(page, /^(Rejected|Rechazada)/).click();
      await getButton(page, /^(Edit and resubmit|Editar y )/)
        .first()
        .click();
      await expect(page.getByText(/Flat\s8\?/)).toBeVisible();
      await expect(page.getByTestId('proof-outline').first()).toBeAttached();
      await captureScene(page, `proof-form-difference${suffix}`);
    });
  }
}
