import * as SecureStore from 'expo-secure-store'

// Readable on a locked iPhone, which background sync needs, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** Keys hold only letters, digits, `.`, `-` and `_`. */
export const secureVault = {
  /** Null means that nothing is stored. A failed read throws, and must not sign anyone out. */
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, OPTIONS),
}
