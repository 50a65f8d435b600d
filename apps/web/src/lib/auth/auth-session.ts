import { hasErrorCode } from "@sutura/api/api-error";
import type { AuthSession } from "@sutura/api/authorizer";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { create } from "zustand";
import { publicClient } from "@/lib/api/public-client";
import { queryClient } from "@/lib/api/query-client";

export const IDLE_TIMEOUT_MINUTES = 15;

type SignOutReason = "requested" | "idle" | "expired" | "suspended";

interface AuthState {
  session: AuthSession | null;
  signOutReason: SignOutReason | null;
}

// Scripts cannot delete the refresh cookie. This key keeps a sign-out in force
// when the logout request fails, and its storage event reaches the other tabs.
const SIGN_OUT_STORAGE_KEY = "sign_out_reason";

/** The access token lives only in memory. */
export const useAuthStore = create<AuthState>(() => ({
  session: null,
  signOutReason: null,
}));

function startSession(accessToken: string): void {
  useAuthStore.setState({
    session: { id: crypto.randomUUID(), accessToken },
    signOutReason: null,
  });
}

export function endSession(signOutReason: SignOutReason): void {
  useAuthStore.setState({ session: null, signOutReason });
  queryClient.clear();
}

/** Tabs share one rotating cookie, and the server revokes a sign-in whose tokens arrive out of order. */
async function fetchAccessToken(): Promise<string> {
  const { accessToken } = await navigator.locks.request("token_refresh", () =>
    readData(publicClient.POST("/auth/browser/refresh"))
  );
  return accessToken;
}

export async function refreshSession(): Promise<void> {
  const { session } = useAuthStore.getState();
  const accessToken = await fetchAccessToken();
  if (session && useAuthStore.getState().session === session) {
    useAuthStore.setState({ session: { ...session, accessToken } });
  }
}

/** Resumes the cookie's sign-in if necessary, and returns whether the user is signed in. */
export async function restoreSession(): Promise<boolean> {
  if (useAuthStore.getState().session) {
    return true;
  }
  if (localStorage.getItem(SIGN_OUT_STORAGE_KEY)) {
    return false;
  }
  try {
    startSession(await fetchAccessToken());
    return true;
  } catch (error) {
    if (hasErrorCode(error, "invalid_token", "account_suspended")) {
      return false;
    }
    throw error;
  }
}

export async function signIn(body: Schemas["LoginRequest"]): Promise<void> {
  const { accessToken } = await readData(
    publicClient.POST("/auth/browser/login", { body })
  );
  // Setting the key first ends any other tab's session, which may be another user's.
  localStorage.setItem(SIGN_OUT_STORAGE_KEY, "requested");
  localStorage.removeItem(SIGN_OUT_STORAGE_KEY);
  startSession(accessToken);
}

export async function signOut(reason: "requested" | "idle"): Promise<void> {
  localStorage.setItem(SIGN_OUT_STORAGE_KEY, reason);
  endSession(reason);
  await Promise.allSettled([
    publicClient.POST("/auth/browser/logout", { keepalive: true }),
  ]);
}

/** Ends this tab's session when another tab signs out. Returns the function that unsubscribes. */
export function subscribeToSignOuts(): () => void {
  function handleStorageEvent({ key, newValue }: StorageEvent) {
    if (key === SIGN_OUT_STORAGE_KEY && newValue) {
      endSession(newValue === "idle" ? "idle" : "requested");
    }
  }
  window.addEventListener("storage", handleStorageEvent);
  return () => window.removeEventListener("storage", handleStorageEvent);
}
