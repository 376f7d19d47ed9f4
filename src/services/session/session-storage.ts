import type { Session } from '../../types/api';
import type { SecureStorage } from '../storage/types';

const SESSION_KEY = 'session';

export async function loadSession(
  secureStorage: SecureStorage,
): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export function saveSession(secureStorage: SecureStorage, session: Session) {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(secureStorage: SecureStorage) {
  return secureStorage.removeItem(SESSION_KEY);
}
