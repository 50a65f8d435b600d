import { createFileRoute, redirect } from "@tanstack/react-router";
import { z } from "zod";
import { SignInPage } from "@/features/auth/sign-in-page";
import { restoreSession } from "@/lib/auth/auth-session";
import { buildOptionalParam } from "@/lib/search-params";

// A letter after the slash rules out URLs of other origins, such as //example.com.
const LOCAL_PATH_PATTERN = /^\/[a-z]/;

export const Route = createFileRoute("/sign-in")({
  validateSearch: z.object({
    redirect: buildOptionalParam(z.string().regex(LOCAL_PATH_PATTERN)),
  }),
  async beforeLoad({ search }) {
    if (await restoreSession().catch(() => false)) {
      throw redirect({ href: search.redirect ?? "/", replace: true });
    }
  },
  component: SignInPage,
});
