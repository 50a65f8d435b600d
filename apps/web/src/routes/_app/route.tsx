import { createFileRoute, redirect } from "@tanstack/react-router";
import { SignedInLayout } from "@/features/auth/signed-in-layout";
import { queryClient } from "@/lib/api/query-client";
import { restoreSession } from "@/lib/auth/auth-session";
import { CURRENT_USER_QUERY } from "@/lib/auth/current-user";

export const Route = createFileRoute("/_app")({
  async beforeLoad({ location }) {
    if (!(await restoreSession())) {
      throw redirect({ to: "/sign-in", search: { redirect: location.href } });
    }
    await queryClient.ensureQueryData(CURRENT_USER_QUERY);
  },
  component: SignedInLayout,
});
