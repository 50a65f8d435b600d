import { LiveSessionScreen } from "./live-session-screen";

export const LIVE_SESSION_SCREENS = {
  LiveSession: {
    screen: LiveSessionScreen,
    getId: ({ params }: { params?: { sessionId?: string } }) =>
      params?.sessionId,
    linking: "sessions/:sessionId/live",
    // The back swipe would compete with drawing.
    options: { orientation: "all", gestureEnabled: false } as const,
  },
};
