import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ListableStore } from './key-value-store';
import { rememberingKeys } from './remembering-keys';

// One key a call: in a batch, one unreadable value fails all the others.
export const appStorage: ListableStore = rememberingKeys({
  keys: () => AsyncStorage.getAllKeys(),
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
});
