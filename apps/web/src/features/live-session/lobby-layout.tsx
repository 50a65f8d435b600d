import { Link } from "@tanstack/react-router";
import { ChevronLeft } from "lucide-react";
import type { PropsWithChildren } from "react";
import { Button } from "@/components/ui/button";
import { OfflineNotice } from "@/components/ui/offline-notice";

/** The page before and after a call. */
export function LobbyLayout({ children }: PropsWithChildren) {
  return (
    <main className="flex min-h-dvh flex-col gap-4 p-6">
      <title>Live session · Sutura</title>
      <Button
        asChild
        className="self-start"
        icon={ChevronLeft}
        variant="secondary"
      >
        <Link to="/sessions">Sessions</Link>
      </Button>
      <OfflineNotice consequence="Reconnect to join." />
      {children}
    </main>
  );
}
