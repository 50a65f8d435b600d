export interface Biometrics {
  /** Resolves with true when the system has confirmed the phone's owner. */
  authenticateOwner(reason: string): Promise<boolean>;
  /** Whether the phone has a fingerprint, a face or a passcode set up. */
  isAvailable(): Promise<boolean>;
}
