import type { InstitutionCreation } from '../../src/types/api';
import { newAddress } from '../factories';
import { captureScene, expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';

const institutionDetails: Partial<InstitutionCreation>[] = [
  { name: 'Harbour Bank', category: 'bank' },
  { name: 'Northgate Insurance', category: 'insurer' },
  { name: 'City Water', category: 'utility' },
  { name: 'Elmfield School', category: 'school' },
  { name: 'Fenwick Logistics', category: 'employer' },
  { name: 'Vehicle Licensing Office', category: 'government' },
];

test('institutions', async ({ api, openApp }) => {
  const user = await api.createUser();
  const [bank, insurer] = await Promise.all(
    institutionDetails.map(details => api.createInstitution(details)),
  );
  await api.approveRequest(
    await api.submitRequest(user, {
      institutions: [bank, insurer],
      customerReferences: { [bank.id]: '00482211' },
      newAddress: { ...newAddress, line1: '7 Canal Walk' },
    }),
  );
  const form = new FormDriver(await openApp(user));
  const { page } = form;
  await form.advanceToInstitutions();
  await form.pressNext();
  await captureScene(page, 'form-institutions-none-selected');

  await form.getButton('Select all').click();
  await form.getCheckbox('City Water').click();
  await captureScene(page, 'form-institutions');

  await page.getByRole('searchbox').fill('lighthouse');
  await expect(form.getButton('Add to my list')).toBeVisible();
  await captureScene(page, 'form-institutions-no-match');

  await form.getButton('Clear search').click();
  await api.sendRequest(
    await api.createAdmin(),
    'PATCH',
    `/admin/institutions/${insurer.id}`,
    { active: false },
  );
  await expect(form.getText('We can’t email them any more')).toBeVisible();
  await captureScene(page, 'form-institutions-deactivated');
});

test('twenty institutions selected', async ({ api, openApp }) => {
  const user = await api.createUser();
  const institutions = await Promise.all(
    Array.from({ length: 22 }, (_, index) =>
      api.createInstitution({ name: `Savings Bank ${index + 10}` }),
    ),
  );
  await api.approveRequest(
    await api.submitRequest(user, { institutions: institutions.slice(2) }),
  );
  const form = new FormDriver(await openApp(user));
  await form.advanceToInstitutions();
  await form.getButton('Select all').click();
  await form.page.getByRole('radio', { name: 'Banks' }).click();
  await expect(form.getCheckbox('Savings Bank 10')).toBeDisabled();
  await captureScene(form.page, 'form-institutions-limit');
});

test('no institutions yet', async ({ api, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  await form.advanceToInstitutions();
  await expect(form.getText('No institutions yet')).toBeVisible();
  await captureScene(form.page, 'form-institutions-empty');
});
