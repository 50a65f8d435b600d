import { createFileRoute, redirect } from "@tanstack/react-router";

export const Route = createFileRoute("/_app/_shell/staff/")({
  beforeLoad() {
    throw redirect({ to: "/staff/verifications", replace: true });
  },
});
