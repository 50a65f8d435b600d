import type { Schemas } from "@sutura/api/types";
import { create } from "zustand";

/** Passes the registration to the code screen. Route parameters would put the password in the navigation state. */
export const usePendingRegistration = create<Schemas["RegistrationRequest"]>(
  () => ({ email: "", password: "", acceptsTerms: true })
);

export function clearPendingRegistration(): void {
  usePendingRegistration.setState(usePendingRegistration.getInitialState());
}
