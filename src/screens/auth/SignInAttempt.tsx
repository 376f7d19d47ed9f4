import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import {
  Column,
  ErrorState,
  Skeleton,
  SkeletonGroup,
  Typography,
  useOpenLink,
} from '../../components';
import { useServices, useSession } from '../../hooks';
import { useLanguage } from '../../i18n';
import { useAppStore } from '../../redux/hooks';
import {
  attemptEnded,
  attemptStarted,
  findResumableAttempt,
  type SignInMode,
} from '../../redux/sign-in-slice';
import type { PageFailure } from '../../services/sign-in/types';
import { radii, sizes, spacing, useTheme } from '../../themes';
import { createAuthorizationAttempt, parseRedirect } from './authorization';

type AttemptStatus =
  'loading' | 'loaded' | PageFailure | 'exchanging' | 'exchangeFailed';

interface SignInAttemptProps {
  mode: SignInMode;
  onRetry: () => void;
}

function PageSkeleton() {
  const { colors } = useTheme();

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={150} height={34} />
        <Skeleton width="70%" height={30} style={styles.skeletonTitle} />
        <Skeleton height={18} />
        <Skeleton
          height={sizes.input}
          radius={radii.input}
          style={styles.skeletonTitle}
        />
        <Skeleton height={sizes.button} radius={radii.full} />
      </SkeletonGroup>
    </View>
  );
}

/**
 * One pass through the hosted page. Its URL is fixed on mount, so the page does
 * not reload while the user is away reading the emailed code. A stored attempt
 * is resumed, and the server then shows its current step.
 */
export function SignInAttempt({ mode, onRetry }: SignInAttemptProps) {
  const { t } = useTranslation('auth');
  const { config, random, SignInWebView } = useServices();
  const { completeSignIn } = useSession();
  const { scheme, colors } = useTheme();
  const locale = useLanguage();
  const openLink = useOpenLink();
  const store = useAppStore();
  const [status, setStatus] = useState<AttemptStatus>('loading');
  const [attempt] = useState(
    () =>
      findResumableAttempt(store.getState().signIn) ??
      createAuthorizationAttempt(random, {
        apiUrl: config.apiUrl,
        mode,
        locale,
        theme: scheme,
      }),
  );

  useEffect(() => {
    store.dispatch(attemptStarted(attempt));
  }, [attempt, store]);

  /** A page event that arrives after the redirect or a failure changes nothing. */
  function setPageStatus(pageStatus: AttemptStatus) {
    setStatus(current =>
      current === 'loading' || current === 'loaded' ? pageStatus : current,
    );
  }

  function handleNavigate(url: string) {
    const redirect = parseRedirect(url, attempt);
    if (redirect.status === 'unrelated') {
      return;
    }
    store.dispatch(attemptEnded());
    if (redirect.status === 'invalid') {
      setStatus('exchangeFailed');
    } else {
      setStatus('exchanging');
      completeSignIn({
        authorizationCode: redirect.authorizationCode,
        codeVerifier: attempt.codeVerifier,
      }).catch(() => setStatus('exchangeFailed'));
    }
  }

  if (
    status === 'loadFailed' ||
    status === 'unavailable' ||
    status === 'exchangeFailed'
  ) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState
          icon={status === 'loadFailed' ? WifiOff : undefined}
          title={t(`signIn.${status}.title`)}
          message={t(`signIn.${status}.message`)}
          onRetry={onRetry}
        />
      </ScrollView>
    );
  }
  if (status === 'exchanging') {
    return (
      <Column fill gap="lg" align="center" justify="center">
        <ActivityIndicator aria-hidden size="large" color={colors.link} />
        <Typography role="status" color="secondary">
          {t('signIn.signingIn')}
        </Typography>
      </Column>
    );
  }
  return (
    <>
      <SignInWebView
        url={attempt.url}
        accessibilityLabel={t('signIn.pageLabel')}
        onNavigate={handleNavigate}
        onOpenLink={openLink}
        onLoad={() => setPageStatus('loaded')}
        onError={setPageStatus}
        style={[styles.page, { backgroundColor: colors.background }]}
      />
      {status === 'loading' && <PageSkeleton />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  error: { flexGrow: 1 },
  skeleton: { gap: spacing.md, padding: spacing.gutter },
  skeletonTitle: { marginTop: spacing.lg },
});
