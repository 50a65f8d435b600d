import { createFileRoute } from "@tanstack/react-router";
import { overviewSearchSchema } from "@/features/cases/search-schemas";
import { OverviewPage } from "@/features/overview/overview-page";

export const Route = createFileRoute("/_app/_shell/_provider/")({
  validateSearch: overviewSearchSchema,
  component: OverviewPage,
});
