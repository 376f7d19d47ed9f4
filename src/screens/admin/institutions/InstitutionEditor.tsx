import { useNavigation } from '@react-navigation/native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  DiscardGuard,
  FieldMessage,
  Screen,
  StackHeader,
  useToast,
} from '../../../components';
import { noticeApi } from '../../../redux/api';
import type { AdminInstitution } from '../../../types/api';
import { ActivationButton, useReactivation } from './ActivationButton';
import { InstitutionFields } from './InstitutionFields';
import { MisdirectedNoticesBanner } from './MisdirectedNoticesBanner';
import { RevokeNoticesDialog } from './RevokeNoticesDialog';
import { useInstitutionForm } from './useInstitutionForm';

/** Adds an institution when `institution` is undefined. */
export function InstitutionEditor({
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

  // An effect, so that the guard has been lifted before the screen is left.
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
          {errorText ? <FieldMessage message={errorText} /> : null}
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
