import { createFileRoute } from "@tanstack/react-router";
import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/_shell/sessions")({
  component: () => <PageHeader overline="Live" title="Sessions" />,
});
