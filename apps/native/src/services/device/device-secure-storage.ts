import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { SecureStorage } from "../secure-storage";

// The default accessibility throws while an iPhone is locked, which a token refresh during a call would hit.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain outlives the app, so reinstalling would restore the sign-in without its app lock.
 * An item counts only while AsyncStorage, which is deleted with the app, holds its marker.
 */
function getMarkerKey(key: string): string {
  return `secure-item/${key}`;
}

export const deviceSecureStorage: SecureStorage = {
  async getItem(key) {
    const marker = await AsyncStorage.getItem(getMarkerKey(key));
    return marker ? getItemAsync(key, OPTIONS) : null;
  },
  async setItem(key, value) {
    await setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), "true");
  },
  deleteItem: (key) => deleteItemAsync(key, OPTIONS),
};
