import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  LinkButton,
  Logo,
  Screen,
  SubmitButton,
  Typography,
} from '../../components';
import { useLiveUpdates, useSession } from '../../hooks';
import { useGetUserQuery } from '../../redux/api';
import { spacing } from '../../themes';
import { ProfileFields } from '../profile/ProfileFields';
import { useProfileForm } from '../profile/useProfileForm';

/** Saving, here or on another device, updates the session's user, and the navigator then replaces this route. */
export function CompleteProfileScreen() {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const profileForm = useProfileForm();
  useGetUserQuery();
  useLiveUpdates();

  return (
    <Screen
      isLocked={profileForm.isRunning}
      contentStyle={styles.content}
      footer={
        <SubmitButton
          call={profileForm}
          label={t('completeProfile.submit')}
          onPress={profileForm.saveProfile}
        />
      }
    >
      <Logo />
      <Typography variant="title" style={styles.title}>
        {t('completeProfile.title')}
      </Typography>
      <Typography color="secondary">{t('completeProfile.message')}</Typography>
      <ProfileFields profileForm={profileForm} />
      <LinkButton
        label={t('completeProfile.switchAccount')}
        onPress={signOut}
        style={styles.link}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  title: { paddingTop: spacing.md },
  link: { alignSelf: 'center' },
});
