import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  FieldMessage,
  Icon,
  IconButton,
  Row,
  Typography,
  useWrappingStyle,
} from '../../../components';
import {
  findProofPage,
  formatDifference,
  ProofExcerpt,
  ProofFindings,
} from '../../../components/request';
import { useAnnouncement } from '../../../hooks';
import {
  removeDocument,
  uploadDocument,
} from '../../../redux/draft/document-thunks';
import type { DraftDocument } from '../../../redux/draft/draft';
import { addressConfirmed } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing, useTheme } from '../../../themes';
import type { ProofDifference } from '../../../types/api';
import { useStepNavigation } from '../useStepNavigation';
import { DraftThumbnail } from './DraftThumbnail';
import { UploadStatus, useUploadError } from './UploadStatus';
import { describeDifferences, useProofCheck } from './useProofCheck';

const WINDOW_HEIGHT_FRACTION = 0.19;
/** At a font scale of 1. Narrower buttons are stacked. */
const MIN_BUTTON_WIDTH = 140;

interface DocumentCardProps {
  document: DraftDocument;
  /** In both callbacks, `top` is in points from the top of the parent. */
  onCardLayout?: (top: number) => void;
  /** Called when the question about a difference is laid out. */
  onQuestionLayout?: (top: number) => void;
}

/** A document of the draft with what was read on it, and the question if that differs from the address. */
export function DocumentCard({
  document,
  onCardLayout,
  onQuestionLayout,
}: DocumentCardProps) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { check, findings, openDifferences } = useProofCheck(document);
  const uploadError = useUploadError(document);
  const { key, uploaded } = document;
  const proofPage = findProofPage(check, uploaded?.id);

  return (
    <>
      <View onLayout={event => onCardLayout?.(event.nativeEvent.layout.y)}>
        <Card style={[styles.card, { borderColor: colors.border }]}>
          {uploaded && proofPage && (
            <ProofExcerpt
              document={uploaded}
              proofPage={proofPage}
              height={height * WINDOW_HEIGHT_FRACTION}
            />
          )}
          <DocumentRow document={document} />
          {uploadError && (
            <View style={styles.messages}>
              <FieldMessage message={uploadError} />
            </View>
          )}
          {findings.length > 0 && (
            <View aria-live="polite" style={styles.messages}>
              <ProofFindings findings={findings} />
            </View>
          )}
        </Card>
      </View>
      {openDifferences.length > 0 && (
        <View
          onLayout={event => onQuestionLayout?.(event.nativeEvent.layout.y)}
        >
          <DifferenceQuestion
            differences={openDifferences}
            onConfirm={() => dispatch(addressConfirmed(key))}
          />
        </View>
      )}
    </>
  );
}

function DocumentRow({ document }: { document: DraftDocument }) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const status = useAppSelector(
    state => state.draftTransfer.uploads[document.key]?.status,
  );
  const name = document.fileName;
  const isUploading = status === 'uploading';

  return (
    <Row style={styles.row}>
      <DraftThumbnail document={document} />
      <View style={styles.text}>
        <Typography variant="medium" numberOfLines={2}>
          {name}
        </Typography>
        <UploadStatus document={document} />
      </View>
      {status === 'failed' && (
        <IconButton
          icon={RotateCw}
          color="success"
          label={t('documents.retry', { name })}
          onPress={() => dispatch(uploadDocument(document))}
        />
      )}
      <IconButton
        icon={isUploading ? X : Trash}
        color="secondary"
        label={t(isUploading ? 'documents.cancel' : 'documents.remove', {
          name,
        })}
        onPress={() => dispatch(removeDocument(document))}
      />
    </Row>
  );
}

interface DifferenceQuestionProps {
  /** Not empty. */
  differences: ProofDifference[];
  onConfirm: () => void;
}

function DifferenceQuestion({
  differences,
  onConfirm,
}: DifferenceQuestionProps) {
  const { t } = useTranslation('proof');
  const { colors } = useTheme();
  const { navigation } = useStepNavigation();
  const [{ field }] = differences;
  const { typed, read } = formatDifference(differences[0]);
  const title =
    differences.length > 1
      ? t('question.severalTitle')
      : t(typed ? 'question.title' : 'question.omittedTitle', { typed, read });
  const message = describeDifferences(differences, t);
  useAnnouncement(`${title} ${message}`);

  const buttonStyle = [
    useWrappingStyle(MIN_BUTTON_WIDTH),
    { backgroundColor: colors.background },
  ];

  return (
    <Card tone="warning" style={styles.differenceCard}>
      <Row gap="sm" align="stretch">
        <Icon icon={CircleAlert} color="warning" />
        <Column role="alert" fill>
          <Typography variant="strong">{title}</Typography>
          <Typography>{message}</Typography>
        </Column>
      </Row>
      <Row wrap gap="sm" align="stretch">
        <Button
          compact
          variant="secondary"
          label={t('question.edit')}
          onPress={() =>
            navigation.push('NewAddress', { differingField: field })
          }
          style={buttonStyle}
        />
        <Button
          compact
          variant="secondary"
          label={t('question.confirm')}
          onPress={onConfirm}
          style={buttonStyle}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 1 },
  messages: { gap: spacing.xs, padding: spacing.md, paddingTop: 0 },
  row: { padding: spacing.md, paddingRight: spacing.xs },
  text: { flex: 1, gap: 2, paddingLeft: spacing.md },
  differenceCard: { gap: spacing.md, padding: 14 },
});
