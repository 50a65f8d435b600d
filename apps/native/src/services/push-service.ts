import type { Schemas } from "@sutura/api/types";
import { z } from "zod";

export const PUSH_DATA_SCHEMA = z.object({
  kind: z.enum(["message", "session_reminder"]),
  targetId: z.guid(),
});

export type PushData = z.infer<typeof PUSH_DATA_SCHEMA>;
export type DeviceToken = Schemas["DeviceTokenRequest"];

/** The app can ask while it is undetermined. Once it is denied, only the system settings change it. */
export type PushPermission = "granted" | "undetermined" | "denied";

/** Each add method returns the function that removes its listener. */
export interface PushService {
  /** Also reports the push whose tap started the app. */
  addTapListener(listener: (data: PushData) => void): () => void;
  addTokenListener(listener: (token: DeviceToken) => void): () => void;
  getPermission(): Promise<PushPermission>;
  /** Rejects when the device cannot receive pushes, as on Android without a Firebase configuration. */
  getToken(): Promise<DeviceToken>;
  requestPermission(): Promise<PushPermission>;
  /** Removes the pushes that are showing and invalidates the token. Rejects on Android while offline. */
  unregisterDevice(): Promise<void>;
}
