import { hasErrorCode } from "@sutura/api/api-error";
import type { paths } from "@sutura/api/schema.gen";
import {
  type DehydratedState,
  dehydrate,
  focusManager,
  hydrate,
  type InfiniteData,
  type Query,
} from "@tanstack/react-query";
import Constants from "expo-constants";
import { queryClient } from "@/lib/api/query-client";
import { MAX_ITEM_SIZE_BYTES, measureJsonBytes } from "./encrypted-storage";
import { createUserStore } from "./user-stores";

type PersistedQuery = DehydratedState["queries"][number];

const SAVE_DELAY_MS = 500;

const useQueryCacheStore = createUserStore<{
  appVersion?: string;
  queries: PersistedQuery[];
}>({
  name: "query-cache",
  initialState: { queries: [] },
});

interface DataTrimmer {
  trimData(data: unknown): unknown;
}

const trimmersByPath = new Map<unknown, DataTrimmer>();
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

/** Sets what is saved of a route whose cached data is not a list of pages. */
export function registerDataTrimmer(
  path: keyof paths,
  trimmer: DataTrimmer
): void {
  trimmersByPath.set(path, trimmer);
}

/** A restored query shows its data at once and is always refetched. */
function prepareQuery(query: PersistedQuery): PersistedQuery {
  const trimData =
    trimmersByPath.get(query.queryKey[1])?.trimData ?? keepFirstPage;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimData(query.state.data),
      status: "success",
      error: null,
      isInvalidated: true,
    },
  };
}

/** A route with a path parameter, such as one chat's messages, has a query per record and a lower priority than the lists. */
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

/** Data to which the server has withdrawn access must not return after a restart. */
function shouldSaveQuery({ meta, state }: Query): boolean {
  return (
    Boolean(meta?.isPersisted) &&
    state.data !== undefined &&
    !hasErrorCode(
      state.error,
      "not_found",
      "forbidden",
      "verification_required"
    )
  );
}

function saveQueryCache(): void {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  const candidates = dehydrate(queryClient, {
    shouldDehydrateQuery: shouldSaveQuery,
  }).queries.map(prepareQuery);

  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_ITEM_SIZE_BYTES;
  for (const query of candidates.sort(compareByPriority)) {
    const sizeBytes = measureJsonBytes(query);
    if (sizeBytes <= remainingBytes) {
      remainingBytes -= sizeBytes;
      queries.push(query);
    }
  }
  useQueryCacheStore.setState({
    appVersion: Constants.expoConfig?.version,
    queries,
  });
}

// Timers stop in the background, where the system may end the process.
focusManager.subscribe((isFocused) => {
  if (!isFocused && saveTimer) {
    saveQueryCache();
  }
});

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
