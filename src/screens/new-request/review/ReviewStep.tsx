import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FieldMessage, Typography } from '../../../components';
import { AddressRoute, useMoveChanges } from '../../../components/request';
import { selectLinkedRequest } from '../../../redux/draft/linked-request';
import { useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { DraftThumbnail } from '../documents/DraftThumbnail';
import { FileRefusalBanners } from '../documents/FileRefusalBanners';
import { UploadStatus } from '../documents/UploadStatus';
import { useSelectedInstitutions } from '../institutions/useSelectedInstitutions';
import { OpenRequestBanner } from '../OpenRequestBanner';
import { StepHeading } from '../StepHeading';
import { StepScreen } from '../StepScreen';
import { AddressWarnings } from './AddressWarnings';
import { ChangeLink } from './ChangeLink';
import { CorrectionCard } from './CorrectionCard';
import { InstitutionsCard } from './InstitutionsCard';
import { ReviewCard } from './ReviewCard';
import { useAddressError } from './useAddressError';
import { UserMessageField } from './UserMessageField';
import { useSubmission } from './useSubmission';

export function ReviewStep() {
  const { t } = useTranslation('newRequest');
  const origin = useAppSelector(state => state.draft.origin);
  const currentAddress = useAppSelector(state => state.draft.currentAddress);
  const newAddress = useAppSelector(state => state.draft.newAddress);
  const effectiveDate = useAppSelector(state => state.draft.effectiveDate);
  const documents = useAppSelector(state => state.draft.documents);
  const linkKind = useAppSelector(state => state.draft.moveLink?.kind);
  const linkedRequest = useAppSelector(selectLinkedRequest);
  const isCorrection = linkKind === 'correction';
  const changes = useMoveChanges(isCorrection ? linkedRequest : undefined, {
    currentAddress,
    newAddress,
    effectiveDate,
  });

  const addressError = useAddressError();
  const { validationError } = useSelectedInstitutions();
  const institutionError = isCorrection ? undefined : validationError;
  const correctionError =
    changes?.length === 0 ? t('correction.unchanged') : undefined;
  const documentError =
    documents.length === 0 ? t('validation.documentRequired') : undefined;
  const { submitRequest, isSubmitting, failureText } = useSubmission(
    Boolean(
      addressError ?? institutionError ?? correctionError ?? documentError,
    ),
  );
  const submitLabel = t(isCorrection ? 'correction.submit' : 'review.submit');
  const pendingDocument = documents.find(({ uploaded }) => uploaded === null);
  const failedPreviewDocuments = documents.filter(
    ({ uploaded }) => uploaded?.previewStatus === 'failed',
  );

  return (
    <StepScreen
      isLocked={isSubmitting}
      footer={
        <>
          {failureText && <FieldMessage message={failureText} />}
          <Button
            label={
              origin.kind === 'resubmission'
                ? t('review.resubmit')
                : submitLabel
            }
            loading={isSubmitting}
            onPress={submitRequest}
          />
        </>
      }
    >
      <StepHeading />
      <OpenRequestBanner />
      <FileRefusalBanners />
      {changes && <CorrectionCard changes={changes} error={correctionError} />}
      <ReviewCard error={addressError}>
        <AddressRoute
          currentAddress={currentAddress}
          newAddress={newAddress}
          effectiveDate={effectiveDate || undefined}
          actions={
            linkKind === 'extension'
              ? undefined
              : {
                  currentAddress: <ChangeLink step="CurrentAddress" />,
                  newAddress: <ChangeLink step="NewAddress" />,
                }
          }
        />
        {linkKind !== 'extension' && (
          <>
            <AddressWarnings name="currentAddress" />
            <AddressWarnings name="newAddress" />
          </>
        )}
      </ReviewCard>
      {!isCorrection && <InstitutionsCard />}
      <ReviewCard
        heading={{
          title: t('review.documentCount', { count: documents.length }),
          step: 'Documents',
        }}
        error={documentError}
      >
        <View style={styles.thumbnails}>
          {documents.map(document => (
            <DraftThumbnail key={document.key} document={document} />
          ))}
        </View>
        {pendingDocument && <UploadStatus document={pendingDocument} />}
        {failedPreviewDocuments.map(document => (
          <UploadStatus key={document.key} document={document} />
        ))}
        <Typography variant="caption" color="secondary">
          {t('review.attachmentNote')}
        </Typography>
      </ReviewCard>
      <UserMessageField />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: spacing.sm },
});
