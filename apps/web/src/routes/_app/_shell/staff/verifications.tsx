import { createFileRoute } from "@tanstack/react-router";
import { z } from "zod";
import { VerificationsPage } from "@/features/verification/verifications-page";
import { buildOptionalParam, textParamSchema } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/staff/verifications")({
  validateSearch: z.object({
    status: buildOptionalParam(z.enum(["pending", "verified", "rejected"])),
    flag: buildOptionalParam(
      z.enum(["duplicate", "mismatch", "not_checked", "resubmitted", "match"])
    ),
    q: textParamSchema,
    id: buildOptionalParam(z.guid()),
  }),
  component: VerificationsPage,
});
