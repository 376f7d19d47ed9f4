import type { RequestDetail, UnlistedNotice } from '../src/types/api';
import { buildInstitution } from './factories';

export const bank = buildInstitution({
  name: 'Harbour Bank',
  resolvedReferenceLabel: 'Account number',
});
export const school = buildInstitution({
  name: 'Elmfield School',
  category: 'school',
  resolvedReferenceLabel: 'Student number',
});

/** The requester and Dev are the bank's customers, and only Anika is the school's. */
export const householdContent = {
  institutions: [bank, school],
  customerReferences: { [bank.id]: 'BANK-MAYA' },
  householdOnlyInstitutionIds: [school.id],
  householdMembers: [
    { fullName: 'Dev Shah', institutionIds: [bank.id] },
    {
      fullName: 'Anika Shah',
      institutionIds: [school.id],
      customerReferences: { [school.id]: 'SCHOOL-ANIKA' },
    },
  ],
  endDate: '2027-08-01',
  unlistedInstitutionNames: ['Alder Gym'],
} satisfies Partial<RequestDetail>;

export function buildUnlistedNotice(
  overrides: Partial<UnlistedNotice> = {},
): UnlistedNotice {
  return {
    id: 'u1',
    requestId: '1',
    institutionName: 'Alder Gym',
    progress: 'needs_you',
    isCorrected: false,
    ...overrides,
  };
}
