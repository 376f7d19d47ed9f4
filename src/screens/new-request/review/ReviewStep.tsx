import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Caption,
  Checkbox,
  Divider,
  FieldMessage,
  LinkButton,
  TextField,
} from '../../../components';
import {
  AddressRoute,
  MoveChanges,
  useMoveChanges,
  type MoveChange,
} from '../../../components/request';
import { useAddressFormats, useErrorText } from '../../../hooks';
import type { AddressName } from '../../../redux/draft/draft';
import {
  authorityDeclarationChanged,
  fieldChanged,
  selectIsCorrection,
  selectIsExtension,
  selectLinkedDetail,
  selectLinkedRequest,
} from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { sizes, spacing } from '../../../themes';
import { isRegionMissing, isUnusualPostalCode } from '../../../utils/address';
import { findAddressFormat } from '../../../utils/address-format';
import { joinIsolated } from '../../../utils/bidi';
import { listMoveNotices } from '../../../utils/move';
import {
  findFieldError,
  MAX_MESSAGE_LENGTH,
  userMessageSchema,
} from '../../../utils/schemas';
import { normalizeName } from '../../../utils/text';
import { useAddressError } from '../address/validation';
import { FileErrorBanners } from '../documents/ErrorBanners';
import { HouseholdSheet } from '../household/HouseholdSheet';
import { useHousehold } from '../household/useHousehold';
import { useSelectedInstitutions } from '../institutions/useSelectedInstitutions';
import { OpenRequestBanner } from '../OpenRequestBanner';
import { StepScreen, useStepScroll } from '../StepScreen';
import { DocumentsCard } from './DocumentsCard';
import { InstitutionsCard } from './InstitutionsCard';
import { ChangeLink, ReviewCard } from './ReviewCard';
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
  const hasDocuments = useAppSelector(
    state => state.draft.documents.length > 0,
  );
  const isCorrection = useAppSelector(selectIsCorrection);
  const isExtension = useAppSelector(selectIsExtension);
  const linkedRequest = useAppSelector(selectLinkedRequest);
  const move = { currentAddress, newAddress, effectiveDate, endDate };
  const changes = useMoveChanges(
    isCorrection ? linkedRequest : undefined,
    move,
  );

  const addressError = useAddressError();
  const { validationError } = useSelectedInstitutions();
  const institutionError = isCorrection ? undefined : validationError;
  const correctionError =
    changes?.length === 0 ? t('correction.unchanged') : undefined;
  const documentError = hasDocuments
    ? undefined
    : t('validation.documentRequired');
  const { memberNames, validationError: householdError } = useHousehold();
  const declarationError =
    memberNames.length > 0 && !isDeclared
      ? t('validation.declarationRequired')
      : undefined;
  const [isDeclarationValidated, setIsDeclarationValidated] = useState(false);
  const scroll = useStepScroll();
  const { submitRequest, isSubmitting, serverErrors, failureText } =
    useSubmission(
      Boolean(
        addressError ??
        institutionError ??
        correctionError ??
        documentError ??
        householdError,
      ),
    );
  const footerError =
    isDeclarationValidated && declarationError ? declarationError : failureText;
  const submitLabel = t(isCorrection ? 'correction.submit' : 'review.submit');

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
      <OpenRequestBanner />
      <FileErrorBanners />
      {changes && <CorrectionCard changes={changes} error={correctionError} />}
      <ReviewCard error={addressError ?? serverErrors.endDate}>
        <AddressRoute
          move={move}
          actions={
            isExtension
              ? undefined
              : {
                  currentAddress: <ChangeLink step="CurrentAddress" />,
                  newAddress: <ChangeLink step="NewAddress" />,
                }
          }
        />
        {!isExtension && (
          <>
            <AddressWarnings name="currentAddress" />
            <AddressWarnings name="newAddress" />
          </>
        )}
      </ReviewCard>
      {!isCorrection && (
        <InstitutionsCard serverError={serverErrors.institutions} />
      )}
      <DocumentsCard error={documentError} />
      <UserMessageField />
      {memberNames.length > 0 && (
        <DeclarationCard error={householdError ?? serverErrors.household} />
      )}
    </StepScreen>
  );
}

interface CorrectionCardProps {
  changes: MoveChange[];
  error: string | undefined;
}

/** What a correction changes, and which institutions are notified of it. */
function CorrectionCard({ changes, error }: CorrectionCardProps) {
  const { t } = useTranslation('newRequest');
  const corrected = useAppSelector(selectLinkedDetail);
  const names = (corrected ? listMoveNotices(corrected) : []).map(
    notice => notice.institutionName,
  );

  return (
    <ReviewCard error={error}>
      <MoveChanges changes={changes} />
      {changes.length > 0 && names.length > 0 && (
        <>
          <Divider />
          <Caption>
            {t('correction.recipients', { names: joinIsolated(names) })}
          </Caption>
        </>
      )}
    </ReviewCard>
  );
}

/** Repeats the fields' hints, which a user who goes straight from a field to Next never sees. */
function AddressWarnings({ name }: { name: AddressName }) {
  const { t } = useTranslation('newRequest');
  const { addressFormats } = useAddressFormats();
  const address = useAppSelector(state => state.draft[name]);
  const format = findAddressFormat(addressFormats, address.country);

  if (!format) {
    return null;
  }
  return (
    <>
      {isRegionMissing(address, format) && (
        <FieldMessage
          tone="warning"
          message={t(`review.missingRegion.${name}`, {
            label: t(`address.region.${format.regionLabel}`).toLowerCase(),
          })}
        />
      )}
      {isUnusualPostalCode(address.postalCode, format) && (
        <FieldMessage
          tone="warning"
          message={t(
            format.hasPostalCode
              ? 'review.unusualPostalCode'
              : 'review.unexpectedPostalCode',
            { code: address.postalCode, example: format.postalCodeExample },
          )}
        />
      )}
    </>
  );
}

function UserMessageField() {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { getFieldErrorText } = useErrorText();
  const message = useAppSelector(state => state.draft.userMessage);
  const errorCode = findFieldError(userMessageSchema, message);

  return (
    <TextField
      label={t('review.message')}
      optional
      multiline
      value={message}
      error={errorCode && getFieldErrorText(errorCode, MAX_MESSAGE_LENGTH)}
      characterLimit={message === '' ? undefined : MAX_MESSAGE_LENGTH}
      style={styles.input}
      onChangeText={text => dispatch(fieldChanged({ userMessage: text }))}
    />
  );
}

/** Prints the members' full names, so that a mistyped one is seen before it is sent. */
function DeclarationCard({ error }: { error: string | undefined }) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { memberNames, formatNames } = useHousehold();
  const isDeclared = useAppSelector(state => state.draft.isAuthorityDeclared);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ReviewCard error={error}>
      <Checkbox
        label={t('household.declaration', {
          names: formatNames(memberNames.map(normalizeName)),
        })}
        description={t('household.declarationNote')}
        checked={isDeclared}
        onChange={checked => dispatch(authorityDeclarationChanged(checked))}
        style={styles.checkbox}
      />
      {/* A correction has no institutions step on which to edit the names. */}
      {error && (
        <LinkButton
          label={t('household.changeLabel')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.changeLink}
        />
      )}
      {isSheetOpen && <HouseholdSheet onClose={() => setIsSheetOpen(false)} />}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  // Most users leave it empty, so it starts at one line and grows.
  input: { minHeight: sizes.input },
  checkbox: { marginVertical: -spacing.sm },
  changeLink: { alignSelf: 'flex-start' },
});
