import { createFileRoute } from "@tanstack/react-router";
import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/_shell/_provider/import")({
  component: () => <PageHeader overline="Your logbook" title="Import" />,
});
