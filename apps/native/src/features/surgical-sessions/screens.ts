import { SessionDetailScreen } from "./session-detail-screen";
import { EditSessionScreen, NewSessionScreen } from "./session-editor-screens";

export const SURGICAL_SESSION_SCREENS = {
  SessionDetail: {
    screen: SessionDetailScreen,
    linking: "sessions/:sessionId",
  },
};

export const SURGICAL_SESSION_PROVIDER_SCREENS = {
  NewSession: { screen: NewSessionScreen, linking: "sessions/new" },
  EditSession: {
    screen: EditSessionScreen,
    linking: "sessions/:sessionId/edit",
  },
};
