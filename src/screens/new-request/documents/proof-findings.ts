import type { TFunction } from 'i18next';
import type { ProofFinding } from '../../../components/request';
import type { ProofCheck, ProofDifference } from '../../../types/api';

type Translate = TFunction<'proof'>;

export function describeDifferences(
  differences: ProofDifference[],
  t: Translate,
): string {
  return differences
    .map(({ typed, read }) =>
      t(typed ? 'question.difference' : 'question.omission', { typed, read }),
    )
    .join(' ');
}

/** What the requester is told of one document. An open difference is not among them. */
export function listRequesterFindings(
  check: ProofCheck | undefined,
  isConfirmed: boolean,
  t: Translate,
): ProofFinding[] {
  if (!check) {
    return [];
  }
  const { status, nameMatch, addressMatch, householdName: name } = check;
  if (status === 'pending') {
    return [{ tone: 'neutral', text: t('result.pending') }];
  }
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
