import AsyncStorage from "@react-native-async-storage/async-storage";
import { toByteArray } from "base64-js";
import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
} from "expo-crypto";
import type { SecureStorage } from "@/services/secure-storage";

export const ENCRYPTION_KEY_NAME = "storage_encryption_key";
const ITEM_KEY_PREFIX = "encrypted/";

// Base64 adds a third, and Android cannot read an AsyncStorage value over 2 MB.
export const MAX_ITEM_SIZE_BYTES = 900_000;

function getUserPrefix(userId: string): string {
  return `${ITEM_KEY_PREFIX}${userId}/`;
}

async function deleteItemsByPrefix(prefix: string): Promise<void> {
  const itemKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    itemKeys.filter((itemKey) => itemKey.startsWith(prefix))
  );
}

/** Deletes everything that is stored for the user, unsent items included. */
export function deleteEncryptedItems(userId: string): Promise<void> {
  return deleteItemsByPrefix(getUserPrefix(userId));
}

/** Loads the device's key. Without one, as after a device restore, earlier items are unreadable and are deleted. */
export async function loadEncryptionKey(
  secureStorage: SecureStorage
): Promise<AESEncryptionKey> {
  const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (storedKey) {
    return AESEncryptionKey.import(storedKey, "hex");
  }
  await deleteItemsByPrefix(ITEM_KEY_PREFIX);
  const encryptionKey = await AESEncryptionKey.generate();
  await secureStorage.setItem(
    ENCRYPTION_KEY_NAME,
    await encryptionKey.encoded("hex")
  );
  return encryptionKey;
}

/** A damaged item counts as missing, since an error would prevent every later start of the app. */
async function decryptItem(
  ciphertext: string,
  encryptionKey: AESEncryptionKey
): Promise<string | null> {
  try {
    // On Android, fromCombined accepts only bytes.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    return new TextDecoder().decode(
      await aesDecryptAsync(sealedData, encryptionKey)
    );
  } catch {
    return null;
  }
}

/** Returns one user's part of AsyncStorage, encrypted with AES-256-GCM. */
export async function openEncryptedStorage(
  secureStorage: SecureStorage,
  userId: string
): Promise<SecureStorage> {
  const encryptionKey = await loadEncryptionKey(secureStorage);
  const getItemKey = (name: string) => getUserPrefix(userId) + name;

  return {
    async getItem(name) {
      const ciphertext = await AsyncStorage.getItem(getItemKey(name));
      return ciphertext === null
        ? null
        : decryptItem(ciphertext, encryptionKey);
    },
    async setItem(name, value) {
      const sealedData = await aesEncryptAsync(
        new TextEncoder().encode(value),
        encryptionKey
      );
      await AsyncStorage.setItem(
        getItemKey(name),
        await sealedData.combined("base64")
      );
    },
    deleteItem: (name) => AsyncStorage.removeItem(getItemKey(name)),
  };
}

export function measureJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
