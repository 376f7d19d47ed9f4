import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Image from 'lucide-react-native/icons/image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Caption,
  Card,
  FieldMessage,
  Icon,
  IconText,
  Row,
  Touchable,
  Typography,
  useWrappingStyle,
} from '../../../components';
import { useIsOnline } from '../../../hooks';
import { uploadDraftDocuments } from '../../../redux/draft/document-thunks';
import { MAX_DOCUMENT_COUNT } from '../../../redux/draft/draft';
import {
  fileErrorsCleared,
  selectHasHousehold,
} from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { radii, spacing, useTheme } from '../../../themes';
import { StepScreen, useStepScroll } from '../StepScreen';
import { useStepNavigation } from '../useStepNavigation';
import { DocumentCard } from './DocumentCard';
import { FileErrorBanners, PickerErrorBanner } from './ErrorBanners';
import { useDocumentPicker, type DocumentSource } from './useDocumentPicker';

/** At a font scale of 1. Larger text moves a button to the next row before its label breaks. */
const MIN_BUTTON_WIDTH = 80;

export function DocumentsStep() {
  const { t } = useTranslation(['newRequest', 'proof']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { navigation, nextLabel, goToNextStep } = useStepNavigation();
  const { sources, pickerError, pickDocument } = useDocumentPicker();
  const documents = useAppSelector(state => state.draft.documents);
  const isProofErased = useAppSelector(state => state.draft.isProofErased);
  const hasFailedUpload = useAppSelector(({ draft, draftTransfer }) =>
    draft.documents.some(
      ({ key }) => draftTransfer.uploads[key]?.status === 'failed',
    ),
  );
  const [isValidated, setIsValidated] = useState(false);
  const [isAwaitingUploads, setIsAwaitingUploads] = useState(false);
  const [hasOpenedPicker, setHasOpenedPicker] = useState(false);
  const [emptyPickCount, setEmptyPickCount] = useState(0);
  const fileErrorCount = useAppSelector(state => state.draft.fileErrors.length);
  const scroll = useStepScroll();
  const isFull = documents.length >= MAX_DOCUMENT_COUNT;

  // On a short screen, a file error or a picker error appears below the viewport.
  useEffect(() => {
    if (emptyPickCount > 0 || fileErrorCount > 0) {
      scroll.scrollToEnd();
    }
  }, [emptyPickCount, fileErrorCount, scroll]);

  async function addDocumentFrom(source: DocumentSource) {
    setHasOpenedPicker(true);
    const documentKey = await pickDocument(source);
    if (documentKey === null) {
      setEmptyPickCount(count => count + 1);
    } else if (source === 'camera') {
      navigation.navigate('PhotoCheck', { documentKey });
    }
  }

  /** Online, awaits the uploads, so that a file error is shown on this step. */
  async function submitStep() {
    setIsValidated(true);
    if (documents.length === 0) {
      scroll.scrollToEnd();
      return;
    }
    setIsAwaitingUploads(true);
    const canContinue = !isOnline || (await dispatch(uploadDraftDocuments()));
    setIsAwaitingUploads(false);
    if (canContinue) {
      setIsValidated(false);
      dispatch(fileErrorsCleared());
      goToNextStep();
    }
  }

  return (
    <StepScreen
      scrollRef={scroll.ref}
      footer={
        <>
          {isValidated && documents.length === 0 && (
            <FieldMessage message={t('validation.documentRequired')} />
          )}
          {isValidated && hasFailedUpload && (
            <FieldMessage message={t('validation.uploadIncomplete')} />
          )}
          <Button
            label={nextLabel}
            loading={isAwaitingUploads}
            onPress={submitStep}
          />
        </>
      }
    >
      {documents.length === 0 && isProofErased && (
        <Banner tone="info" icon={FileX} message={t('documents.proofErased')} />
      )}
      {documents.length === 0 && <ProofGuidance />}
      {documents.map(document => (
        <DocumentCard
          key={document.key}
          document={document}
          onCardLayout={
            hasOpenedPicker && document === documents.at(-1)
              ? scroll.scrollToOffset
              : undefined
          }
          onQuestionLayout={
            document === documents.at(-1) ? scroll.scrollToOffset : undefined
          }
        />
      ))}
      {!isFull && documents.length > 0 && (
        <Typography variant="label" color="secondary">
          {t('proof:addAnother')}
        </Typography>
      )}
      {!isFull && <SourceButtons sources={sources} onPress={addDocumentFrom} />}
      {!isFull && pickerError && <PickerErrorBanner error={pickerError} />}
      <FileErrorBanners />
      <Caption>
        {t(isFull ? 'documents.full' : 'documents.count', {
          number: documents.length,
          limit: MAX_DOCUMENT_COUNT,
        })}
      </Caption>
    </StepScreen>
  );
}

function ProofGuidance() {
  const { t } = useTranslation('newRequest');
  const street = useAppSelector(state => state.draft.newAddress.line1);
  const hasHousehold = useAppSelector(selectHasHousehold);
  const topics = [
    hasHousehold ? 'householdIdentity' : 'identity',
    'kind',
    'framing',
  ] as const;

  return (
    <Card tone="success" style={styles.card}>
      {topics.map(topic => (
        <IconText key={topic} icon={Check} iconColor="success" gap="sm">
          {t(`documents.guidance.${topic}`, { street })}
        </IconText>
      ))}
    </Card>
  );
}

const sourceIcons = { camera: Camera, photos: Image, files: FileText };

interface SourceButtonsProps {
  sources: DocumentSource[];
  onPress: (source: DocumentSource) => void;
}

function SourceButtons({ sources, onPress }: SourceButtonsProps) {
  const { t } = useTranslation('newRequest');
  const { colors } = useTheme();
  const wrappingStyle = useWrappingStyle(MIN_BUTTON_WIDTH);

  return (
    <Row wrap gap="md" align="stretch">
      {sources.map(source => (
        <Touchable
          key={source}
          role="button"
          aria-label={t(`documents.sources.${source}`)}
          onPress={() => onPress(source)}
          style={[styles.button, wrappingStyle, { borderColor: colors.border }]}
        >
          <Icon icon={sourceIcons[source]} size={24} color="success" />
          <Typography variant="label" align="center">
            {t(`documents.sources.${source}`)}
          </Typography>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 14 },
  button: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.lg,
    paddingHorizontal: 2,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
