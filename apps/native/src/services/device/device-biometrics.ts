import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";
import type { Biometrics } from "../biometrics";

export const deviceBiometrics: Biometrics = {
  isAvailable: async () =>
    (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  // The passcode stays available as a fallback, since gloves and masks defeat the sensors.
  authenticateOwner: async (reason) =>
    (await authenticateAsync({ promptMessage: reason })).success,
};
