import { createFileRoute } from "@tanstack/react-router";
import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/_shell/staff/organizations")({
  component: () => (
    <PageHeader overline="Staff console" title="Organizations" />
  ),
});
