import { createFileRoute } from "@tanstack/react-router";
import { z } from "zod";
import { ReportQueuePage } from "@/features/moderation/report-queue-page";
import { buildOptionalParam, pageSearchSchema } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/staff/reports")({
  validateSearch: pageSearchSchema.extend({
    status: buildOptionalParam(z.enum(["open", "decided"])),
    reportId: buildOptionalParam(z.guid()),
  }),
  component: ReportQueuePage,
});
