import { createFileRoute } from "@tanstack/react-router";
import { z } from "zod";
import { MembersPage } from "@/features/members/members-page";
import {
  buildOptionalParam,
  pageSearchSchema,
  textParamSchema,
} from "@/lib/search-params";

export const Route = createFileRoute("/_app/_shell/staff/members")({
  validateSearch: pageSearchSchema.extend({
    q: textParamSchema,
    status: buildOptionalParam(z.enum(["all", "suspended"])),
  }),
  component: MembersPage,
});
