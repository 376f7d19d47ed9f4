import * as Keychain from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import { createNativeKeyValueStorage } from './native-key-value-storage';
import { createNativeSecureStorage } from './native-secure-storage';

const mockPasswordsByService = new Map<string, string>();
const mockMmkvFiles = new Map<string, Map<string, unknown>>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: jest.fn(async () => [
    ...mockPasswordsByService.keys(),
  ]),
  getGenericPassword: jest.fn(
    async ({ service }: { service: string }) =>
      mockPasswordsByService.has(service) && {
        password: mockPasswordsByService.get(service),
      },
  ),
  setGenericPassword: jest.fn(
    async (
      _username: string,
      password: string,
      { service }: { service: string },
    ) => {
      mockPasswordsByService.set(service, password);
      return { service };
    },
  ),
  resetGenericPassword: async ({ service }: { service: string }) =>
    mockPasswordsByService.delete(service),
}));

jest.mock('react-native-mmkv', () => ({
  deleteMMKV: (id: string) => mockMmkvFiles.delete(id),
  createMMKV: jest.fn(({ id }: { id: string }) => {
    const values = mockMmkvFiles.get(id) ?? new Map<string, unknown>();
    mockMmkvFiles.set(id, values);
    return {
      getString: values.get.bind(values),
      getBoolean: values.get.bind(values),
      set: values.set.bind(values),
      remove: values.delete.bind(values),
      clearAll: values.clear.bind(values),
    };
  }),
}));

/** Each call stands for one launch of the app. */
function createStorage() {
  return createNativeKeyValueStorage(createNativeSecureStorage());
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPasswordsByService.clear();
  mockMmkvFiles.clear();
});

describe('secure storage', () => {
  test('keeps an item across launches', async () => {
    await createNativeSecureStorage().setItem('token', 'secret');
    expect(await createNativeSecureStorage().getItem('token')).toBe('secret');
  });

  test('returns null for a removed item', async () => {
    const storage = createNativeSecureStorage();
    await storage.setItem('token', 'secret');
    await storage.removeItem('token');
    expect(await storage.getItem('token')).toBeNull();
  });

  test('drops the items that survived an uninstall', async () => {
    await createNativeSecureStorage().setItem('token', 'secret');
    mockMmkvFiles.clear();
    expect(await createNativeSecureStorage().getItem('token')).toBeNull();
  });

  test('retries a failed first-launch cleanup', async () => {
    jest
      .mocked(Keychain.getAllGenericPasswordServices)
      .mockRejectedValueOnce(new Error('locked'));
    const storage = createNativeSecureStorage();
    await expect(storage.getItem('token')).rejects.toThrow('locked');
    expect(await storage.getItem('token')).toBeNull();
  });

  test('binds items to this device', async () => {
    await createNativeSecureStorage().setItem('token', 'secret');
    const options = jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2];
    expect(options?.accessible).toMatch(/ThisDeviceOnly$/);
  });

  test('rejects when the keychain resolves to false', async () => {
    jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);
    await expect(
      createNativeSecureStorage().setItem('token', 'secret'),
    ).rejects.toThrow('"token"');
  });
});

describe('key-value storage', () => {
  test('encrypts a store with a 32-byte key from the keychain', async () => {
    await createStorage().openUserStore('ana');
    const [encryptionKey] = mockPasswordsByService.values();
    expect(encryptionKey).toHaveLength(32);
    expect(createMMKV).toHaveBeenLastCalledWith({
      id: 'user-ana',
      encryptionKey,
      encryptionType: 'AES-256',
    });
  });

  test('keeps values across launches', async () => {
    (await createStorage().openDeviceStore()).setItem('language', 'es');
    expect((await createStorage().openDeviceStore()).getItem('language')).toBe(
      'es',
    );
  });

  test("does not show one user's values to another", async () => {
    const storage = createStorage();
    (await storage.openUserStore('ana')).setItem('draft', 'saved');
    expect((await storage.openUserStore('ben')).getItem('draft')).toBeNull();
  });

  test('creates one key for concurrent opens', async () => {
    const storage = createStorage();
    await Promise.all([
      storage.openUserStore('ana'),
      storage.openUserStore('ana'),
    ]);
    expect(Keychain.setGenericPassword).toHaveBeenCalledTimes(1);
  });

  test('starts empty when the key is missing', async () => {
    (await createStorage().openUserStore('ana')).setItem('draft', 'saved');
    mockPasswordsByService.clear();
    expect(
      (await createStorage().openUserStore('ana')).getItem('draft'),
    ).toBeNull();
  });

  test("persists again after Android's Keystore loses the key", async () => {
    await createStorage().openUserStore('ana');
    jest
      .mocked(Keychain.getGenericPassword)
      .mockRejectedValueOnce(
        new Error('Decryption failed: Authentication tag verification failed.'),
      );

    (await createStorage().openUserStore('ana')).setItem('draft', 'new');

    const store = await createStorage().openUserStore('ana');
    expect(store.getItem('draft')).toBe('new');
  });

  test('keeps the values through a temporary failure to read the key', async () => {
    (await createStorage().openUserStore('ana')).setItem('draft', 'saved');
    jest
      .mocked(Keychain.getGenericPassword)
      .mockRejectedValueOnce(new Error('Keystore is busy'));
    await expect(createStorage().openUserStore('ana')).rejects.toThrow('busy');

    const store = await createStorage().openUserStore('ana');
    expect(store.getItem('draft')).toBe('saved');
  });

  test('opens a store after an earlier attempt failed', async () => {
    jest
      .mocked(Keychain.setGenericPassword)
      .mockRejectedValueOnce(new Error('locked'));
    const storage = createStorage();
    await expect(storage.openUserStore('ana')).rejects.toThrow('locked');
    expect((await storage.openUserStore('ana')).getItem('draft')).toBeNull();
  });

  test('erases a removed store and ignores late writes to it', async () => {
    const storage = createStorage();
    const store = await storage.openUserStore('ana');
    store.setItem('draft', 'saved');
    await storage.removeUserStore('ana');
    store.setItem('cache', 'late');
    expect(mockMmkvFiles.get('user-ana')?.size).toBe(0);
  });

  test('accepts writes when a removed store is opened again', async () => {
    const storage = createStorage();
    await storage.removeUserStore('ana');
    const store = await storage.openUserStore('ana');
    store.setItem('draft', 'new');
    expect(store.getItem('draft')).toBe('new');
  });
});
