import { createFileRoute } from "@tanstack/react-router";
import { LiveSessionPage } from "@/features/live-session/live-session-page";

export const Route = createFileRoute("/_app/sessions/$sessionId/live")({
  component: LiveSessionPage,
});
