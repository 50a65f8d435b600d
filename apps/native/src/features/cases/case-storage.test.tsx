import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getNewCaseValues } from "@sutura/domain/cases";
import { mockApi } from "@test/mock-api";
import { createMockServices } from "@test/mock-services";
import { buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import {
  act,
  cleanup,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { queryClient } from "@/lib/api/query-client";
import { startSession } from "@/lib/auth/auth-session";
import { useAuthStore } from "@/lib/auth/auth-store";
import { stopQueryPersistence } from "@/lib/storage/query-persistence";
import { countAllUnsentItems } from "@/lib/storage/user-stores";
import { NewCaseScreen } from "./case-editor-screens";
import { enqueueCase } from "./case-outbox";

const USER = buildUser();
const VALUES = { ...getNewCaseValues("2027-01-08"), notes: "a".repeat(4000) };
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

function renderEditorWithNotes() {
  const result = renderScreen(NewCaseScreen);
  fireEvent.changeText(
    screen.getByLabelText("Notes (optional)"),
    "Lanz incision."
  );
  return result;
}

async function getLargestStoredSizeMb() {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Math.max(0, ...items.map(([, value]) => value.length)) / BYTES_PER_MB;
}

beforeEach(startApp);

describe("a full case outbox", () => {
  it("stays well below Android's limit of 2 MB for one value", async () => {
    let hasCapacity = true;
    while (hasCapacity) {
      hasCapacity = queueCase();
    }

    await restartApp();

    expect(await getLargestStoredSizeMb()).toBeCloseTo(1.15, 1);
  });
});

describe("the case editor", () => {
  it("keeps its draft when a crash unmounts the navigator", async () => {
    renderEditorWithNotes();

    screen.unmount();
    renderScreen(NewCaseScreen);

    expect(await screen.findByDisplayValue("Lanz incision.")).toBeVisible();
  });

  it("deletes its draft when the user discards it", async () => {
    const { navigationRef } = renderEditorWithNotes();

    act(() => navigationRef.goBack());
    await userEvent.press(
      await screen.findByRole("button", { name: "Discard" })
    );

    await waitFor(() => expect(countAllUnsentItems()).toBe(0));
  });

  it("restores its draft after the system kills the app", async () => {
    renderEditorWithNotes();

    await restartApp();
    renderScreen(NewCaseScreen);

    expect(await screen.findByDisplayValue("Lanz incision.")).toBeVisible();
  });
});
