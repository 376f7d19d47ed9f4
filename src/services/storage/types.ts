/** Secrets in the keychain. They stay on this device and end with this installation. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** Encrypted key-value stores. Opening a store that does not exist creates it empty. */
export interface KeyValueStorage {
  /** Opens the store for settings that outlive a session, such as the language. */
  openDeviceStore(): Promise<KeyValueStore>;
  openUserStore(userId: string): Promise<KeyValueStore>;
  /** Erases the user's store. A handle opened earlier then reads `null` and ignores writes. */
  removeUserStore(userId: string): Promise<void>;
}
