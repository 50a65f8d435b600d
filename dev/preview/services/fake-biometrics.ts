import type { Biometrics } from "@/services/biometrics";

export const fakeBiometrics: Biometrics = {
  isAvailable: () => Promise.resolve(true),
  // biome-ignore lint/suspicious/noAlert: the browser's dialog stands in for the system's prompt.
  authenticateOwner: (reason) => Promise.resolve(window.confirm(reason)),
};
