import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

function CrashScreen({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  const { splashScreen } = useServices();

  // A crash in the first render would otherwise stay behind the splash screen.
  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: onReset }}
      />
    </Screen>
  );
}

/** Replaces a subtree that threw while rendering. Resetting mounts the subtree afresh. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (this.state.hasError) {
      return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
