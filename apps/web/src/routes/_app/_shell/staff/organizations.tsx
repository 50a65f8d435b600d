import { createFileRoute } from "@tanstack/react-router";
import { z } from "zod";
import { OrganizationsPage } from "@/features/organizations/organizations-page";
import {
  buildOptionalParam,
  pageSearchSchema,
  textParamSchema,
} from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/staff/organizations")({
  validateSearch: pageSearchSchema.extend({
    q: textParamSchema,
    view: buildOptionalParam(z.enum(["organizations", "groups"])),
  }),
  component: OrganizationsPage,
});
