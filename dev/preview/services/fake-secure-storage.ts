import type { SecureStorage } from "@/services/secure-storage";

export const fakeSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(`secure/${key}`)),
  setItem: (key, value) =>
    Promise.resolve(localStorage.setItem(`secure/${key}`, value)),
  deleteItem: (key) =>
    Promise.resolve(localStorage.removeItem(`secure/${key}`)),
};
