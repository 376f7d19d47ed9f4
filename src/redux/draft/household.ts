import type {
  Institution,
  MoveNotification,
  Request,
  RequestDetail,
} from '../../types/api';
import {
  isSameName,
  listCustomers,
  type Customer,
} from '../../utils/household';
import { isInEffect, isSameMove } from '../../utils/move';

export interface DraftMember {
  fullName: string;
  /** May hold deselected institutions, which are not submitted. */
  institutionIds: string[];
  customerReferences: Record<string, string>;
}

/** Who is moving, and who is each institution's customer. */
export interface DraftHousehold {
  /** The requester's own references. */
  customerReferences: Record<string, string>;
  householdMembers: DraftMember[];
  /** The institutions of which the requester is not a customer. */
  householdOnlyInstitutionIds: string[];
}

/** By institution id. */
export type CustomersByInstitution = Partial<Record<string, Customer[]>>;

export function createMember(fullName: string): DraftMember {
  return { fullName, institutionIds: [], customerReferences: {} };
}

/** The members of `request`, without their institutions. */
export function createMembers(request: Request | undefined): DraftMember[] {
  return (request?.householdMembers ?? []).map(({ fullName }) =>
    createMember(fullName),
  );
}

/** The members of `request`, and those whom only other requests of its move named, without their institutions. */
export function createMoveMembers(request: RequestDetail): DraftMember[] {
  const members = createMembers(request);
  const people = (request.moveNotifications ?? []).flatMap(
    notice => notice.people ?? [],
  );
  for (const { fullName, isRequester } of people) {
    if (
      !isRequester &&
      !members.some(member => isSameName(member.fullName, fullName))
    ) {
      members.push(createMember(fullName));
    }
  }
  return members;
}

/** Keeps the order of `requests`, and prepends `source` if the loaded pages lack it. */
function listRequestsOfMove(source: Request, requests: Request[]): Request[] {
  const matches = requests.filter(
    request => isInEffect(request) && isSameMove(request, source),
  );
  return matches.some(({ id }) => id === source.id)
    ? matches
    : [source, ...matches];
}

/** The customers named in each institution's notice for the move of `source`. `requests` is newest first. */
export function collectMoveCustomers(
  source: Request,
  requests: Request[],
  notices: MoveNotification[] = [],
): CustomersByInstitution {
  const customers: CustomersByInstitution = {};
  for (const request of listRequestsOfMove(source, requests)) {
    for (const id of request.institutionIds) {
      customers[id] ??= listCustomers(request, id);
    }
  }
  // A reissue changes the reference only on the notice, so `notices` override `requests`.
  for (const { institutionId, people, customerReference } of notices) {
    if (people) {
      customers[institutionId] = people.map(person => ({
        memberName: person.isRequester ? null : person.fullName,
        reference: person.customerReference ?? '',
      }));
    } else if (customerReference) {
      customers[institutionId] = [
        { memberName: null, reference: customerReference },
      ];
    }
  }
  return customers;
}

/**
 * Mutates `household` for a newly selected `institution`. Its customers are `earlierCustomers`, or else
 * the requester. A household's school starts with nobody, since its pupil is rarely the requester.
 * A choice or a reference from before the institution was deselected is kept.
 */
export function assignCustomers(
  household: DraftHousehold,
  { id, category }: Institution,
  earlierCustomers: Customer[] | undefined,
) {
  const { householdMembers, householdOnlyInstitutionIds } = household;
  if (
    householdOnlyInstitutionIds.includes(id) ||
    householdMembers.some(({ institutionIds }) => institutionIds.includes(id))
  ) {
    return;
  }
  const isRequesterCustomer = earlierCustomers
    ? earlierCustomers.some(({ memberName }) => memberName === null)
    : category !== 'school' || householdMembers.length === 0;
  if (!isRequesterCustomer) {
    householdOnlyInstitutionIds.push(id);
  }
  for (const { memberName, reference } of earlierCustomers ?? []) {
    if (memberName === null) {
      household.customerReferences[id] ??= reference;
      continue;
    }
    const member = householdMembers.find(({ fullName }) =>
      isSameName(fullName, memberName),
    );
    if (member) {
      member.institutionIds.push(id);
      member.customerReferences[id] ??= reference;
    }
  }
}
