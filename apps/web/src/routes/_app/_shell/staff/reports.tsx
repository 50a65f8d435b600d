import { createFileRoute } from "@tanstack/react-router";
import { z } from "zod";
import { REASON_OPTIONS } from "@/features/moderation/report-queries";
import { ReportQueuePage } from "@/features/moderation/report-queue-page";
import { buildOptionalParam } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/staff/reports")({
  validateSearch: z.object({
    status: buildOptionalParam(z.enum(["open", "decided"])),
    reason: buildOptionalParam(
      z.enum(REASON_OPTIONS.map(({ value }) => value))
    ),
    id: buildOptionalParam(z.guid()),
  }),
  component: ReportQueuePage,
});
