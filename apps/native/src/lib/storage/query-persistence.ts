import {
  type DehydratedState,
  dehydrate,
  hydrate,
  type InfiniteData,
} from "@tanstack/react-query";
import Constants from "expo-constants";
import { queryClient } from "@/lib/api/query-client";
import { createUserStore } from "./user-stores";

type PersistedQuery = DehydratedState["queries"][number];

// Base64 adds a third, and Android cannot read an AsyncStorage value over 2 MB.
const MAX_CACHE_SIZE_BYTES = 900_000;
const SAVE_DELAY_MS = 500;

const useQueryCacheStore = createUserStore<{
  appVersion?: string;
  queries: PersistedQuery[];
}>({
  name: "query-cache",
  initialState: { queries: [] },
});

let unsubscribe: (() => void) | undefined;
let saveTimer: ReturnType<typeof setTimeout> | undefined;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** A route with a path parameter, such as one chat's messages, has a query per record and yields to the lists. */
function isRecordQuery(query: PersistedQuery): boolean {
  return String(query.queryKey[1]).includes("{");
}

function compareByPriority(
  first: PersistedQuery,
  second: PersistedQuery
): number {
  return (
    Number(isRecordQuery(first)) - Number(isRecordQuery(second)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function saveQueryCache(): void {
  saveTimer = undefined;
  const candidates = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) =>
      Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
    serializeData: keepFirstPage,
  }).queries;

  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_SIZE_BYTES;
  for (const query of candidates.sort(compareByPriority)) {
    const sizeBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (sizeBytes <= remainingBytes) {
      remainingBytes -= sizeBytes;
      // A restored query shows its data at once and is always refetched.
      queries.push({
        ...query,
        state: {
          ...query.state,
          status: "success",
          error: null,
          isInvalidated: true,
        },
      });
    }
  }
  useQueryCacheStore.setState({
    appVersion: Constants.expoConfig?.version,
    queries,
  });
}

/** Loads the saved queries into the query client, and saves its changes from then on. */
export function restoreQueryCache(): void {
  const { appVersion, queries } = useQueryCacheStore.getState();
  // Responses that another release saved may lack fields that this one reads.
  if (appVersion === Constants.expoConfig?.version) {
    hydrate(queryClient, { queries });
  }
  stopQueryPersistence();
  unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (
      query.meta?.isPersisted &&
      ["observerAdded", "updated", "removed"].includes(type)
    ) {
      saveTimer ??= setTimeout(saveQueryCache, SAVE_DELAY_MS);
    }
  });
}

export function stopQueryPersistence(): void {
  unsubscribe?.();
  clearTimeout(saveTimer);
  saveTimer = undefined;
}
