import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { currentAddress } from '../factories';
import { expect } from '../harness';
import { FormDriver, getDateInDays } from '../harness/form-driver';
import { test } from './new-request-fixtures';

test('Same address: identical new address disables Next and says why @acceptance', async ({
  form,
}) => {
  await form.advanceToNewAddress();

  await form.fillAddress({ ...currentAddress, line1: ' 12 MILL LANE ' });

  await expect(form.getButton('Next')).toBeDisabled();
  await expect(
    form.getText('The new address must differ from the current one'),
  ).toBeVisible();
});

test('Oversized file: 12 MB image is refused and not added @acceptance', async ({
  form,
}) => {
  await form.advanceToDocuments();

  await form.addFile(
    {
      name: 'lease-scan.png',
      mimeType: 'image/png',
      buffer: Buffer.alloc(12 * 1024 * 1024),
    },
    'Photos',
  );

  await expect(form.getText('File over 10 MB')).toBeVisible();
  await expect(form.getText('0 of 3 files')).toBeVisible();
});

test('file that is a PDF only by name is refused and not added', async ({
  form,
}) => {
  await form.advanceToDocuments();

  await form.addFile({
    name: 'notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('Plain text'),
  });

  await expect(form.getText('notes.pdf isn’t a PDF, JPEG')).toBeVisible();
  await expect(form.getText('0 of 3 files')).toBeVisible();
});

test('move to Qatar is submitted without a postal code', async ({
  api,
  server,
  form,
}) => {
  await form.advanceToNewAddress();

  await form.chooseOption('Country', 'Qatar');
  await form.getField('Address line 1').fill('Villa 12, Street 840');
  await form.getField('City').fill('Doha');
  await form.chooseDate();
  await form.pressNext();
  await form.completeInstitutions();
  await form.completeDocuments(await server.createBill());

  expect(
    (await api.getRequest(await form.submitRequest())).newAddress,
  ).toMatchObject({
    city: 'Doha',
    postalCode: 'N/A',
    country: 'QA',
  });
});

test('Change link returns to Review, and the earlier step shows the change', async ({
  formAtReview: form,
}) => {
  await form.getButton('Change new address or date').click();
  await form.getField('Address line 2').fill('Flat 9');
  await form.getButton('Back to review').click();
  await expect(form.getText('48 Alder Grove, Flat 9')).toBeVisible();

  for (const stepNumber of [4, 3, 2]) {
    await form.getButton('Back').click();
    await form.expectStep(stepNumber);
  }
  await expect(form.getField('Address line 2')).toHaveValue('Flat 9');
});

for (const [timezoneId, offset] of [
  ['Pacific/Kiritimati', 'UTC+14'],
  ['Pacific/Pago_Pago', 'UTC-11'],
]) {
  test.describe(`at ${offset}`, () => {
    test.use({ timezoneId });

    test('chosen day reaches the email', async ({ api, server, openApp }) => {
      const bank = await api.createInstitution();
      const form = new FormDriver(await openApp(await api.createUser()));
      const effectiveDate = getDateInDays(10);
      expect(
        await form.page.evaluate(
          () => Intl.DateTimeFormat().resolvedOptions().timeZone,
        ),
      ).toBe(timezoneId);

      await form.advanceToReview({
        file: await server.createBill(),
        effectiveDate,
      });
      await api.approveRequest(
        await api.getRequest(await form.submitRequest()),
      );

      const { text } = await server.waitForEmail(bank.email);
      const spelledDate = format(parseISO(effectiveDate), 'd MMMM yyyy');
      expect(text).toMatch(new RegExp(`Effective date:\\s+${spelledDate}`));
    });
  });
}
