import { createFileRoute } from "@tanstack/react-router";
import { LegalHoldsPage } from "@/features/legal-holds/legal-holds-page";
import { pageSearchSchema } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/staff/legal-holds")({
  validateSearch: pageSearchSchema,
  component: LegalHoldsPage,
});
