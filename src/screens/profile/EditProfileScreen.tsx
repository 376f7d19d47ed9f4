import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  FieldMessage,
  StackScreen,
  SubmitButton,
  useToast,
} from '../../components';
import { useDeferredGoBack } from '../../hooks';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const showToast = useToast();
  const profileForm = useProfileForm();
  const { form, isRunning, isSaved, isUnconfirmed } = profileForm;

  useEffect(() => {
    if (isSaved) {
      showToast(t('details.saved'));
    }
  }, [isSaved, showToast, t]);
  useDeferredGoBack(isSaved);

  return (
    <StackScreen
      title={t('details.title')}
      isLocked={isRunning}
      footer={
        <SubmitButton
          call={profileForm}
          label={t('common:actions.save')}
          onPress={profileForm.saveProfile}
        />
      }
    >
      <ProfileFields profileForm={profileForm} />
      <FieldMessage tone="neutral" message={t('details.nameChangeNote')} />
      <DiscardGuard
        hasUnsavedText={form.formState.isDirty && !isSaved}
        isUnconfirmed={isUnconfirmed}
        message={t('details.discard')}
      />
    </StackScreen>
  );
}
