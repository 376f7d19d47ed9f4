import type { Services } from '../../src/services/services';
import { createEndedSessions } from '../../src/services/session/ended-sessions';
import { saveSession } from '../../src/services/session/session-storage';
import type { Session } from '../../src/types/api';
import { pendingLoginStorageKey } from '../protocol';

/** Stores the session of a test login where the app looks for it at start-up. */
export async function applyPendingLogin(services: Services) {
  const sessionJson = localStorage.getItem(pendingLoginStorageKey);
  if (sessionJson !== null) {
    localStorage.removeItem(pendingLoginStorageKey);
    const session: Session = JSON.parse(sessionJson);
    await saveSession(services.secureStorage, session);
    // A test login's token never changes, so an earlier sign-out must not revoke it.
    await createEndedSessions(services).signedOutTokens.removeValue(
      session.token,
    );
  }
}
