import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// By default a locked iPhone refuses to read, and a value keeps the setting of its first write.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives an uninstall and ordinary storage does not, so a value with no receipt
// there was left by an earlier install, perhaps another driver's.
const receiptFor = (key) => `secured/${key}`;

/** The keychain or keystore, for values under 2 KB. */
export const secureStore = {
  async get(key) {
    if (await AsyncStorage.getItem(receiptFor(key))) return SecureStore.getItemAsync(key, OPTIONS);
    return null;
  },
  async set(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(receiptFor(key), 'true');
  },
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
