import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getNewCaseValues } from "@sutura/domain/cases";
import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { mockApi, mockUnreachableApi } from "@test/mock-api";
import { createMockServices } from "@test/mock-services";
import { buildPage, buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import {
  act,
  cleanup,
  fireEvent,
  renderHook,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { queryClient } from "@/lib/api/query-client";
import { startSession } from "@/lib/auth/auth-session";
import { useAuthStore } from "@/lib/auth/auth-store";
import { stopQueryPersistence } from "@/lib/storage/query-persistence";
import { NewCaseScreen } from "./case-editor-screens";
import { enqueueCase, getQueuedCases } from "./case-outbox";
import { useCaseListQuery } from "./use-case-list-query";

const USER = buildUser();
const VALUES = { ...getNewCaseValues("2027-01-08"), notes: "a".repeat(4000) };
const CASES = Array.from({ length: 900 }, () => ({
  ...VALUES,
  id: randomUUID(),
}));
const BYTES_PER_MB = 1024 * 1024;

const { secureStorage } = createMockServices();

async function startApp() {
  mockApi({ "GET /me": USER });
  await startSession(secureStorage, { accessToken: "a", refreshToken: "r" });
}

/** Discards what is in memory, without the cleanup of a closing screen or a sign-out. */
async function restartApp() {
  stopQueryPersistence();
  act(() => useAuthStore.setState({ session: null }));
  cleanup();
  queryClient.clear();
  await startApp();
}

function queueCase() {
  return enqueueCase({
    id: randomUUID(),
    baseVersion: null,
    keptMedia: [],
    attachments: [],
    values: VALUES,
  });
}

async function getLargestStoredSizeMb() {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Math.max(0, ...items.map(([, value]) => value.length)) / BYTES_PER_MB;
}

function renderCaseList() {
  return renderHook(() => ({ ...useCaseListQuery("") }), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  }).result;
}

async function loadAllCases() {
  mockApi({
    "GET /cases": (_body, { searchParams }) => {
      const start = Number(searchParams.get("cursor"));
      const end = start + Number(searchParams.get("limit"));
      return buildPage(
        CASES.slice(start, end),
        end < CASES.length ? String(end) : null
      );
    },
  });
  const list = renderCaseList();
  for (let pageCount = 1; ; pageCount++) {
    await waitFor(
      () => expect(list.current.data?.pages.length).toBe(pageCount),
      { interval: 1 }
    );
    if (!list.current.hasNextPage) {
      break;
    }
    list.current.fetchNextPage();
  }
  AsyncStorage.setItem.mockClear();
  await waitFor(() => expect(AsyncStorage.setItem).toHaveBeenCalled());
}

beforeEach(startApp);

describe("with 900 cases of 4,000 characters", () => {
  it("restores only the first page for reading offline", async () => {
    await loadAllCases();

    await restartApp();
    mockUnreachableApi();
    onlineManager.setOnline(false);

    const { pages } = renderCaseList().current.data;
    expect(pages.map(({ items }) => items.length)).toEqual([40]);
  });

  it("keeps the outbox", async () => {
    queueCase();
    await loadAllCases();

    await restartApp();

    expect(getQueuedCases()).toHaveLength(1);
  });

  it("stores no value near Android's 2 MB, even with a full outbox", async () => {
    let hasCapacity = true;
    while (hasCapacity) {
      hasCapacity = queueCase();
    }

    await loadAllCases();

    expect(await getLargestStoredSizeMb()).toBeLessThan(1.25);
  });
});

describe("the case editor", () => {
  it("restores its draft after the system kills the app", async () => {
    renderScreen(NewCaseScreen);
    fireEvent.changeText(screen.getByLabelText("Notes"), "Lanz incision.");

    await restartApp();
    renderScreen(NewCaseScreen);

    expect(await screen.findByDisplayValue("Lanz incision.")).toBeVisible();
  });
});
