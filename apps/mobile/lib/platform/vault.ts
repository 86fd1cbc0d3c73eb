import * as SecureStore from 'expo-secure-store';

// Tokens stay on this phone: they are left out of backups and of the move to a new one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Where secrets are kept: the Keychain on iOS, the Keystore on Android. */
export const vault = {
  read: (key: string) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key: string) => SecureStore.deleteItemAsync(key, OPTIONS),
};
