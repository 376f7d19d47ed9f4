import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Caption,
  FieldMessage,
  Typography,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MAX_DOCUMENT_COUNT } from '../../../redux/draft/draft';
import { refusalsCleared } from '../../../redux/draft/draft-slice';
import { uploadDraftDocuments } from '../../../redux/draft/upload-thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { StepHeading } from '../StepHeading';
import { StepScreen } from '../StepScreen';
import { useStepNavigation } from '../useStepNavigation';
import { useStepScroll } from '../useStepScroll';
import { DocumentCard } from './DocumentCard';
import { FileRefusalBanners } from './FileRefusalBanners';
import { PickerErrorBanner } from './PickerErrorBanner';
import { ProofGuidance } from './ProofGuidance';
import { SourceButtons } from './SourceButtons';
import { useDocumentPicker, type DocumentSource } from './useDocumentPicker';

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
  const [pickCount, setPickCount] = useState(0);
  const refusalCount = useAppSelector(state => state.draft.refusals.length);
  const scroll = useStepScroll();
  const isFull = documents.length >= MAX_DOCUMENT_COUNT;

  // On a short screen, a refusal or the result of a pick appears out of view.
  useEffect(() => {
    if (pickCount > 0 || refusalCount > 0) {
      scroll.scrollToEnd();
    }
  }, [pickCount, refusalCount, scroll]);

  async function addDocumentFrom(source: DocumentSource) {
    const documentKey = await pickDocument(source);
    setPickCount(count => count + 1);
    if (documentKey !== null && source === 'camera') {
      navigation.navigate('PhotoCheck', { documentKey });
    }
  }

  /** Online, it waits for the uploads, so that a refusal is seen on this step. */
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
      dispatch(refusalsCleared());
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
      <StepHeading />
      {documents.length === 0 && isProofErased && (
        <Banner tone="info" icon={FileX} message={t('documents.proofErased')} />
      )}
      {documents.length === 0 && <ProofGuidance />}
      {documents.map(document => (
        <DocumentCard
          key={document.key}
          document={document}
          onQuestionShown={
            document === documents.at(-1) ? scroll.scrollToEnd : undefined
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
      <FileRefusalBanners />
      <Caption>
        {t(isFull ? 'documents.full' : 'documents.count', {
          number: documents.length,
          limit: MAX_DOCUMENT_COUNT,
        })}
      </Caption>
    </StepScreen>
  );
}
