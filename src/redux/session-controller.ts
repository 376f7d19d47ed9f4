import type { Services } from '../services/services';
import { createEndedSessions } from '../services/session/ended-sessions';
import {
  loadSession,
  removeSession,
  saveSession,
} from '../services/session/session-storage';
import type { Session, SessionExchange } from '../types/api';
import { removeCachedState } from './persistence';
import { openSessionScope, type SessionScope } from './session-scope';
import { sessionInitialized, type SessionEndReason } from './session-slice';

export type SessionController = ReturnType<typeof createSessionController>;

export function createSessionController(services: Services) {
  const { secureStorage, files, notifications } = services;
  const endedSessions = createEndedSessions(services);
  const listeners = new Set<() => void>();
  let scope: SessionScope | null = null;
  /** The user of the session that last expired, until the next sign-in. */
  let expiredUserId: string | null = null;
  let restoration: Promise<void> | undefined;
  let lastTransition: Promise<unknown> = Promise.resolve();

  async function openScope(
    session: Session | null,
    endReason: SessionEndReason | null = null,
  ) {
    scope = await openSessionScope({
      services,
      session,
      endReason,
      onUnauthorized: expireSession,
      // A token or user ID whose call fails stays stored, and is retried on the next connection.
      onOnline: () =>
        Promise.allSettled([
          endedSessions.revokeSignedOutTokens(),
          eraseDeletedAccounts(),
        ]),
    });
    listeners.forEach(listener => listener());
  }

  async function eraseDeletedAccounts() {
    const erasedUserIds = await endedSessions.eraseDeletedAccounts();
    if (expiredUserId !== null && erasedUserIds.includes(expiredUserId)) {
      scope?.store.dispatch(
        sessionInitialized({ user: null, endReason: 'deleted' }),
      );
    }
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
    expiredUserId = reason === 'expired' ? userId : null;
    // One failed step must not prevent the others, or the return to Welcome.
    await Promise.allSettled([
      removeSession(secureStorage),
      notifications.clearNotifications(),
      reason === 'signedOut' &&
        endedSessions.signedOutTokens.addValue(session.token),
      ...(reason === 'expired'
        ? [
            endedSessions.expiredUserIds.addValue(userId),
            removeCachedState(storages.user),
            files.removeAllDownloads(userId),
          ]
        : [endedSessions.eraseUserData(userId)]),
    ]);
    await openScope(null, reason);
  }

  async function isAccountDeleted({ session }: SessionScope) {
    return session !== null && endedSessions.isAccountDeleted(session.user.id);
  }

  /** Ends a session that the server no longer accepts, and keeps the user's draft unless the account is deleted. */
  function expireSession(): Promise<void> {
    return enqueueTransition(async current =>
      endSession(
        current,
        (await isAccountDeleted(current)) ? 'deleted' : 'expired',
      ),
    );
  }

  return {
    /** Null until `restoreSession` resolves. */
    getScope: () => scope,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Opens the stored session on the first call. Later calls share that result. */
    restoreSession() {
      restoration ??= loadSession(secureStorage)
        // With an unreadable keychain, the user can still sign in again.
        .catch(() => null)
        .then(session => openScope(session));
      return restoration;
    },

    /** Exchanges the hosted page's code for a session. Rejects with an `ApiError`. */
    completeSignIn: (exchange: SessionExchange) =>
      enqueueTransition(async ({ client, close }) => {
        const { data: session, error } = await client.sendRequest<Session>({
          method: 'POST',
          url: '/sessions',
          data: { ...exchange, deviceType: services.deviceType },
        });
        if (error) {
          throw error;
        }
        await saveSession(secureStorage, session);
        expiredUserId = null;
        // A leftover ID costs only a repeated check, so it must not fail the sign-in.
        await endedSessions.expiredUserIds
          .removeValue(session.user.id)
          .catch(() => {});
        await close();
        await openScope(session);
      }),
    /** Removes the user's draft, cache and files. Offline, the token is revoked on reconnecting. */
    signOut: () =>
      enqueueTransition(current => endSession(current, 'signedOut')),

    /** Rejects with an `ApiError` unless the account is known to be deleted. */
    deleteAccount: () =>
      enqueueTransition(async current => {
        const { error } = await current.client.sendRequest({
          method: 'DELETE',
          url: '/me',
        });
        // After any error but a 409, this call or another device may have deleted the account.
        if (
          error &&
          (error.status === 409 || !(await isAccountDeleted(current)))
        ) {
          throw error;
        }
        await endSession(current, 'deleted');
      }),
    expireSession,
  };
}
