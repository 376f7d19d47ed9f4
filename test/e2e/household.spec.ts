import { expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';
import { addMembers, enterReference } from '../harness/household';

test('family of four reaches three mailboxes, and nobody is in the wrong one @main', async ({
  api,
  server,
  openApp,
}) => {
  const bank = await api.createInstitution({ name: 'Harbour Bank' });
  const school = await api.createInstitution({
    name: 'Elmfield School',
    category: 'school',
  });
  const surgery = await api.createInstitution({
    name: 'Clifton Surgery',
    category: 'other',
    referenceLabel: 'Patient number',
  });
  const form = new FormDriver(await openApp(await api.createUser()));

  await test.step('the requester chooses each institution’s customers', async () => {
    await form.advanceToInstitutions();
    await addMembers(form, ['Dev Shah', 'Anika Shah', 'Ravi Shah']);

    await form.getCheckbox(bank.name).click();
    await form.getCheckbox('Dev at Harbour Bank').click();
    await enterReference(
      form,
      'your account number for Harbour Bank',
      'BANK-MAYA',
    );
    await enterReference(
      form,
      'Dev’s account number for Harbour Bank',
      'BANK-DEV',
    );

    await form.getCheckbox(school.name).click();
    await form.getCheckbox('Anika at Elmfield School').click();
    await enterReference(
      form,
      'Anika’s student number for Elmfield School',
      'SCHOOL-ANIKA',
    );

    await form.getCheckbox(surgery.name).click();
    await form.getCheckbox('Ravi at Clifton Surgery').click();
    await enterReference(
      form,
      'Ravi’s patient number for Clifton Surgery',
      'SURGERY-RAVI',
    );
    await form.completeInstitutions([]);
  });

  await test.step('the request is submitted with a partner’s bill, and approved', async () => {
    await form.completeDocuments(
      await server.createBill({ customerName: 'Dev Shah' }),
    );
    await form.page.getByRole('checkbox', { name: /^I declare/ }).click();
    await api.approveRequest(await api.getRequest(await form.submitRequest()));
  });

  const expectedFactsByEmail = {
    [bank.email]: ['Dev Shah', 'BANK-MAYA', 'BANK-DEV'],
    [school.email]: ['Anika Shah', 'SCHOOL-ANIKA'],
    [surgery.email]: ['Ravi Shah', 'SURGERY-RAVI'],
  };
  const allFacts = Object.values(expectedFactsByEmail).flat();
  for (const [address, expectedFacts] of Object.entries(expectedFactsByEmail)) {
    await test.step(`${address} has one email, about its own people`, async () => {
      const { subject, text, html } = await server.waitForEmail(address);
      const noticePage = await fetch(await server.waitForNoticeUrl(address));
      for (const content of [subject + text, html, await noticePage.text()]) {
        expect(allFacts.filter(fact => content.includes(fact))).toEqual(
          expectedFacts,
        );
        expect(content).toContain('Maya Okafor');
      }
      expect(await server.listEmails(address)).toHaveLength(1);
    });
  }

  await test.step('the school is not told that the requester is its pupil', async () => {
    const { subject } = await server.waitForEmail(school.email);
    expect(subject).toContain('Anika Shah');
    expect(subject).not.toContain('Maya');
  });
});
