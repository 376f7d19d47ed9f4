import { captureScene, expect, test, type ApiDriver } from '../harness';
import { FormDriver, getDateInDays } from '../harness/form-driver';
import { addMembers, enterReference } from '../harness/household';

function createInstitutions(api: ApiDriver) {
  return Promise.all([
    api.createInstitution({ name: 'Harbour Bank' }),
    api.createInstitution({ name: 'Elmfield School', category: 'school' }),
    api.createInstitution({ name: 'Kestrel Building Society' }),
    api.createInstitution({ name: 'Larkspur Life', category: 'insurer' }),
    api.createInstitution({ name: 'City Water', category: 'utility' }),
  ]);
}

test('household’s temporary move', async ({ api, server, openApp }) => {
  await createInstitutions(api);
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  await page.route('**/review-time', route =>
    route.fulfill({ json: { usualSeconds: 10_000 } }),
  );
  await form.advanceToInstitutions();
  await captureScene(page, 'form-picker-alone');

  await form.getButton('Back').click();
  await form.getButton(/Add an end date/).click();
  await form.app.chooseDate(getDateInDays(200));
  await form.getButton(/^Use \d/).click();
  await form.getButton('Remove end date').scrollIntoViewIfNeeded();
  await captureScene(page, 'form-end-date');
  await form.pressNext();

  await addMembers(form, ['Dev Shah', 'Anika Shah']);
  await form.getCheckbox('Harbour Bank').click();
  await form.getCheckbox('Dev at Harbour Bank').click();
  await enterReference(
    form,
    'your account number for Harbour Bank',
    '12345678',
  );
  await form.getText('Who should we tell?').scrollIntoViewIfNeeded();
  await captureScene(page, 'form-picker-household');

  await form.getCheckbox('Elmfield School').click();
  await form.pressNext();
  await form.getText('Choose who this is for').scrollIntoViewIfNeeded();
  await captureScene(page, 'form-picker-no-customer');
  await form.getCheckbox('Anika at Elmfield School').click();
  await enterReference(
    form,
    'Anika’s student number for Elmfield School',
    '4471',
  );

  await page.getByRole('searchbox').fill('Riverside Dental');
  await form.getButton('Add to my list').click();
  await page.getByRole('searchbox').fill('Alder Gym');
  await expect(form.getText('Alder Gym isn’t on our list')).toBeVisible();
  await captureScene(page, 'form-picker-unlisted');

  await form.completeInstitutions([]);
  await captureScene(page, 'form-household-guidance');
  await form.completeDocuments(await server.createBill());
  await captureScene(page, 'form-household-review');
  await form.pressSubmit();
  await captureScene(page, 'form-household-declaration');
  await form.getButton('See what they will receive').click();
  await captureScene(page, 'form-household-notice');
});

const variants = {
  spanish: { language: 'es' },
  'small-large-text': { isSmallPhone: true, fontScale: 2 },
} as const;

for (const [variant, options] of Object.entries(variants)) {
  test(`household’s resubmission, ${variant}`, async ({ api, openApp }) => {
    const [bank, school] = await createInstitutions(api);
    const user = await api.createUser();
    const request = await api.submitRequest(user, {
      institutions: [bank, school],
      endDate: getDateInDays(200),
      customerReferences: { [bank.id]: '12345678' },
      householdMembers: [
        { fullName: 'Maximiliano Shah', institutionIds: [bank.id] },
        {
          fullName: 'Anika Shah',
          institutionIds: [school.id],
          customerReferences: { [school.id]: '4471' },
        },
      ],
      householdOnlyInstitutionIds: [school.id],
      unlistedInstitutionNames: ['Riverside Dental'],
    });
    await api.rejectRequest(request, { rejectReason: 'other' });
    const form = new FormDriver(await openApp(user, options));
    const { page } = form;
    async function captureFrom(text: RegExp, name: string) {
      await form
        .getText(text)
        .first()
        .evaluate(element => element.scrollIntoView());
      await captureScene(page, `form-${name}-${variant}`);
    }

    await form.getButton(/^(Rejected|Rechazada)/).click();
    await form.getButton(/^(Edit and resubmit|Editar y)/).click();
    await captureFrom(/^3 (institutions|entidades)/, 'household-review');
    await captureFrom(/^(I declare|Declaro)/, 'household-declaration');

    await form.getButton(/^(Change new address|Cambiar la nueva)/).click();
    await captureFrom(/address until|dirección hasta/, 'end-date');
    await form.getButton(/^(Back|Atrás|Volver)$/).click();

    await form
      .getButton(/^(Change institutions|Cambiar las entidades)/)
      .click();
    await captureFrom(/ (and|y) Anika$/, 'household-row');
    await captureFrom(/^(You’ll tell|A estas)/, 'picker-household');
    await page.getByRole('searchbox').fill('Alder Gym');
    await captureFrom(/^Alder Gym/, 'picker-unlisted');

    await form.getButton(/^(Change who|Cambiar quién)/).click();
    await page.getByRole('textbox', { name: / 1$/ }).fill('Maya Okafor');
    await captureScene(page, `form-household-sheet-${variant}`);
  });
}
