import { useIsFocused } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  formatDifference,
  type ProofFinding,
} from '../../../components/request';
import { useIsOnline } from '../../../hooks';
import { useGetProofCheckQuery } from '../../../redux/api';
import type { DraftDocument } from '../../../redux/draft/draft';
import { selectIsExtension } from '../../../redux/draft/draft-slice';
import { useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/store';
import type { ProofCheck, ProofDifference } from '../../../types/api';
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

/** Compares one document with the draft. `check` is undefined until there is a result for the current values. */
export function useProofCheck({ uploaded, confirmedAddress }: DraftDocument) {
  const { t } = useTranslation('proof');
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  // An unfocused step keeps its values, or each keystroke in the step above it would send a check.
  const values = useAppSelector(
    selectComparedValues,
    (previous, next) => !isFocused || previous === next,
  );
  const { currentData, isError, isFetching } = useGetProofCheckQuery(
    uploaded ? { ...values, documentIds: [uploaded.id] } : skipToken,
  );
  const check = currentData?.status === 'ready' ? currentData : undefined;
  // Offline or after an error, no result follows a pending response.
  const isPending =
    !check && isOnline && !isError && (isFetching || currentData !== undefined);
  const pendingFinding: ProofFinding = {
    tone: 'neutral',
    text: t('result.pending'),
  };
  const isConfirmed =
    confirmedAddress !== undefined &&
    isSameAddress(confirmedAddress, values.newAddress);
  // An extension's address cannot be edited, so it has no `openDifferences`.
  const isExtension = useAppSelector(selectIsExtension);

  return {
    check,
    findings: isPending
      ? [pendingFinding]
      : listRequesterFindings(check, isConfirmed, t),
    openDifferences:
      check && !isExtension && !isConfirmed ? check.differences : [],
  };
}

type Translate = TFunction<'proof'>;

export function describeDifferences(
  differences: ProofDifference[],
  t: Translate,
): string {
  return differences
    .map(formatDifference)
    .map(({ typed, read }) =>
      t(typed ? 'question.difference' : 'question.omission', { typed, read }),
    )
    .join(' ');
}

/** The result lines of one document. They exclude an unconfirmed difference. */
function listRequesterFindings(
  check: ProofCheck | undefined,
  isConfirmed: boolean,
  t: Translate,
): ProofFinding[] {
  if (!check) {
    return [];
  }
  const { nameMatch, addressMatch, householdName: name } = check;
  if (nameMatch === 'found' && addressMatch === 'found') {
    const text = name
      ? t('result.memberAndAddress', { name })
      : t('result.nameAndAddress');
    return [{ tone: 'success', text }];
  }
  const isAddressMissing =
    addressMatch === 'not_found' && !check.hasOnlyCurrentAddress;
  if (nameMatch === 'not_found' && isAddressMissing) {
    return [{ tone: 'neutral', text: t('result.bothMissing') }];
  }

  const findings: ProofFinding[] = [];
  if (nameMatch === 'found') {
    const text = name ? t('result.member', { name }) : t('result.name');
    findings.push({ tone: 'success', text });
  } else if (nameMatch === 'not_found') {
    findings.push({ tone: 'neutral', text: t('result.nameMissing') });
  }
  if (addressMatch === 'found') {
    findings.push({ tone: 'success', text: t('result.address') });
  } else if (check.hasOnlyCurrentAddress) {
    findings.push({ tone: 'warning', text: t('result.onlyCurrentAddress') });
  } else if (isAddressMissing) {
    findings.push({ tone: 'neutral', text: t('result.addressMissing') });
  } else if (addressMatch === 'differs' && isConfirmed) {
    findings.push({ tone: 'neutral', text: t('result.confirmed') });
  }
  return findings;
}
