import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { showToast } from "@/components/ui/toast";
import { useIsOnline } from "@/lib/api/connectivity";
import { invalidateRoutes } from "@/lib/api/query-client";
import { useRealtimeEvent } from "@/lib/realtime/use-realtime-event";
import { useIsVerifiedProvider } from "@/navigation/conditions";
import { useServices } from "@/services/app-services";
import { flushCaseOutbox, useQueuedCases } from "./case-outbox";
import { CASE_SUGGESTIONS_QUERY } from "./case-queries";

const RETRY_INTERVAL_MS = 15_000;

function warnAboutRefusal(): void {
  showToast("A case couldn’t sync. It’s marked in Cases.", "destructive");
}

/** Sends the outbox while online, and keeps the editor's suggestions and the state of reviews current. */
export function useCaseSync(): void {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const isVerifiedProvider = useIsVerifiedProvider();
  const hasUnsentCases = useQueuedCases().some((item) => !item.refusalCode);
  const canFlush = isOnline && isVerifiedProvider && hasUnsentCases;

  useQuery({ ...CASE_SUGGESTIONS_QUERY, enabled: isVerifiedProvider });

  useEffect(() => {
    if (canFlush) {
      const flushOutbox = () => flushCaseOutbox(files, warnAboutRefusal);
      flushOutbox();
      const interval = setInterval(flushOutbox, RETRY_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [canFlush, files]);

  useRealtimeEvent("notification.new", () =>
    invalidateRoutes(
      "/cases",
      "/cases/{case_id}",
      "/cases/{case_id}/comments",
      "/case-reviews",
      "/case-reviews/pending-count"
    )
  );
}
