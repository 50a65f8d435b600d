import { buildAuthHeaders } from "@sutura/api/authorizer";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { Image } from "expo-image";
import { publicClient } from "@/lib/api/public-client";
import { queryClient } from "@/lib/api/query-client";
import {
  ENCRYPTION_KEY_NAME,
  openEncryptedStorage,
} from "@/lib/storage/encrypted-storage";
import {
  restoreQueryCache,
  stopQueryPersistence,
} from "@/lib/storage/query-persistence";
import { closeUserStores, openUserStores } from "@/lib/storage/user-stores";
import { useThemeStore } from "@/lib/theme/theme-store";
import type { AppServices } from "@/services/app-services";
import type { SecureStorage } from "@/services/secure-storage";
import { type AuthSession, useAuthStore } from "./auth-store";
import { CURRENT_USER_QUERY } from "./current-user";

const SESSION_STORAGE_KEY = "auth_session";

async function loadUserData(
  secureStorage: SecureStorage,
  userId: string
): Promise<void> {
  await openUserStores(await openEncryptedStorage(secureStorage, userId));
  restoreQueryCache();
}

/** Resumes the stored sign-in, if there is one. Rejects, and changes nothing, when secure storage cannot be read. */
export async function restoreSession(
  secureStorage: SecureStorage
): Promise<void> {
  const storedSession = await secureStorage.getItem(SESSION_STORAGE_KEY);
  if (storedSession) {
    const session: AuthSession = JSON.parse(storedSession);
    await loadUserData(secureStorage, session.userId);
    useAuthStore.setState({ session });
  }
}

/** Deletes the sign-in, and the encryption key if it is unreadable. Android throws on each read of a damaged value. */
export async function resetSecureStorage(
  secureStorage: SecureStorage
): Promise<void> {
  // If the keystore itself is failing, this write rejects before anything is lost.
  await secureStorage.setItem(SESSION_STORAGE_KEY, "");
  await secureStorage
    .getItem(ENCRYPTION_KEY_NAME)
    .catch(() => secureStorage.deleteItem(ENCRYPTION_KEY_NAME));
  await secureStorage.deleteItem(SESSION_STORAGE_KEY);
}

/** Mirrors each sign-in, token refresh and sign-out to secure storage. Returns the function that stops it. */
export function persistSessionChanges(
  secureStorage: SecureStorage
): () => void {
  return useAuthStore.subscribe(({ session }) =>
    session
      ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
      : secureStorage.deleteItem(SESSION_STORAGE_KEY)
  );
}

export async function startSession(
  secureStorage: SecureStorage,
  tokens: Schemas["TokenPairResponse"]
): Promise<void> {
  const user = await readData(
    publicClient.GET("/me", { headers: buildAuthHeaders(tokens.accessToken) })
  );
  await loadUserData(secureStorage, user.id);
  queryClient.setQueryData(CURRENT_USER_QUERY.queryKey, user);
  useThemeStore.setState({ preference: user.theme });
  useAuthStore.setState({
    isFreshSignIn: true,
    session: { ...tokens, userId: user.id },
  });
}

/** Removes the user's data from the device. A forced sign-out keeps unsent items for their next sign-in. */
export async function endSession(
  { files }: AppServices,
  { isForced }: { isForced: boolean }
): Promise<void> {
  const { session } = useAuthStore.getState();
  if (!session) {
    return;
  }
  useAuthStore.setState({ session: null, refusal: null });
  stopQueryPersistence();
  queryClient.clear();
  await closeUserStores({ isForced });
  files.deleteTransferCache();
  files.deletePickerCache();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  if (!isForced) {
    files.deleteDirectory(session.userId);
  }
  // Signing out also works offline; the unused refresh token then expires on the server.
  await Promise.allSettled([
    publicClient.POST("/auth/logout", {
      body: { refreshToken: session.refreshToken },
    }),
  ]);
}
