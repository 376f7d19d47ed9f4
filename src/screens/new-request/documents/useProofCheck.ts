import { useIsFocused } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useGetProofCheckQuery } from '../../../redux/api';
import type { DraftDocument } from '../../../redux/draft/draft';
import { useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/store';
import { isSameAddress } from '../../../utils/address';
import { normalizeName } from '../../../utils/text';

const selectComparedValues = createSelector(
  (state: RootState) => state.draft.id,
  (state: RootState) => state.draft.newAddress,
  (state: RootState) => state.draft.currentAddress,
  (state: RootState) => state.draft.householdMembers,
  (requestId, newAddress, currentAddress, members) => ({
    requestId,
    newAddress,
    currentAddress,
    householdNames: members
      .map(({ fullName }) => normalizeName(fullName))
      .filter(Boolean),
  }),
);

/**
 * Compares one document with the draft. `check` is undefined until there is a result for these very
 * values, and also while a pending result cannot be refetched.
 */
export function useProofCheck({ uploaded, confirmedAddress }: DraftDocument) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  // An unfocused step keeps its values, or each keystroke in the step above it would send a check.
  const values = useAppSelector(
    selectComparedValues,
    (previous, next) => !isFocused || previous === next,
  );
  const { currentData, isError } = useGetProofCheckQuery(
    uploaded ? { ...values, documentIds: [uploaded.id] } : skipToken,
  );
  const isStalled = currentData?.status === 'pending' && (isError || !isOnline);
  const check = isStalled ? undefined : currentData;
  const isConfirmed =
    confirmedAddress !== undefined &&
    isSameAddress(confirmedAddress, values.newAddress);
  // "Tell more institutions" repeats an approved address, which cannot be edited.
  const isAddressEditable = useAppSelector(
    state => state.draft.moveLink?.kind !== 'extension',
  );

  return {
    check,
    isConfirmed,
    openDifferences:
      check && isAddressEditable && !isConfirmed ? check.differences : [],
  };
}
