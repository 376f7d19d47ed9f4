import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FieldMessage,
  LinkButton,
  Typography,
} from '../../../components';
import { AddressRoute } from '../../../components/request';
import { useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { DraftThumbnail } from '../documents/DraftThumbnail';
import { FileRefusalBanners } from '../documents/FileRefusalBanners';
import { UploadStatus } from '../documents/UploadStatus';
import {
  joinNames,
  useSelectedInstitutions,
} from '../institutions/useSelectedInstitutions';
import { OpenRequestBanner } from '../OpenRequestBanner';
import { StepHeading } from '../StepHeading';
import { StepScreen } from '../StepScreen';
import { AddressWarnings } from './AddressWarnings';
import { ChangeLink } from './ChangeLink';
import { NoticePreviewSheet } from './NoticePreviewSheet';
import { ReviewCard } from './ReviewCard';
import { useAddressError } from './useAddressError';
import { UserMessageField } from './UserMessageField';
import { useSubmission } from './useSubmission';

export function ReviewStep() {
  const { t } = useTranslation(['newRequest', 'request']);
  const origin = useAppSelector(state => state.draft.origin);
  const currentAddress = useAppSelector(state => state.draft.currentAddress);
  const newAddress = useAppSelector(state => state.draft.newAddress);
  const effectiveDate = useAppSelector(state => state.draft.effectiveDate);
  const documents = useAppSelector(state => state.draft.documents);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  const addressError = useAddressError();
  const { selected, validationError: institutionError } =
    useSelectedInstitutions();
  const documentError =
    documents.length === 0 ? t('validation.documentRequired') : undefined;
  const { submitRequest, isSubmitting, failureText } = useSubmission(
    Boolean(addressError ?? institutionError ?? documentError),
  );
  const pendingDocument = documents.find(({ uploaded }) => uploaded === null);

  return (
    <StepScreen
      isLocked={isSubmitting}
      footer={
        <>
          {failureText && <FieldMessage message={failureText} />}
          <Button
            label={t(
              origin.kind === 'resubmission'
                ? 'review.resubmit'
                : 'review.submit',
            )}
            loading={isSubmitting}
            onPress={submitRequest}
          />
        </>
      }
    >
      <StepHeading />
      <OpenRequestBanner />
      <FileRefusalBanners />
      <ReviewCard error={addressError}>
        <AddressRoute
          currentAddress={currentAddress}
          newAddress={newAddress}
          effectiveDate={effectiveDate || undefined}
          actions={{
            currentAddress: <ChangeLink step="CurrentAddress" />,
            newAddress: <ChangeLink step="NewAddress" />,
          }}
        />
        <AddressWarnings name="currentAddress" />
        <AddressWarnings name="newAddress" />
      </ReviewCard>
      <ReviewCard
        heading={{
          title: t('request:institutionCount', { count: selected.length }),
          step: 'ChooseInstitutions',
        }}
        error={institutionError}
      >
        {selected.length > 0 && (
          <View>
            <Typography>{joinNames(selected)}</Typography>
            <LinkButton
              icon={Mail}
              label={t('notice.open')}
              onPress={() => setIsNoticeOpen(true)}
              style={styles.noticeLink}
            />
          </View>
        )}
      </ReviewCard>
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
        <Typography variant="caption" color="secondary">
          {t('review.attachmentNote')}
        </Typography>
      </ReviewCard>
      <UserMessageField />
      {isNoticeOpen && (
        <NoticePreviewSheet onClose={() => setIsNoticeOpen(false)} />
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  noticeLink: { alignSelf: 'flex-start', marginBottom: -10 },
  thumbnails: { flexDirection: 'row', gap: spacing.sm },
});
