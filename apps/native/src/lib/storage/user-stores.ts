import { create, type StoreApi, type UseBoundStore } from "zustand";
import { showToast } from "@/components/ui/toast";
import type { SecureStorage } from "@/services/secure-storage";

interface UserStoreOptions<State> {
  /** Marks a store of work that the server does not have yet. */
  countUnsentItems?: (state: State) => number;
  initialState: State;
  name: string;
  /** Defaults to true for a store with countUnsentItems. */
  survivesForcedSignOut?: boolean;
}

interface CloseOptions {
  isForced: boolean;
}

interface UserStoreHandle {
  close(options: CloseOptions): Promise<void>;
  countUnsentItems(): number;
  open(storage: SecureStorage): Promise<void>;
}

const handles: UserStoreHandle[] = [];

/** Saves each change in order, skipping states that a newer one has replaced. Returns the function that stops it. */
function saveChanges<State>(
  store: StoreApi<State>,
  save: (json: string) => Promise<void>
): () => Promise<void> {
  let lastWrite = Promise.resolve();
  let latestState: State;
  const unsubscribe = store.subscribe((state) => {
    latestState = state;
    lastWrite = lastWrite
      .then(() =>
        state === latestState ? save(JSON.stringify(state)) : undefined
      )
      .catch(() =>
        showToast(
          "We couldn’t save to this phone. Free up some storage.",
          "destructive"
        )
      );
  });
  return () => {
    unsubscribe();
    return lastWrite;
  };
}

/**
 * Creates a zustand store that belongs to the signed-in user and is kept, encrypted, across restarts.
 * Call it at module level. The state must survive JSON.
 */
export function createUserStore<State extends object>({
  name,
  initialState,
  countUnsentItems,
  survivesForcedSignOut = countUnsentItems !== undefined,
}: UserStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  let connection: {
    storage: SecureStorage;
    stopSaving: () => Promise<void>;
  } | null = null;

  handles.push({
    countUnsentItems: () => countUnsentItems?.(store.getState()) ?? 0,
    async open(storage) {
      await connection?.stopSaving();
      const savedJson = await storage.getItem(name);
      store.setState(
        { ...initialState, ...JSON.parse(savedJson ?? "{}") },
        true
      );
      connection = {
        storage,
        stopSaving: saveChanges(store, (json) => storage.setItem(name, json)),
      };
    },
    async close({ isForced }) {
      await connection?.stopSaving();
      store.setState(initialState, true);
      if (!(isForced && survivesForcedSignOut)) {
        await connection?.storage.deleteItem(name);
      }
      connection = null;
    },
  });
  return store;
}

export async function openUserStores(storage: SecureStorage): Promise<void> {
  await Promise.all(handles.map((handle) => handle.open(storage)));
}

export async function closeUserStores(options: CloseOptions): Promise<void> {
  await Promise.all(handles.map((handle) => handle.close(options)));
}

export function countAllUnsentItems(): number {
  return handles.reduce(
    (total, handle) => total + handle.countUnsentItems(),
    0
  );
}
