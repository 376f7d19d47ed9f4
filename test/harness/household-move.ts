import type { ApiDriver } from './api-driver';
import { getDateInDays } from './form-driver';

/**
 * Submits a temporary move that has started and ends in 14 days. The requester and Dev are the bank's customers,
 * only Anika is the school's, and Alder Gym is unlisted.
 */
export async function submitHouseholdMove(api: ApiDriver) {
  const user = await api.createUser();
  const bank = await api.createInstitution();
  const school = await api.createInstitution({
    name: 'Elmfield School',
    category: 'school',
  });
  const content = {
    institutions: [bank, school],
    effectiveDate: getDateInDays(-30),
    endDate: getDateInDays(14),
    customerReferences: { [bank.id]: '40021187' },
    householdOnlyInstitutionIds: [school.id],
    householdMembers: [
      {
        fullName: 'Dev Shah',
        institutionIds: [bank.id],
        customerReferences: { [bank.id]: '12345687' },
      },
      {
        fullName: 'Anika Shah',
        institutionIds: [school.id],
        customerReferences: { [school.id]: 'S-2291' },
      },
    ],
    unlistedInstitutionNames: ['Alder Gym'],
  };
  const request = await api.submitRequest(user, content);
  return { user, bank, school, content, request };
}

export async function createApprovedHouseholdMove(api: ApiDriver) {
  const move = await submitHouseholdMove(api);
  await api.waitForDelivery(await api.approveRequest(move.request));
  return move;
}
