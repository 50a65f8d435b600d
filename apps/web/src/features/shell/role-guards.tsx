import type { Schemas } from "@sutura/api/types";
import { Link, Navigate, Outlet } from "@tanstack/react-router";
import { Lock, Shield, Video } from "lucide-react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useCurrentUser } from "@/lib/auth/current-user";
import { HomeButton } from "./fallback-pages";

function getVerificationMessage(status: Schemas["VerificationStatus"]): string {
  switch (status) {
    case "pending":
      return "We’re reviewing your credentials. Your logbook opens here as soon as they’re approved.";
    case "rejected":
      return "We couldn’t verify your credentials. Open Menu, then Verification, in the Sutura app to see why and send them again.";
    default:
      return "To keep a logbook, open Menu, then Verification, in the Sutura app. You can already join the sessions you’re invited to.";
  }
}

export function VerifiedProviderGuard() {
  const { isVerified, isStaff, verification } = useCurrentUser();
  if (isVerified) {
    return <Outlet />;
  }
  if (isStaff) {
    return <Navigate replace to="/staff/verifications" />;
  }
  return (
    <EmptyState
      icon={Shield}
      message={getVerificationMessage(verification)}
      title="The logbook is for verified Providers"
    >
      <Button asChild icon={Video}>
        <Link to="/sessions">See your sessions</Link>
      </Button>
    </EmptyState>
  );
}

export function StaffGuard() {
  return useCurrentUser().isStaff ? (
    <Outlet />
  ) : (
    <EmptyState
      icon={Lock}
      message="Your account doesn’t have access to the console."
      title="This is for Sutura staff"
      tone="muted"
    >
      <HomeButton />
    </EmptyState>
  );
}
