import type { ApiError } from "@sutura/api/api-error";
import type { Schemas } from "@sutura/api/types";
import { create } from "zustand";

export type AuthSession = Schemas["TokenPairResponse"] & { userId: string };

interface AuthState {
  /** True from a sign-in until the app lock has mounted, which then starts unlocked. */
  isFreshSignIn: boolean;
  /** Set when the server refuses the session for good, until the forced sign-out has run. */
  refusal: ApiError | null;
  session: AuthSession | null;
}

export const useAuthStore = create<AuthState>(() => ({
  isFreshSignIn: false,
  session: null,
  refusal: null,
}));
