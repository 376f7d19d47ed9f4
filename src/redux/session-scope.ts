import { persistStore, type Persistor } from 'redux-persist';
import { createApiClient, type ApiClient } from '../services/api/api-client';
import type { Services } from '../services/services';
import type { Session } from '../types/api';
import { connectivityChanged } from './network-slice';
import { openStorages, type Storages } from './persistence';
import { sessionInitialized, type SessionEndReason } from './session-slice';
import { createStore, type AppStore } from './store';

/**
 * The store and the API client of one session, or of the time between two.
 * Neither is reused, so no state or late response can reach the next user.
 */
export interface SessionScope {
  session: Session | null;
  store: AppStore;
  client: ApiClient;
  storages: Storages;
  /** Completes pending writes. Afterwards nothing is persisted and every response is dropped. */
  close(): Promise<void>;
}

interface SessionScopeOptions {
  services: Services;
  session: Session | null;
  endReason: SessionEndReason | null;
  onUnauthorized: () => void;
  /** Called when the scope opens online, and on each reconnection. */
  onOnline: () => void;
}

/** Resolves once the persisted state is in the store, without a network call. */
export async function openSessionScope({
  services,
  session,
  endReason,
  onUnauthorized,
  onOnline,
}: SessionScopeOptions): Promise<SessionScope> {
  const client = createApiClient({ services, session, onUnauthorized });
  const storages = openStorages(services.keyValueStorage, session?.user.id);
  const store = createStore(storages, { services, client });
  store.dispatch(
    sessionInitialized({ user: session?.user ?? null, endReason }),
  );
  const unsubscribeFromNetwork = services.network.subscribe(isOnline => {
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline) {
      onOnline();
    }
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const pendingPersistor = persistStore(store, null, () =>
      resolve(pendingPersistor),
    );
  });

  const { user } = store.getState().session;
  if (user?.role === 'admin') {
    // A process that ends during a review leaves the requester's documents in the cache.
    await services.files.removeAllDownloads(user.id).catch(() => {});
  }

  async function close() {
    client.close();
    unsubscribeFromNetwork();
    persistor.pause();
    await persistor.flush();
  }

  return { session, store, client, storages, close };
}
