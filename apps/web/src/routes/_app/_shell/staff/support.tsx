import { TICKET_TYPES } from "@sutura/domain/support";
import { createFileRoute } from "@tanstack/react-router";
import { z } from "zod";
import { SupportPage } from "@/features/support/support-page";
import { buildOptionalParam } from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/staff/support")({
  validateSearch: z.object({
    status: buildOptionalParam(z.enum(["open", "answered", "closed"])),
    type: buildOptionalParam(z.enum(TICKET_TYPES)),
    id: buildOptionalParam(z.guid()),
  }),
  component: SupportPage,
});
