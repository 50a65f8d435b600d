import { createFileRoute } from "@tanstack/react-router";
import { VerifiedProviderGuard } from "@/features/shell/role-guards";

export const Route = createFileRoute("/_app/_shell/_provider")({
  component: VerifiedProviderGuard,
});
