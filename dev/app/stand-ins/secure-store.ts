import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStore } from '@/services/device/secure-store';

/** Plain storage under a prefix, which protects nothing. */
export const secureStoreStandIn: SecureStore = {
  read: (key) => AsyncStorage.getItem(`secure.${key}`),
  write: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
  remove: (key) => AsyncStorage.removeItem(`secure.${key}`),
};
