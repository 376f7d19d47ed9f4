import type { Request } from '../../types/api';
import { isSameAddress } from '../../utils/address';
import { listCustomers, type Customer } from '../../utils/household';
import {
  normalizeLine,
  normalizeName,
  normalizeParagraphs,
} from '../../utils/text';
import type { Draft } from './draft';

function hasSameNames(typedNames: string[], storedNames: string[]): boolean {
  return (
    typedNames.length === storedNames.length &&
    typedNames.every(name => storedNames.includes(normalizeName(name)))
  );
}

/** The server adds to an extension the people and references that the institution was already told of. */
function hasSameCustomers(
  typedCustomers: Customer[],
  storedCustomers: Customer[],
  isExtension: boolean,
): boolean {
  const isStored = ({ memberName, reference }: Customer) =>
    storedCustomers.some(
      stored =>
        stored.memberName === (memberName && normalizeName(memberName)) &&
        (stored.reference === normalizeLine(reference) ||
          (isExtension && reference === '')),
    );
  return (
    (isExtension || typedCustomers.length === storedCustomers.length) &&
    typedCustomers.every(isStored)
  );
}

function hasSameInstitutions(draft: Draft, request: Request): boolean {
  const isExtension = draft.moveLink?.kind === 'extension';
  return (
    hasSameNames(
      draft.unlistedInstitutionNames,
      request.unlistedInstitutionNames ?? [],
    ) &&
    draft.institutions.length === request.institutionIds.length &&
    draft.institutions.every(
      ({ id }) =>
        request.institutionIds.includes(id) &&
        hasSameCustomers(
          listCustomers(draft, id),
          listCustomers(request, id),
          isExtension,
        ),
    )
  );
}

function hasSameMembers(draft: Draft, request: Request): boolean {
  return hasSameNames(
    draft.householdMembers.map(({ fullName }) => fullName),
    (request.householdMembers ?? []).map(({ fullName }) => fullName),
  );
}

/** Reports whether `request` holds what `draft` would submit, as the server normalizes it. */
export function hasSameContent(draft: Draft, request: Request): boolean {
  const documentIds = draft.documents.map(({ uploaded }) => uploaded?.id);
  return (
    isSameAddress(draft.currentAddress, request.currentAddress) &&
    isSameAddress(draft.newAddress, request.newAddress) &&
    draft.effectiveDate === request.effectiveDate &&
    draft.endDate === (request.endDate ?? '') &&
    documentIds.join() === request.documentIds.join() &&
    normalizeParagraphs(draft.userMessage) === (request.userMessage ?? '') &&
    // The server may add members to a linked request.
    (draft.moveLink !== null || hasSameMembers(draft, request)) &&
    (draft.moveLink?.kind === 'correction' ||
      hasSameInstitutions(draft, request))
  );
}
