import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../src/AppProviders';
import type { RootStackParamList } from '../src/navigation/types';
import { baseApi } from '../src/redux/api';
import {
  createSessionController,
  type SessionController,
} from '../src/redux/session-controller';
import { saveSession } from '../src/services/session/session-storage';
import type { User } from '../src/types/api';
import { buildUser } from './factories';
import { createFakeServices, type FakeServices } from './fakes';

const testToken = 'test-token';

const phoneMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const openControllers: SessionController[] = [];

// RTK Query evicts an unused entry after 60 s, and that timer would keep the worker alive.
afterEach(async () => {
  for (const controller of openControllers.splice(0)) {
    const { store, close } = controller.getScope()!;
    await close();
    store.dispatch(baseApi.util.resetApiState());
  }
});

interface ProviderOptions {
  services?: FakeServices;
  /** The signed-in user, or `null` for no session. */
  user?: User | null;
  /** Set when the element renders its own `NavigationContainer`. */
  hasNavigationContainer?: boolean;
}

/** Opens a session, and returns its store and the app's real providers as `wrapper`. */
export async function createProviders({
  services = createFakeServices(),
  user = buildUser(),
  hasNavigationContainer = false,
}: ProviderOptions = {}) {
  if (user !== null) {
    await saveSession(services.secureStorage, { token: testToken, user });
  }
  const controller = createSessionController(services);
  await controller.restoreSession();
  openControllers.push(controller);
  const navigation = createNavigationContainerRef<RootStackParamList>();

  function Providers({ children }: PropsWithChildren) {
    return (
      <SafeAreaProvider initialMetrics={phoneMetrics}>
        <AppProviders services={services} controller={controller}>
          {hasNavigationContainer ? (
            children
          ) : (
            <NavigationContainer ref={navigation}>
              {children}
            </NavigationContainer>
          )}
        </AppProviders>
      </SafeAreaProvider>
    );
  }

  const { store } = controller.getScope()!;
  return { wrapper: Providers, services, controller, store, navigation };
}

export async function renderWithProviders(
  element: ReactElement,
  options?: ProviderOptions,
) {
  const providers = await createProviders(options);
  await renderAsync(element, { wrapper: providers.wrapper });
  return providers;
}
