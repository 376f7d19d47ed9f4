import { createApiClient } from '../services/api/api-client';
import { isConnectionError } from '../services/api/api-error';
import type { Services } from '../services/services';
import {
  loadSession,
  removeSession,
  saveSession,
} from '../services/session/session-storage';
import type { Session, SessionExchange } from '../types/api';
import { removeCachedState } from './persistence';
import { openSessionScope, type SessionScope } from './session-scope';
import type { SessionEndReason } from './session-slice';

export interface SessionController {
  /** Null until `restoreSession` resolves. */
  getScope(): SessionScope | null;
  subscribe(listener: () => void): () => void;
  /** Opens the stored session on the first call. Later calls share that result. */
  restoreSession(): Promise<void>;
  /** Exchanges the hosted page's code for a session. Rejects with an `ApiError`. */
  completeSignIn(exchange: SessionExchange): Promise<void>;
  /** Also works offline. Removes the user's draft, cache and files. */
  signOut(): Promise<void>;
  /** Rejects with an `ApiError` if the server refuses. */
  deleteAccount(): Promise<void>;
  /** Ends a session that the server no longer accepts, and keeps the user's draft unless a deletion is unconfirmed. */
  expireSession(): Promise<void>;
}

export function createSessionController(services: Services): SessionController {
  const { secureStorage, keyValueStorage, files, notifications } = services;
  const listeners = new Set<() => void>();
  let scope: SessionScope | null = null;
  /** True after a deletion failed without a refusal, so the server may have committed it. */
  let hasUnconfirmedDeletion = false;
  let restoration: Promise<void> | undefined;
  let lastTransition: Promise<unknown> = Promise.resolve();

  async function openScope(
    session: Session | null,
    endReason: SessionEndReason | null = null,
  ) {
    hasUnconfirmedDeletion = false;
    scope = await openSessionScope({
      services,
      session,
      endReason,
      onUnauthorized: expireSession,
    });
    listeners.forEach(listener => listener());
  }

  /**
   * Runs transitions in order, and skips one whose scope has been replaced.
   * A 401 caused by a deletion in progress is therefore not an expiry.
   */
  function enqueueTransition(
    transition: (current: SessionScope) => Promise<void>,
  ) {
    const requestedScope = scope;
    const result = lastTransition.then(() =>
      scope !== null && scope === requestedScope
        ? transition(scope)
        : undefined,
    );
    lastTransition = result.catch(() => undefined);
    return result;
  }

  async function endSession(
    { session, storages, close }: SessionScope,
    reason: SessionEndReason,
  ) {
    if (session === null) {
      return;
    }
    await close();
    const userId = session.user.id;
    // One failed removal must not prevent the others, or the return to Welcome.
    await Promise.allSettled([
      removeSession(secureStorage),
      notifications.clearNotifications(),
      ...(reason === 'expired'
        ? [removeCachedState(storages.user), files.removeAllDownloads(userId)]
        : [
            keyValueStorage.removeUserStore(userId),
            files.removeUserFiles(userId),
          ]),
    ]);
    await openScope(null, reason);
  }

  function expireSession() {
    // An expiry keeps the draft, which no sign-in could reach if the account was deleted.
    return enqueueTransition(current =>
      endSession(current, hasUnconfirmedDeletion ? 'signedOut' : 'expired'),
    );
  }

  return {
    getScope: () => scope,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreSession() {
      restoration ??= loadSession(secureStorage)
        // With an unreadable keychain, the user can still sign in again.
        .catch(() => null)
        .then(session => openScope(session));
      return restoration;
    },

    completeSignIn: exchange =>
      enqueueTransition(async ({ client, close }) => {
        const { data: session, error } = await client.sendRequest<Session>({
          method: 'POST',
          url: '/sessions',
          data: exchange,
        });
        if (error) {
          throw error;
        }
        await saveSession(secureStorage, session);
        await close();
        await openScope(session);
      }),
    signOut: () =>
      enqueueTransition(current => {
        // Not awaited, and on its own client: the token is erased even if the server is unreachable.
        createApiClient({ services, session: current.session }).sendRequest({
          method: 'DELETE',
          url: '/sessions/current',
        });
        return endSession(current, 'signedOut');
      }),
    deleteAccount: () =>
      enqueueTransition(async current => {
        const { error } = await current.client.sendRequest({
          method: 'DELETE',
          url: '/me',
        });
        if (error) {
          hasUnconfirmedDeletion ||=
            isConnectionError(error) || error.code === 'internal';
          throw error;
        }
        await endSession(current, 'deleted');
      }),
    expireSession,
  };
}
