import type { Institution, RequestDetail, RequestStatus } from '../types/api';

/** An open request waits for a decision. A user has at most one. */
export function isOpenStatus(status: RequestStatus): boolean {
  return status === 'pending' || status === 'in_review';
}

/** `request.institutions` also holds those of earlier versions. */
export function listCurrentInstitutions({
  institutions,
  institutionIds,
}: RequestDetail): Institution[] {
  return institutions.filter(({ id }) => institutionIds.includes(id));
}
