import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import type { SecureStorage } from './types';

const SERVICE_PREFIX = 'com.readdress.app.';
const KEYCHAIN_CLEARED_KEY = 'isKeychainCleared';

/** iOS keeps keychain items after an uninstall, but not this marker. */
async function clearKeychainOnFirstLaunch(): Promise<void> {
  const installation = createMMKV({ id: 'installation' });
  if (installation.getBoolean(KEYCHAIN_CLEARED_KEY)) {
    return;
  }
  for (const service of await getAllGenericPasswordServices()) {
    await resetGenericPassword({ service });
  }
  installation.set(KEYCHAIN_CLEARED_KEY, true);
}

/**
 * After Android's Keystore loses a key, the library generates another, and every read of the item rejects.
 * Only the message tells that apart from a temporary failure, since both have the code `E_INTERNAL_ERROR`.
 */
function isLostKeyError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.message.includes('Authentication tag verification failed')
  );
}

export function createNativeSecureStorage(): SecureStorage {
  let initialization: Promise<void> | null = null;

  /** Resolves once an earlier installation's items are gone. A failed cleanup runs again. */
  async function resolveService(key: string): Promise<string> {
    initialization ??= clearKeychainOnFirstLaunch().catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    await initialization;
    return SERVICE_PREFIX + key;
  }

  return {
    async getItem(key) {
      const service = await resolveService(key);
      try {
        const credentials = await getGenericPassword({ service });
        return credentials ? credentials.password : null;
      } catch (error) {
        if (!isLostKeyError(error)) {
          throw error;
        }
        await resetGenericPassword({ service });
        return null;
      }
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: await resolveService(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store key "${key}"`);
      }
    },

    async removeItem(key) {
      await resetGenericPassword({ service: await resolveService(key) });
    },
  };
}
