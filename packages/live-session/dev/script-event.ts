import type { ConnectionStatus, StopReason } from "../src/types";

/** Dispatch a CustomEvent of this type on window, with a ScriptChange as its detail, to direct the fake. */
export const SCRIPT_EVENT_TYPE = "fake-live-session";

export interface ScriptChange {
  remoteParticipantCount?: number;
  status?: ConnectionStatus;
  stopReason?: StopReason;
}

declare global {
  interface WindowEventMap {
    [SCRIPT_EVENT_TYPE]: CustomEvent<ScriptChange>;
  }
}
