import type { ApiError } from "@sutura/api/api-error";
import type { Schemas } from "@sutura/api/types";
import { create } from "zustand";

export type AuthSession = Schemas["TokenPairResponse"] & { userId: string };

interface AuthState {
  /** Set when the server refuses the session for good, until the forced sign-out has run. */
  refusal: ApiError | null;
  session: AuthSession | null;
}

export const useAuthStore = create<AuthState>(() => ({
  session: null,
  refusal: null,
}));
