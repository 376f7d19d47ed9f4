import { useTranslation } from 'react-i18next';
import { Column, Typography } from '../../../components';
import { ProofFindings, type ProofFinding } from '../../../components/request';
import type { DraftDocument } from '../../../redux/draft/draft';
import { describeDifferences, listRequesterFindings } from './proof-findings';
import { useProofCheck } from './useProofCheck';

/** The Review step's result for one document. Without a result it draws nothing. */
export function ProofResultLine({ document }: { document: DraftDocument }) {
  const { t } = useTranslation('proof');
  const { check, isConfirmed, openDifferences } = useProofCheck(document);
  const findings: ProofFinding[] =
    openDifferences.length > 0
      ? [{ tone: 'warning', text: describeDifferences(openDifferences, t) }]
      : listRequesterFindings(check, isConfirmed, t);

  if (findings.length === 0) {
    return null;
  }
  return (
    <Column aria-live="polite" gap={2}>
      <Typography variant="medium" numberOfLines={1} ellipsizeMode="middle">
        {document.fileName}
      </Typography>
      <ProofFindings findings={findings} />
    </Column>
  );
}
