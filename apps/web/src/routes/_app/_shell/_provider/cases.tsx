import { createFileRoute } from "@tanstack/react-router";
import { PageHeader } from "@/components/ui/page-header";
import { pageSearchSchema } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/_provider/cases")({
  validateSearch: pageSearchSchema,
  component: () => <PageHeader overline="Your logbook" title="Cases" />,
});
