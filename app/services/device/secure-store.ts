import * as Keychain from 'expo-secure-store';

export interface SecureStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Readable by a background sync while the phone is locked, and never copied to another phone. */
const OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  read: (key) => Keychain.getItemAsync(key, OPTIONS),
  write: (key, value) => Keychain.setItemAsync(key, value, OPTIONS),
  remove: (key) => Keychain.deleteItemAsync(key, OPTIONS),
};
