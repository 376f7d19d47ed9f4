import type {
  Institution,
  RequestContent,
  RequestDetail,
  RequestStatus,
} from '../types/api';

/** An open request waits for a decision. A user has at most one. */
export function isOpenStatus(status: RequestStatus): boolean {
  return status === 'pending' || status === 'in_review';
}

export function listMemberNames({
  householdMembers = [],
}: RequestContent): string[] {
  return householdMembers.map(({ fullName }) => fullName);
}

/** Counts listed and unlisted institutions. */
export function countInstitutions({
  institutionIds,
  unlistedInstitutionNames = [],
}: RequestContent): number {
  return institutionIds.length + unlistedInstitutionNames.length;
}

/** `request.institutions` also holds those of earlier versions. */
export function listCurrentInstitutions({
  institutions,
  institutionIds,
}: RequestDetail): Institution[] {
  return institutions.filter(({ id }) => institutionIds.includes(id));
}
