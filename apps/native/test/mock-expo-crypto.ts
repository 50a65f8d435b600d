// expo-crypto's API on Node's Web Crypto, so that tests store real ciphertext.
import { Buffer } from "node:buffer";
import { webcrypto } from "node:crypto";

const IV_SIZE_BYTES = 12;

async function createKey(bytes: Uint8Array) {
  const cryptoKey = await webcrypto.subtle.importKey(
    "raw",
    bytes,
    "AES-GCM",
    false,
    ["encrypt", "decrypt"]
  );
  return {
    cryptoKey,
    encoded: (encoding) =>
      Promise.resolve(Buffer.from(bytes).toString(encoding)),
  };
}

export const randomUUID = () => webcrypto.randomUUID();

export const AESEncryptionKey = {
  generate: () => createKey(webcrypto.getRandomValues(new Uint8Array(32))),
  import: (text, encoding) => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = { fromCombined: (bytes) => bytes };

export async function aesEncryptAsync(plaintext, { cryptoKey }) {
  const iv = webcrypto.getRandomValues(new Uint8Array(IV_SIZE_BYTES));
  const ciphertext = Buffer.from(
    await webcrypto.subtle.encrypt(
      { name: "AES-GCM", iv },
      cryptoKey,
      plaintext
    )
  );
  return {
    combined: (encoding) =>
      Promise.resolve(Buffer.concat([iv, ciphertext]).toString(encoding)),
  };
}

export async function aesDecryptAsync(bytes, { cryptoKey }) {
  const algorithm = { name: "AES-GCM", iv: bytes.slice(0, IV_SIZE_BYTES) };
  return new Uint8Array(
    await webcrypto.subtle.decrypt(
      algorithm,
      cryptoKey,
      bytes.slice(IV_SIZE_BYTES)
    )
  );
}
