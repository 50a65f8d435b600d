import { createFileRoute } from "@tanstack/react-router";
import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/_shell/staff/audit-log")({
  component: () => <PageHeader overline="Staff console" title="Audit log" />,
});
