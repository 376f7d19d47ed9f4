import type { RequestContent } from '../types/api';
import { foldCase, normalizeName } from './text';

type HouseholdContent = Pick<
  RequestContent,
  'customerReferences' | 'householdMembers' | 'householdOnlyInstitutionIds'
>;

/** A person whom the notice to one institution names. */
export interface Customer {
  /** Null for the requester. */
  memberName: string | null;
  /** Empty if none was given. */
  reference: string;
}

/** The customers of `institutionId`, with the requester first. */
export function listCustomers(
  content: HouseholdContent,
  institutionId: string,
): Customer[] {
  const members = (content.householdMembers ?? [])
    .filter(({ institutionIds }) => institutionIds.includes(institutionId))
    .map(({ fullName, customerReferences }) => ({
      memberName: fullName,
      reference: customerReferences?.[institutionId] ?? '',
    }));
  if (content.householdOnlyInstitutionIds?.includes(institutionId)) {
    return members;
  }
  const reference = content.customerReferences?.[institutionId] ?? '';
  return [{ memberName: null, reference }, ...members];
}

/** Ignores case and spacing, as the server's check for duplicates does. */
export function isSameName(first: string, second: string): boolean {
  return foldCase(normalizeName(first)) === foldCase(normalizeName(second));
}

function getFirstName(fullName: string): string {
  return normalizeName(fullName).split(' ')[0];
}

/** Returns the first word of `fullName`, or all of it if another of `householdNames` starts with that word. */
export function getShortName(
  fullName: string,
  householdNames: string[],
): string {
  const firstName = getFirstName(fullName);
  const matches = householdNames.filter(name =>
    isSameName(getFirstName(name), firstName),
  );
  return matches.length > 1 ? normalizeName(fullName) : firstName;
}
