import { createFileRoute } from "@tanstack/react-router";
import { CasesPage } from "@/features/cases/cases-page";
import { casesSearchSchema } from "@/features/cases/search-schemas";

export const Route = createFileRoute("/_app/_shell/_provider/cases")({
  validateSearch: casesSearchSchema,
  component: CasesPage,
});
