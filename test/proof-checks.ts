import type { ProofCheck, ProofRegion } from '../src/types/api';

export const flatDifference: Partial<ProofCheck> = {
  addressMatch: 'differs',
  differences: [{ field: 'line2', typed: 'Flat 2', read: 'Flat 8' }],
};

export const nothingRead: Partial<ProofCheck> = {
  addressMatch: 'unchecked',
  nameMatch: 'unchecked',
  nameAsRead: null,
  regions: [],
};

export function buildRegion(overrides: Partial<ProofRegion> = {}): ProofRegion {
  return {
    documentId: '',
    page: 1,
    subject: 'address',
    match: 'found',
    x: 0.1,
    y: 0.22,
    width: 0.2,
    height: 0.012,
    ...overrides,
  };
}

/** Returns a check that found the name and the address on `page` of one document. */
export function buildProofCheck(
  documentId: string,
  overrides: Partial<ProofCheck> = {},
  page = 1,
): ProofCheck {
  const {
    status = 'ready',
    addressMatch = 'found',
    nameMatch = 'found',
  } = overrides;
  const result = { status, addressMatch, nameMatch };
  return {
    ...result,
    nameAsRead: 'Ms M Okafor',
    householdName: null,
    differences: [],
    hasOnlyCurrentAddress: false,
    documents: [{ ...result, documentId, page, pageAspectRatio: 0.707 }],
    regions: [
      buildRegion({ documentId, page, subject: 'name', y: 0.2 }),
      buildRegion({ documentId, page }),
    ],
    ...overrides,
  };
}
