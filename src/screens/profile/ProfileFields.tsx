import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Caption,
  Card,
  Column,
  FormTextField,
  IconDisc,
  Typography,
} from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import { useSignedInUser } from '../../hooks/useSession';
import { spacing } from '../../themes';
import type { FieldErrorCode } from '../../types/api';
import type { ProfileForm } from './useProfileForm';

interface ProfileSaveButtonProps {
  label: string;
  profileForm: ProfileForm;
}

/** A failure shows beside the button, where neither the keyboard nor scrolling can hide it. */
export function ProfileSaveButton({
  label,
  profileForm,
}: ProfileSaveButtonProps) {
  const { saveErrorText, isSaving, saveProfile } = profileForm;

  return (
    <>
      {saveErrorText ? (
        <Banner tone="danger" icon={CircleAlert} message={saveErrorText} />
      ) : null}
      <Button label={label} loading={isSaving} onPress={saveProfile} />
    </>
  );
}

export function ProfileFields({ profileForm }: { profileForm: ProfileForm }) {
  const { form, saveProfile } = profileForm;
  const { t } = useTranslation('profile');
  const { email } = useSignedInUser();
  const { getFieldErrorText } = useErrorText();

  return (
    <View style={styles.fields}>
      <FormTextField
        control={form.control}
        name="fullName"
        label={t('details.fullName')}
        hint={t('details.fullNameHint')}
        translateError={code =>
          code === 'required'
            ? t('details.nameRequired')
            : getFieldErrorText(code as FieldErrorCode)
        }
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('details.phone')}
        hint={t('details.phoneHint')}
        translateError={code =>
          t(
            code === 'required'
              ? 'details.phoneRequired'
              : 'details.phoneInvalid',
          )
        }
        autoComplete="tel"
        inputMode="tel"
        returnKeyType="done"
        onSubmitEditing={saveProfile}
      />
      <Card style={styles.account}>
        <IconDisc icon={Mail} />
        <Column fill>
          <Caption>{t('details.email')}</Caption>
          <Typography>{email}</Typography>
        </Column>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.xs },
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
