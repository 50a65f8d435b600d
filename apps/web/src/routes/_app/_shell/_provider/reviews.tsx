import { createFileRoute } from "@tanstack/react-router";
import { z } from "zod";
import { ReviewsPage } from "@/features/case-reviews/reviews-page";
import { buildOptionalParam, pageSearchSchema } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/_provider/reviews")({
  validateSearch: pageSearchSchema.extend({
    list: buildOptionalParam(z.enum(["pending", "decided"])),
    caseId: buildOptionalParam(z.uuid()),
  }),
  component: ReviewsPage,
});
