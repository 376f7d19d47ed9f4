import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Banner,
  Button,
  ILLUSTRATION_ASPECT_RATIO,
  LinkButton,
  Logo,
  MovingIllustration,
  Screen,
  Typography,
  useOpenLink,
} from '../../components';
import { useOperator, useSession } from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../themes';

/** The height that the logo, the text, the buttons and the link need. The illustration gets the rest. */
const RESERVED_HEIGHT = 494;
const MIN_ILLUSTRATION_HEIGHT = 80;
const NARROW_WINDOW_WIDTH = 360;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common', 'profile']);
  const { endReason } = useSession();
  const { privacyUrl } = useOperator();
  const openLink = useOpenLink();
  const { width, height, fontScale } = useWindowDimensions();
  const illustrationWidth = Math.min(
    width - 2 * spacing.gutter,
    Math.max(height - RESERVED_HEIGHT * fontScale, MIN_ILLUSTRATION_HEIGHT) *
      ILLUSTRATION_ASPECT_RATIO,
  );
  // A returning user's main action is to sign in.
  const modes =
    endReason === 'expired'
      ? (['sign-in', 'create-account'] as const)
      : (['create-account', 'sign-in'] as const);

  return (
    <Screen contentStyle={styles.content}>
      <Logo />
      {endReason === 'expired' && (
        <Banner
          tone="warning"
          icon={Clock}
          message={t('welcome.sessionExpired')}
        />
      )}
      {endReason === 'deleted' && (
        <Banner
          tone="success"

          message={t('profile:deletion.done')}
        />
      )}
      <View style={styles.introduction}>
        <View style={styles.illustration}>
          <MovingIllustration width={illustrationWidth} />
        </View>
        <Typography
          variant={
            width / fontScale < NARROW_WINDOW_WIDTH ? 'title' : 'display'
          }
        >
          {t('welcome.title')}
        </Typography>
        <Typography variant="regular" color="secondary">
          {t('welcome.message')}
        </Typography>
      </View>
      {modes.map((mode, index) => (
        <Button
          key={mode}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={t(`modes.${mode}`)}
          onPress={() => navigation.navigate('SignIn', { mode })}
        />
      ))}
      <LinkButton
        label={t('common:privacyPolicy')}
        onPress={() => openLink(privacyUrl)}
        style={styles.privacyLink}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  illustration: { alignItems: 'center', paddingBottom: '5%' },
  privacyLink: { alignSelf: 'center', marginTop: -spacing.sm },
});
