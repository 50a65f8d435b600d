import { createFileRoute } from "@tanstack/react-router";
import { z } from "zod";
import { AUDIT_ACTION_OPTIONS } from "@/features/audit-log/audit-actions";
import { AuditLogPage } from "@/features/audit-log/audit-log-page";
import { buildOptionalParam, pageSearchSchema } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/staff/audit-log")({
  validateSearch: pageSearchSchema.extend({
    action: buildOptionalParam(
      z.enum(AUDIT_ACTION_OPTIONS.map(({ value }) => value))
    ),
    actorId: buildOptionalParam(z.guid()),
  }),
  component: AuditLogPage,
});
