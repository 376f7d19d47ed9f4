import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components';
import {
  findProofPage,
  ProofExcerpt,
  ProofFindings,
} from '../../../components/request';
import type { DraftDocument } from '../../../redux/draft/draft';
import { addressConfirmed } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing, useTheme } from '../../../themes';
import { DifferenceQuestion } from './DifferenceQuestion';
import { DocumentRow } from './DocumentRow';
import { listRequesterFindings } from './proof-findings';
import { useProofCheck } from './useProofCheck';

const WINDOW_HEIGHT_FRACTION = 0.19;

interface DocumentCardProps {
  document: DraftDocument;
  /** Called when the question about a difference appears. */
  onQuestionShown?: () => void;
}

/** A document of the draft with what was read on it, and the question if that differs from the address. */
export function DocumentCard({ document, onQuestionShown }: DocumentCardProps) {
  const { t } = useTranslation('proof');
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { check, isConfirmed, openDifferences } = useProofCheck(document);
  const { key, uploaded } = document;
  const proofPage = findProofPage(check, uploaded?.id);
  const findings = listRequesterFindings(check, isConfirmed, t);
  const hasQuestion = openDifferences.length > 0;

  useEffect(() => {
    if (hasQuestion) {
      onQuestionShown?.();
    }
  }, [hasQuestion, onQuestionShown]);

  return (
    <>
      <Card style={[styles.card, { borderColor: colors.border }]}>
        {uploaded && proofPage && (
          <ProofExcerpt
            document={uploaded}
            proofPage={proofPage}
            height={height * WINDOW_HEIGHT_FRACTION}
          />
        )}
        <DocumentRow document={document} />
        {findings.length > 0 && (
          <View aria-live="polite" style={styles.findings}>
            <ProofFindings findings={findings} />
          </View>
        )}
      </Card>
      {hasQuestion && (
        <DifferenceQuestion
          differences={openDifferences}
          onConfirm={() => dispatch(addressConfirmed(key))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 1 },
  findings: { gap: spacing.xs, padding: spacing.md, paddingTop: 0 },
});
