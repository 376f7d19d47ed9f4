import type { Request } from '../../types/api';
import { isSameAddress } from '../../utils/address';
import { isInEffect, isSameMove } from '../../utils/move';
import type { Draft } from './draft';

/**
 * Format version 1 stored "Tell more institutions" as an editable copy without a `moveLink`. Unless it was edited into
 * another move, it must extend its source, or a correction or cancellation would miss the other's institutions.
 * `requests` is newest first.
 */
export function linkStoredCopy(draft: Draft, requests: Request[]): Draft {
  const { origin } = draft;
  if (origin.kind !== 'copy' || draft.moveLink !== null) {
    return draft;
  }
  const standing = requests.filter(isInEffect);
  const source = standing.find(({ id }) => id === origin.sourceRequestId);
  const isExtension =
    source !== undefined &&
    isSameMove(source, standing[0]) &&
    isSameAddress(draft.currentAddress, source.currentAddress) &&
    isSameAddress(draft.newAddress, source.newAddress) &&
    draft.effectiveDate === source.effectiveDate &&
    draft.endDate === '';
  return isExtension
    ? { ...draft, moveLink: { kind: 'extension', requestId: source.id } }
    : draft;
}
