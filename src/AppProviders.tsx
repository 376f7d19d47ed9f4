import { useEffect, type PropsWithChildren } from 'react';
import { ToastProvider } from './components';
import { ServicesProvider, useServices } from './hooks/useServices';
import { useSettings } from './hooks/useSettings';
import { LanguageProvider } from './i18n';
import type { SessionController } from './redux/session-controller';
import { StoreProvider } from './redux/StoreProvider';
import type { Services } from './services/services';
import { MotionProvider, ThemeProvider } from './themes';

function SettingsProviders({ children }: PropsWithChildren) {
  const { themePreference, language } = useSettings();
  const { appearance } = useServices();

  useEffect(() => {
    appearance.setColorScheme(themePreference);
  }, [appearance, themePreference]);

  return (
    <ThemeProvider preference={themePreference}>
      <LanguageProvider language={language}>{children}</LanguageProvider>
    </ThemeProvider>
  );
}

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  controller: SessionController;
}

/** The app's own contexts. Requires a SafeAreaProvider ancestor. */
export function AppProviders({
  services,
  controller,
  children,
}: AppProvidersProps) {
  return (
    <ServicesProvider services={services}>
      <MotionProvider>
        <StoreProvider controller={controller}>
          <SettingsProviders>
            <ToastProvider>{children}</ToastProvider>
          </SettingsProviders>
        </StoreProvider>
      </MotionProvider>
    </ServicesProvider>
  );
}
