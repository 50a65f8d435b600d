import AsyncStorage from "@react-native-async-storage/async-storage";
import { ApiError } from "@sutura/api/api-error";
import { focusManager } from "@tanstack/react-query";
import { CONVERSATION_ID, createFakeChatServer } from "@test/fake-chat-server";
import { createMockServices } from "@test/mock-services";
import { buildPage } from "@test/records";
import {
  enqueueMessage,
  isOutboxFull,
  useOutboxStore,
} from "@/features/chat/outbox";
import { THREAD_PAGE_SIZE } from "@/features/chat/thread";
import { addToThread, createThreadSource } from "@/features/chat/thread-cache";
import { queryClient } from "@/lib/api/query-client";
import { openEncryptedStorage } from "./encrypted-storage";
import { restoreQueryCache, stopQueryPersistence } from "./query-persistence";
import { closeUserStores, openUserStores } from "./user-stores";

const BYTES_PER_MB = 1024 * 1024;
const CASES_KEY = ["get", "/cases"];
// Three bytes per character in UTF-8.
const CASE_LOG = { notes: "术".repeat(4000) };
const { secureStorage } = createMockServices();

async function startApp() {
  await openUserStores(await openEncryptedStorage(secureStorage, "user"));
  restoreQueryCache();
}

async function restartApp() {
  focusManager.setFocused(false);
  stopQueryPersistence();
  queryClient.clear();
  focusManager.setFocused(true);
  await startApp();
}

function cacheQuery(queryKey, queryFn) {
  return queryClient.prefetchQuery({
    queryKey,
    queryFn,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

/** Caches 900 cases, both as 45 pages of the list and one by one. */
async function cacheLogbook() {
  const pages = Array.from({ length: 45 }, () =>
    buildPage(new Array(20).fill(CASE_LOG), "next")
  );
  await cacheQuery(CASES_KEY, () => ({
    pages,
    pageParams: pages.map(() => null),
  }));
  for (let caseIndex = 0; caseIndex < 900; caseIndex++) {
    await cacheQuery(["get", "/cases/{case_id}", caseIndex], () => CASE_LOG);
  }
}

function fillOutbox() {
  while (!isOutboxFull()) {
    enqueueMessage({
      conversationId: CONVERSATION_ID,
      text: "🩺".repeat(5000),
      attachment: null,
    });
  }
}

beforeEach(startApp);

describe("the saved cache", () => {
  it("holds only the first page of a list", async () => {
    await cacheLogbook();

    await restartApp();

    expect(queryClient.getQueryData(CASES_KEY).pages).toHaveLength(1);
  });

  it("keeps every AsyncStorage value far below Android's limit of 2 MB", async () => {
    await cacheLogbook();
    fillOutbox();

    await restartApp();

    const entries = await AsyncStorage.multiGet(
      await AsyncStorage.getAllKeys()
    );
    const largestSizeMb =
      Math.max(...entries.map(([, value]) => value.length)) / BYTES_PER_MB;
    expect(largestSizeMb).toBeGreaterThan(1);
    expect(largestSizeMb).toBeLessThan(1.25);
  });

  it("never evicts the outbox", async () => {
    fillOutbox();
    const expectedItems = useOutboxStore.getState().items;
    await cacheLogbook();

    await restartApp();

    expect(useOutboxStore.getState().items).toEqual(expectedItems);
  });

  it("holds only the newest page of a thread", async () => {
    const server = createFakeChatServer(THREAD_PAGE_SIZE);
    for (let index = 0; index < 100; index++) {
      addToThread(server.storeMessage({ text: `Message ${index}` }));
    }

    await restartApp();

    expect(createThreadSource(CONVERSATION_ID).getThread().messages).toEqual(
      server.getPage({}).items
    );
  });

  it("drops a record to which access was withdrawn", async () => {
    await cacheQuery(CASES_KEY, () => CASE_LOG);
    await cacheQuery(CASES_KEY, () =>
      Promise.reject(new ApiError("not_found", ""))
    );

    await restartApp();

    expect(queryClient.getQueryData(CASES_KEY)).toBeUndefined();
  });

  it("omits a query that is not marked isPersisted", async () => {
    const ticketsKey = ["get", "/support-tickets"];
    queryClient.setQueryData(ticketsKey, buildPage([]));
    await cacheQuery(CASES_KEY, () => CASE_LOG);

    await restartApp();

    expect(queryClient.getQueryData(ticketsKey)).toBeUndefined();
  });

  it("is ignored by another version of the app", async () => {
    await cacheQuery(CASES_KEY, () => CASE_LOG);
    await restartApp();
    const storage = await openEncryptedStorage(secureStorage, "user");
    const savedCache = JSON.parse(await storage.getItem("query-cache"));
    await storage.setItem(
      "query-cache",
      JSON.stringify({ ...savedCache, appVersion: "0.0.1" })
    );

    await restartApp();

    expect(queryClient.getQueryData(CASES_KEY)).toBeUndefined();
  });

  it("starts empty when its stored value is damaged", async () => {
    await AsyncStorage.setItem("encrypted/user/query-cache", "A".repeat(64));

    await restartApp();

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it("is deleted at sign-out", async () => {
    await cacheQuery(CASES_KEY, () => CASE_LOG);
    await restartApp();

    await closeUserStores({ isForced: false });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
