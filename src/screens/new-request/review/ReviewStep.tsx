import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, FieldMessage, Row } from '../../../components';
import { AddressRoute, useMoveChanges } from '../../../components/request';
import { selectLinkedRequest } from '../../../redux/draft/linked-request';
import { useAppSelector } from '../../../redux/hooks';
import { DraftThumbnail } from '../documents/DraftThumbnail';
import { FileRefusalBanners } from '../documents/FileRefusalBanners';
import { ProofResultLine } from '../documents/ProofResultLine';
import { UploadStatus } from '../documents/UploadStatus';
import { useHousehold } from '../household/useHousehold';
import { useSelectedInstitutions } from '../institutions/useSelectedInstitutions';
import { OpenRequestBanner } from '../OpenRequestBanner';
import { StepHeading } from '../StepHeading';
import { StepScreen } from '../StepScreen';
import { useStepScroll } from '../useStepScroll';
import { AddressWarnings } from './AddressWarnings';
import { ChangeLink } from './ChangeLink';
import { CorrectionCard } from './CorrectionCard';
import { DeclarationCard } from './DeclarationCard';
import { InstitutionsCard } from './InstitutionsCard';
import { ReviewCard } from './ReviewCard';
import { useAddressError } from './useAddressError';
import { UserMessageField } from './UserMessageField';
import { useServerFieldErrors } from './useServerFieldErrors';
import { useSubmission } from './useSubmission';
import { UsualReviewTime } from './UsualReviewTime';

export function ReviewStep() {
  const { t } = useTranslation('newRequest');
  const origin = useAppSelector(state => state.draft.origin);
  const currentAddress = useAppSelector(state => state.draft.currentAddress);
  const newAddress = useAppSelector(state => state.draft.newAddress);
  const effectiveDate = useAppSelector(state => state.draft.effectiveDate);
  const endDate = useAppSelector(state => state.draft.endDate);
  const isDeclared = useAppSelector(state => state.draft.isAuthorityDeclared);
  const documents = useAppSelector(state => state.draft.documents);
  const linkKind = useAppSelector(state => state.draft.moveLink?.kind);
  const linkedRequest = useAppSelector(selectLinkedRequest);
  const isCorrection = linkKind === 'correction';
  const changes = useMoveChanges(isCorrection ? linkedRequest : undefined, {
    currentAddress,
    newAddress,
    effectiveDate,
    endDate,
  });

  const addressError = useAddressError();
  const { validationError } = useSelectedInstitutions();
  const institutionError = isCorrection ? undefined : validationError;
  const correctionError =
    changes?.length === 0 ? t('correction.unchanged') : undefined;
  const documentError =
    documents.length === 0 ? t('validation.documentRequired') : undefined;
  const { memberNames, validationError: householdError } = useHousehold();
  const declarationError =
    memberNames.length > 0 && !isDeclared
      ? t('validation.declarationRequired')
      : undefined;
  const [isDeclarationValidated, setIsDeclarationValidated] = useState(false);
  const scroll = useStepScroll();
  const { submitRequest, isSubmitting, fieldErrors, failureText } =
    useSubmission(
      Boolean(
        addressError ??
        institutionError ??
        correctionError ??
        documentError ??
        householdError,
      ),
    );
  const serverErrors = useServerFieldErrors(fieldErrors);
  const footerError =
    isDeclarationValidated && declarationError ? declarationError : failureText;
  const submitLabel = t(isCorrection ? 'correction.submit' : 'review.submit');
  const pendingDocument = documents.find(({ uploaded }) => uploaded === null);
  const failedPreviewDocuments = documents.filter(
    ({ uploaded }) => uploaded?.previewStatus === 'failed',
  );

  function submitStep() {
    if (declarationError === undefined) {
      return submitRequest();
    }
    setIsDeclarationValidated(true);
    scroll.scrollToEnd();
  }

  return (
    <StepScreen
      scrollRef={scroll.ref}
      isLocked={isSubmitting}
      footer={
        <>
          {footerError ? (
            <FieldMessage message={footerError} />
          ) : (
            <UsualReviewTime />
          )}
          <Button
            label={
              origin.kind === 'resubmission'
                ? t('review.resubmit')
                : submitLabel
            }
            loading={isSubmitting}
            onPress={submitStep}
          />
        </>
      }
    >
      <StepHeading />
      <OpenRequestBanner />
      <FileRefusalBanners />
      {changes && <CorrectionCard changes={changes} error={correctionError} />}
      <ReviewCard error={addressError ?? serverErrors.endDate}>
        <AddressRoute
          currentAddress={currentAddress}
          newAddress={newAddress}
          effectiveDate={effectiveDate || undefined}
          endDate={endDate}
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
      {!isCorrection && (
        <InstitutionsCard serverError={serverErrors.institutions} />
      )}
      <ReviewCard
        heading={{
          title: t('review.documentCount', { count: documents.length }),
          step: 'Documents',
        }}
        error={documentError}
      >
        <Row gap="sm" align="stretch">
          {documents.map(document => (
            <DraftThumbnail key={document.key} document={document} />
          ))}
        </Row>
        {documents.map(document => (
          <ProofResultLine key={document.key} document={document} />
        ))}
        {pendingDocument && <UploadStatus document={pendingDocument} />}
        {failedPreviewDocuments.map(document => (
          <UploadStatus key={document.key} document={document} />
        ))}
        <Caption>{t('review.attachmentNote')}</Caption>
      </ReviewCard>
      <UserMessageField />
      {memberNames.length > 0 && (
        <DeclarationCard error={householdError ?? serverErrors.household} />
      )}
    </StepScreen>
  );
}
