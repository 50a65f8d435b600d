import { useBrowserSession } from "@sutura/live-session/browser/use-browser-session";
import { createContext } from "react";

/** The hook that connects a call. An entry point can provide another. */
export const SessionHookContext = createContext(useBrowserSession);
