import { createFileRoute } from "@tanstack/react-router";
import { SessionsPage } from "@/features/sessions/sessions-page";
import { pageSearchSchema } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/sessions")({
  validateSearch: pageSearchSchema,
  component: SessionsPage,
});
