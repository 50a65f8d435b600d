import { useBrowserSession } from "../src/browser/use-browser-session";
import type { LiveSession, LiveSessionOptions } from "../src/types";
import { useFakeSession } from "./use-fake-session";

/** The dev server's FakeMediaServer issues a fake: URL. The URL cannot change while the hook is mounted. */
export function useDevSession(options: LiveSessionOptions): LiveSession {
  const isFake = options.credentials.serverUrl.startsWith("fake:");
  const useSession = isFake ? useFakeSession : useBrowserSession;
  return useSession(options);
}
