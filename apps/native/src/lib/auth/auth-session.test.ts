import AsyncStorage from "@react-native-async-storage/async-storage";
import { createErrorResponse, mockApi } from "@test/mock-api";
import { createMockServices } from "@test/mock-services";
import { buildUser } from "@test/records";
import { Image } from "expo-image";
import { apiClient } from "@/lib/api/client";
import { queryClient } from "@/lib/api/query-client";
import { createUserStore } from "@/lib/storage/user-stores";
import {
  endSession,
  persistSessionChanges,
  restoreSession,
  startSession,
} from "./auth-session";
import { useAuthStore } from "./auth-store";

const TOKENS = { accessToken: "access", refreshToken: "refresh" };
const USER = buildUser();

const outboxStore = createUserStore({
  name: "test-outbox",
  initialState: { texts: [] },
  countUnsentItems: ({ texts }) => texts.length,
});

async function signIn(services, user = USER) {
  mockApi({ "GET /me": user });
  await startSession(services.secureStorage, TOKENS);
}

async function signOutWithUnsentItem({ isForced }) {
  const services = createMockServices();
  await signIn(services);
  outboxStore.setState({ texts: ["An unsent message"] });
  await endSession(services, { isForced });
  return services;
}

describe("the auth session", () => {
  it("is restored from secure storage after a restart", async () => {
    const services = createMockServices();
    const stopPersisting = persistSessionChanges(services.secureStorage);
    await signIn(services);
    stopPersisting();
    useAuthStore.setState({ session: null });

    await restoreSession(services.secureStorage);

    expect(useAuthStore.getState().session).toEqual({
      ...TOKENS,
      userId: USER.id,
    });
  });

  it.each([
    { isForced: true, expectedTexts: ["An unsent message"] },
    { isForced: false, expectedTexts: [] },
  ])("restores $expectedTexts after a sign-out with isForced $isForced", async ({
    isForced,
    expectedTexts,
  }) => {
    const services = await signOutWithUnsentItem({ isForced });

    await signIn(services);

    expect(outboxStore.getState().texts).toEqual(expectedTexts);
  });

  it("hides a user's unsent items from the next user", async () => {
    const services = await signOutWithUnsentItem({ isForced: true });

    await signIn(services, buildUser());

    expect(outboxStore.getState().texts).toEqual([]);
  });

  it("stores no plain text in AsyncStorage", async () => {
    await signOutWithUnsentItem({ isForced: true });

    const storedValue = await AsyncStorage.getItem(
      `encrypted/${USER.id}/test-outbox`
    );

    expect(storedValue).not.toContain("unsent");
    expect(Buffer.from(storedValue, "base64").toString()).not.toContain(
      "unsent"
    );
  });

  it("discards stored data when secure storage is empty after a device restore", async () => {
    await signOutWithUnsentItem({ isForced: true });

    await signIn(createMockServices());

    expect(outboxStore.getState().texts).toEqual([]);
  });

  it("keeps unsent items when a read from secure storage throws", async () => {
    const services = await signOutWithUnsentItem({ isForced: true });
    services.secureStorage.getItem.mockRejectedValueOnce(
      new Error("keystore unavailable")
    );
    await expect(signIn(services)).rejects.toThrow("keystore unavailable");

    await signIn(services);

    expect(outboxStore.getState().texts).toEqual(["An unsent message"]);
  });
});

describe.each([true, false])("a sign-out with isForced %s", (isForced) => {
  it("clears the query cache", async () => {
    await signOutWithUnsentItem({ isForced });

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it.each([
    "clearMemoryCache",
    "clearDiskCache",
  ])("calls Image.%s", async (methodName) => {
    const clearCache = jest.spyOn(Image, methodName);

    await signOutWithUnsentItem({ isForced });

    expect(clearCache).toHaveBeenCalled();
  });

  it.each([
    "deleteTransferCache",
    "deletePickerCache",
  ])("calls files.%s", async (methodName) => {
    const { files } = await signOutWithUnsentItem({ isForced });

    expect(files[methodName]).toHaveBeenCalled();
  });

  it("deletes the user's attachments unless it is forced", async () => {
    const { files } = await signOutWithUnsentItem({ isForced });

    expect(files.deleteDirectory.mock.calls).toEqual(
      isForced ? [] : [[USER.id]]
    );
  });
});

describe("after a sign-out", () => {
  it("a restart restores no session", async () => {
    const services = createMockServices();
    const stopPersisting = persistSessionChanges(services.secureStorage);
    await signIn(services);
    await endSession(services, { isForced: false });
    stopPersisting();

    await restoreSession(services.secureStorage);

    expect(useAuthStore.getState().session).toBeNull();
  });

  it("a late token refresh restores no session", async () => {
    const services = createMockServices();
    await signIn(services);
    mockApi({
      "GET /me": () => createErrorResponse(401, "invalid_token"),
      "POST /auth/refresh": () =>
        endSession(services, { isForced: false }).then(() => TOKENS),
    });

    await Promise.allSettled([apiClient.GET("/me")]);

    expect(useAuthStore.getState().session).toBeNull();
  });
});
