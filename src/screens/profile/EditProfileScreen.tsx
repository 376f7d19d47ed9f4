import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Dialog,
  FieldMessage,
  Screen,
  StackHeader,
  useToast,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { ProfileFields } from './ProfileFields';
import { ProfileSaveButton } from './ProfileSaveButton';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({
  navigation,
}: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const showToast = useToast();
  const profileForm = useProfileForm();
  const { form, isSaved } = profileForm;
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      showToast(t('details.saved'));
      navigation.goBack();
    }
  }, [isSaved, navigation, showToast, t]);

  return (
    <Screen
      header={
        <StackHeader title={t('details.title')} onBack={navigation.goBack} />
      }
      footer={
        <ProfileSaveButton
          label={t('common:actions.save')}
          profileForm={profileForm}
        />
      }
    >
      <ProfileFields profileForm={profileForm} />
      <FieldMessage tone="neutral" message={t('details.nameChangeNote')} />
      {blockedAction && (
        <Dialog
          visible
          icon={Pencil}
          tone="warning"
          title={t('details.discard.title')}
          message={t('details.discard.message')}
          onClose={() => setBlockedAction(undefined)}
        >
          <Button
            variant="danger"
            label={t('details.discard.confirm')}
            onPress={() => {
              setBlockedAction(undefined);
              navigation.dispatch(blockedAction);
            }}
          />
          <Button
            variant="secondary"
            label={t('details.discard.cancel')}
            onPress={() => setBlockedAction(undefined)}
          />
        </Dialog>
      )}
    </Screen>
  );
}
