import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppProviders } from './src/AppProviders';
import { ErrorBoundary } from './src/components';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createSessionController } from './src/redux/session-controller';
import type { Services } from './src/services/services';

export default function App({ services }: { services: Services }) {
  const [controller] = useState(() => createSessionController(services));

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
