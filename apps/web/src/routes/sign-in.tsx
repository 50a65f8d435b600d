import { createFileRoute, redirect } from "@tanstack/react-router";
import { z } from "zod";
import { SignInPage } from "@/features/auth/sign-in-page";
import { restoreSession } from "@/lib/auth/auth-session";
import { localPathParamSchema } from "@/lib/search-params";

export const Route = createFileRoute("/sign-in")({
  validateSearch: z.object({
    redirect: localPathParamSchema,
  }),
  async beforeLoad({ search }) {
    if (await restoreSession().catch(() => false)) {
      throw redirect({ href: search.redirect ?? "/", replace: true });
    }
  },
  component: SignInPage,
});
