import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  notifyManager,
  onlineManager,
  timeoutManager,
} from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import { queryClient } from "@/lib/api/query-client";
import { useAuthStore } from "@/lib/auth/auth-store";
import { stopQueryPersistence } from "@/lib/storage/query-persistence";
import { closeUserStores } from "@/lib/storage/user-stores";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("expo-crypto", () => require("./mock-expo-crypto"));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// StartupGate loads the icon font in the app. Without it, each icon would update outside act.
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
}));

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction(act);

// FlashList sets state in an animation frame after its first layout.
const scheduleFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  scheduleFrame((timeMs) => act(() => callback(timeMs)));
// The cache's garbage-collection timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

afterEach(async () => {
  cleanup();
  stopQueryPersistence();
  queryClient.clear();
  onlineManager.setOnline(true);
  useAuthStore.setState(useAuthStore.getInitialState());
  await closeUserStores({ isForced: false });
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
