import type { Session } from '../../types/api';
import type { SecureStorage } from '../storage/types';

const sessionKey = 'session';

export async function loadSession(
  secureStorage: SecureStorage,
): Promise<Session | null> {
  const json = await secureStorage.getItem(sessionKey);
  return json === null ? null : JSON.parse(json);
}

export function saveSession(secureStorage: SecureStorage, session: Session) {
  return secureStorage.setItem(sessionKey, JSON.stringify(session));
}

export function removeSession(secureStorage: SecureStorage) {
  return secureStorage.removeItem(sessionKey);
}
