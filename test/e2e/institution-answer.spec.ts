import { expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';
import { getVisibleText } from '../harness/requests';

const customerReference = '00482211';

test('clerk finds the customer by their reference, and the answer changes the requester’s open screen @main', async ({
  api,
  server,
  openApp,
  openPage,
}) => {
  const bank = await api.createInstitution({
    referenceLabel: 'Account number',
  });
  const utility = await api.createInstitution({ name: 'City Water' });
  const app = await openApp(await api.createUser());

  await test.step('the requester submits with a customer reference, and is approved', async () => {
    const form = new FormDriver(app);
    await form.advanceToInstitutions();
    await form.getCheckbox(bank.name).click();
    await form.getButton('Add account number for Harbour Bank').click();
    await form
      .getField('Account number for Harbour Bank')
      .fill(customerReference);
    await form.completeInstitutions([utility.name]);
    await form.completeDocuments(await server.createBill());
    await api.approveRequest(await api.getRequest(await form.submitRequest()));
    await expect(getVisibleText(app.page, 'Sent')).toHaveCount(2);
  });

  const email = await server.waitForEmail(bank.email);

  await test.step('only the bank’s email has the reference', async () => {
    expect(email.text).toContain(customerReference);
    const { text, html } = await server.waitForEmail(utility.email);
    expect(text + html).not.toContain(customerReference);
  });

  await test.step('the clerk follows the email’s link and answers', async () => {
    const page = await openPage();
    await page.setContent(email.html);
    await page.getByRole('link', { name: 'Verify and answer' }).click();
    await expect(
      page.getByRole('heading', { name: 'Your answer' }),
    ).toBeVisible();
    await expect(page.getByText(customerReference)).toBeVisible();
    await page.getByRole('radio', { name: 'Address updated' }).check();
    await page.getByRole('button', { name: 'Send answer' }).click();
  });

  await expect(getVisibleText(app.page, '1 done')).toBeVisible();
});
