import { expect, test } from '../harness';
import { AccountDriver } from '../harness/account-driver';
import { FormDriver, getDateInDays } from '../harness/form-driver';
import { getVisibleText } from '../harness/requests';

// Every other test runs with reduce-motion on.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('new user’s request is approved, emailed to both institutions and shown as sent @main', async ({
  api,
  server,
  openApp,
}) => {
  const institutions = [
    await api.createInstitution({ name: 'Harbour Bank' }),
    await api.createInstitution({ name: 'City Water', category: 'utility' }),
  ];
  const effectiveDate = getDateInDays(22);
  const app = await openApp(null);

  await test.step('the user signs in with a code and completes the profile', async () => {
    const account = new AccountDriver(app);
    await account.signIn(server, 'maya.okafor@example.com', 'Create account');
    await account.fillProfile('Maya Okafor', '+44 7700 900123');
    await account.getButton('Save and continue').click();
    await account.expectHeading('No requests yet');
  });

  const request =
    await test.step('the user submits with a 2 MB PDF', async () => {
      const form = new FormDriver(app);
      await form.advanceToReview({
        effectiveDate,
        institutions: institutions.map(({ name }) => name),
        file: await server.createBill({ paddingBytes: 2 * 1024 * 1024 }),
      });
      return form.submitRequest();
    });

  await test.step('an admin opens and approves the request', async () => {
    const { page } = await openApp(await api.createAdmin());
    await page.getByRole('button', { name: /Maya Okafor/ }).click();
    await page.getByRole('button', { name: 'Approve', exact: true }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Approve', exact: true })
      .click();
    await expect(
      page.getByRole('heading', { name: 'Request approved' }),
    ).toBeVisible();
  });

  await test.step('the user’s open screen shows both emails as sent', async () => {
    await expect(getVisibleText(app.page, 'Sent')).toHaveCount(2);
  });

  await test.step('each institution has one email with the facts', async () => {
    const spelledDate = new Date(effectiveDate).toLocaleDateString('en-GB', {
      dateStyle: 'long',
      timeZone: 'UTC',
    });
    const facts = [
      'Maya Okafor',
      '12 Mill Lane',
      'LS1 4AB',
      '48 Alder Grove',
      'BS6 5QT',
      spelledDate,
      request.id,
    ];
    for (const institution of institutions) {
      const emails = await server.listEmails(institution.email);
      expect(emails).toMatchObject([{ attachmentNames: [] }]);
      for (const fact of [institution.name, ...facts]) {
        expect(emails[0].text).toContain(fact);
        expect(emails[0].html).toContain(fact);
      }
    }
  });
});
