import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createInstallIdProvider } from './installId';

export function createIdentityService() {
  // Not restored to another device from a backup, and readable by the background task while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return createInstallIdProvider({
    readValue: (key) => SecureStore.getItemAsync(key, options),
    writeValue: (key, value) => SecureStore.setItemAsync(key, value, options),
    generateId: randomUUID,
  });
}
