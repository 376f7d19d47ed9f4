import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { Provider } from 'react-redux';
import { baseApi } from './api';
import type { SessionController } from './session-controller';

const SessionControllerContext = createContext<SessionController | null>(null);

interface StoreProviderProps extends PropsWithChildren {
  controller: SessionController;
}

/** Renders `children` once the persisted state is loaded, and remounts them for each session. */
export function StoreProvider({ controller, children }: StoreProviderProps) {
  const scope = useSyncExternalStore(controller.subscribe, controller.getScope);

  useEffect(() => {
    if (scope === null) {
      controller.restoreSession();
    }
    // Releases the replaced store's responses and eviction timers.
    return () => {
      scope?.store.dispatch(baseApi.util.resetApiState());
    };
  }, [controller, scope]);

  if (scope === null) {
    return null;
  }
  return (
    <SessionControllerContext value={controller}>
      <Provider key={scope.session?.user.id} store={scope.store}>
        {children}
      </Provider>
    </SessionControllerContext>
  );
}

export function useSessionController(): SessionController {
  const controller = useContext(SessionControllerContext);
  if (controller === null) {
    throw new Error('useSessionController requires a StoreProvider ancestor');
  }
  return controller;
}
