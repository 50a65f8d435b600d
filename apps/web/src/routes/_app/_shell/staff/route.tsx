import { createFileRoute } from "@tanstack/react-router";
import { StaffGuard } from "@/features/shell/role-guards";

export const Route = createFileRoute("/_app/_shell/staff")({
  component: StaffGuard,
});
