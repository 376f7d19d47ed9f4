import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  DiscardGuard,
  ErrorState,
  FieldMessage,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  useToast,
} from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import type { RootScreenProps } from '../../../navigation/types';
import { noticeApi, useGetInstitutionQuery } from '../../../redux/api';
import { radii, spacing } from '../../../themes';
import type { AdminInstitution } from '../../../types/api';
import { ActivationButton, useReactivation } from './ActivationButton';
import { InstitutionFields } from './InstitutionFields';
import {
  MisdirectedNoticesBanner,
  RevokeNoticesDialog,
} from './RevokeNoticesDialog';
import { useInstitutionForm } from './useInstitutionForm';

/** Adds an institution when `institution` is undefined. */
function InstitutionEditor({
  institution,
  initialName,
}: {
  institution?: AdminInstitution;
  initialName?: string;
}) {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const [getMisdirectedNotices] = noticeApi.useLazyGetMisdirectedNoticesQuery();
  const reactivation = useReactivation(institution);
  const [isOfferingRevocation, setIsOfferingRevocation] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  async function finishSaving(saved: AdminInstitution, hasNewEmail: boolean) {
    showToast(t('form.saved', { name: saved.name }));
    if (!hasNewEmail) {
      setIsFinished(true);
      return;
    }
    // After a failed count the screen stays open, and its banner offers a retry.
    const { data, isError } = await getMisdirectedNotices(saved.id);
    if (!isError && data?.noticeCount) {
      setIsOfferingRevocation(true);
    } else {
      setIsFinished(!isError);
    }
  }

  const institutionForm = useInstitutionForm(
    institution,
    finishSaving,
    initialName,
  );
  const { isDirty, isSaving, isUnconfirmed, errorText, saveInstitution } =
    institutionForm;

  // goBack runs after the render in which `isFinished` disables DiscardGuard, which would otherwise block it.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen
      isLocked={isSaving || reactivation.isRunning}
      header={
        <StackHeader
          title={t(institution ? 'form.editTitle' : 'form.addTitle')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <FieldMessage message={errorText} />
          <Button
            label={t('common:actions.save')}
            loading={isSaving}
            onPress={saveInstitution}
          />
        </>
      }
    >
      {institution?.active === false && (
        <Banner
          icon={CircleOff}
          tone="neutral"
          message={t('activation.banner')}
        />
      )}
      {institution && <MisdirectedNoticesBanner institution={institution} />}
      <InstitutionFields {...institutionForm} />
      {institution && (
        <ActivationButton
          institution={institution}
          reactivation={reactivation}
        />
      )}
      <DiscardGuard
        hasUnsavedText={isDirty && !isFinished}
        isUnconfirmed={isUnconfirmed}
        message={t('form.discard')}
      />
      {institution && (
        <RevokeNoticesDialog
          visible={isOfferingRevocation && !isFinished}
          institution={institution}
          onClose={() => setIsFinished(true)}
        />
      )}
    </Screen>
  );
}

export function InstitutionFormScreen({
  navigation,
  route,
}: RootScreenProps<'InstitutionForm'>) {
  const { t } = useTranslation('admin');
  const { getErrorText } = useErrorText();
  const institutionId = route.params?.institutionId;
  const {
    currentData: institution,
    error,
    refetch,
  } = useGetInstitutionQuery(institutionId ?? skipToken);

  if (institution || !institutionId) {
    return (
      <InstitutionEditor
        key={institutionId}
        institution={institution}
        initialName={route.params?.initialName}
      />
    );
  }
  return (
    <Screen
      header={
        <StackHeader title={t('form.editTitle')} onBack={navigation.goBack} />
      }
    >
      {error ? (
        <ErrorState message={getErrorText(error)} onRetry={refetch} />
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          {[76, 112, 76, 76].map((height, index) => (
            <Skeleton key={index} height={height} radius={radii.input} />
          ))}
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
