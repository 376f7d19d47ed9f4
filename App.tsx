import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppProviders } from './src/AppProviders';
import { ErrorBoundary } from './src/components';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { SessionController } from './src/redux/session-controller';
import type { Services } from './src/services/services';

interface AppProps {
  services: Services;
  controller: SessionController;
}

export default function App({ services, controller }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders services={services} controller={controller}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
