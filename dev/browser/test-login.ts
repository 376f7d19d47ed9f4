import type { Services } from '../../src/services/services';
import { saveSession } from '../../src/services/session/session-storage';
import { pendingLoginStorageKey } from '../protocol';

/** Stores the session of a test login where the app looks for it at start-up. */
export async function applyPendingLogin({ secureStorage }: Services) {
  const sessionJson = localStorage.getItem(pendingLoginStorageKey);
  if (sessionJson !== null) {
    localStorage.removeItem(pendingLoginStorageKey);
    await saveSession(secureStorage, JSON.parse(sessionJson));
  }
}
