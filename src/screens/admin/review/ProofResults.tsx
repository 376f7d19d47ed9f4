import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Typography } from '../../../components';
import { ProofFindings, type ProofFinding } from '../../../components/request';
import { spacing } from '../../../themes';
import type { ProofCheck } from '../../../types/api';

function listFindings(check: ProofCheck, t: TFunction<'proof'>) {
  const { status, nameMatch, addressMatch, nameAsRead: name } = check;
  const findings: ProofFinding[] = [];
  const addWarning = (text: string) => findings.push({ tone: 'warning', text });
  // A document that is still being read may have what the others lack.
  const isReady = status === 'ready';

  if (nameMatch === 'found') {
    const key = check.householdName ? 'memberFound' : 'nameFound';
    findings.push({ tone: 'success', text: t(`review.${key}`, { name }) });
  } else if (nameMatch === 'not_found' && isReady) {
    addWarning(t('review.nameMissing'));
  }
  if (addressMatch === 'found') {
    findings.push({ tone: 'success', text: t('review.addressFound') });
  } else if (addressMatch === 'not_found' && isReady) {
    const key = check.hasOnlyCurrentAddress
      ? 'onlyCurrentAddress'
      : 'addressMissing';
    addWarning(t(`review.${key}`));
  }
  for (const { typed, read } of check.differences) {
    addWarning(
      t(typed ? 'review.difference' : 'review.omission', { typed, read }),
    );
  }
  if (!isReady && findings.length > 0) {
    findings.push({ tone: 'neutral', text: t('review.pending') });
  }
  return findings;
}

/** Draws nothing until something has been read. */
export function ProofResults({ check }: { check: ProofCheck }) {
  const { t } = useTranslation('proof');
  const findings = listFindings(check, t);

  if (findings.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ProofFindings findings={findings} />
      <Typography variant="caption" color="secondary">
        {t('review.source', { count: check.documents.length })}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.md },
});
