import { createFileRoute } from "@tanstack/react-router";
import { ImportPage } from "@/features/logbook-import/import-page";
import { pageSearchSchema } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/_provider/import")({
  validateSearch: pageSearchSchema,
  component: ImportPage,
});
