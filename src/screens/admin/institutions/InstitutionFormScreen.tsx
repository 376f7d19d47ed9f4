import { skipToken } from '@reduxjs/toolkit/query';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  DiscardGuard,
  QueryPlaceholder,
  SkeletonCards,
  StackScreen,
  SubmitButton,
  useToast,
} from '../../../components';
import { useDeferredGoBack } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { noticeApi, useGetInstitutionQuery } from '../../../redux/api';
import type { AdminInstitution } from '../../../types/api';
import { ActivationButton, useReactivation } from './ActivationButton';
import { InstitutionFields } from './InstitutionFields';
import {
  MisdirectedNoticesBanner,
  RevokeNoticesDialog,
} from './RevokeNoticesDialog';
import { useInstitutionForm } from './useInstitutionForm';

interface InstitutionEditorProps {
  /** Undefined to add an institution. */
  institution?: AdminInstitution;
  initialName?: string;
}

function InstitutionEditor({
  institution,
  initialName,
}: InstitutionEditorProps) {
  const { t } = useTranslation(['admin', 'common']);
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
  const { isDirty, isRunning, isUnconfirmed, saveInstitution } =
    institutionForm;

  useDeferredGoBack(isFinished);

  return (
    <StackScreen
      title={t(institution ? 'form.editTitle' : 'form.addTitle')}
      isLocked={isRunning || reactivation.isRunning}
      footer={
        <SubmitButton
          call={institutionForm}
          label={t('common:actions.save')}
          onPress={saveInstitution}
        />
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
    </StackScreen>
  );
}

export function InstitutionFormScreen({
  route,
}: RootScreenProps<'InstitutionForm'>) {
  const { t } = useTranslation('admin');
  const { institutionId, initialName } = route.params ?? {};
  const query = useGetInstitutionQuery(institutionId ?? skipToken);

  if (institutionId && !query.currentData) {
    return (
      <StackScreen title={t('form.editTitle')}>
        <QueryPlaceholder query={query}>
          <SkeletonCards heights={[76, 112, 76, 76]} />
        </QueryPlaceholder>
      </StackScreen>
    );
  }
  return (
    <InstitutionEditor
      key={institutionId}
      institution={query.currentData}
      initialName={initialName}
    />
  );
}
