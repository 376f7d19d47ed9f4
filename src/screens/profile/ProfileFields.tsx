import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Card,
  Column,
  FormTextField,
  IconDisc,
  Typography,
} from '../../components';
import { useSignedInUser } from '../../hooks';
import { spacing } from '../../themes';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ profileForm }: { profileForm: ProfileForm }) {
  const { form, saveProfile } = profileForm;
  const { t } = useTranslation('profile');
  const { email } = useSignedInUser();

  return (
    <View style={styles.fields}>
      <FormTextField
        control={form.control}
        name="fullName"
        label={t('details.fullName')}
        hint={t('details.fullNameHint')}
        errorTexts={{ required: t('details.nameRequired') }}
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
        errorTexts={{
          required: t('details.phoneRequired'),
          invalid: t('details.phoneInvalid'),
        }}
        autoComplete="tel"
        inputMode="tel"
        returnKeyType="done"
        onSubmitEditing={saveProfile}
      />
      <Card compact gap="md" style={styles.account}>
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
  account: { flexDirection: 'row', alignItems: 'center' },
});
