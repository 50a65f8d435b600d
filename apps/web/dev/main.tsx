import { useDevSession } from "@sutura/live-session/dev/use-dev-session";
import { SessionHookContext } from "@/features/live-session/session-hook-context";
import { renderApp } from "@/render-app";

renderApp(({ children }) => (
  <SessionHookContext value={useDevSession}>{children}</SessionHookContext>
));
