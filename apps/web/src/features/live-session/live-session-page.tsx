import type { Schemas } from "@sutura/api/types";
import { STOP_EXPLANATIONS } from "@sutura/live-session/labels";
import { useLocalMedia } from "@sutura/live-session/livekit/use-local-media";
import type { StopReason } from "@sutura/live-session/types";
import { useJoinFlow } from "@sutura/live-session/use-join-flow";
import { getRouteApi } from "@tanstack/react-router";
import { PhoneOff } from "lucide-react";
import { useLayoutEffect, useState } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Skeleton } from "@/components/ui/skeleton";
import { api, apiClient } from "@/lib/api/client";
import { CallView } from "./call-view";
import { LobbyLayout } from "./lobby-layout";
import { PreJoinView } from "./pre-join-view";

const route = getRouteApi("/_app/sessions/$sessionId/live");

/** The theme is set on the body, so that dialogs and toasts follow it. */
function useDarkTheme(): void {
  useLayoutEffect(() => {
    document.body.setAttribute("data-theme", "dark");
    return () => document.body.removeAttribute("data-theme");
  }, []);
}

interface CallFlowProps {
  onStop: (reason: StopReason) => void;
  session: Schemas["SessionResponse"];
}

/** The camera and the microphone run while this is mounted. */
function CallFlow({ session, onStop }: CallFlowProps) {
  const localMedia = useLocalMedia();
  const joinFlow = useJoinFlow({
    apiClient,
    sessionId: session.id,
    localMedia,
    onStop,
  });

  if (joinFlow.sessionOptions) {
    return <CallView options={joinFlow.sessionOptions} session={session} />;
  }
  return (
    <PreJoinView
      joinFlow={joinFlow}
      localMedia={localMedia}
      session={session}
    />
  );
}

export function LiveSessionPage() {
  const { sessionId } = route.useParams();
  const sessionQuery = api.useQuery("get", "/sessions/{session_id}", {
    params: { path: { session_id: sessionId } },
  });
  const [stopReason, setStopReason] = useState<StopReason | null>(null);
  useDarkTheme();

  if (stopReason) {
    const { rejoinLabel, ...explanation } = STOP_EXPLANATIONS[stopReason];
    return (
      <LobbyLayout>
        <EmptyState icon={PhoneOff} {...explanation}>
          {rejoinLabel ? (
            <Button onClick={() => setStopReason(null)}>{rejoinLabel}</Button>
          ) : null}
        </EmptyState>
      </LobbyLayout>
    );
  }
  return sessionQuery.data ? (
    <CallFlow
      key={sessionId}
      onStop={setStopReason}
      session={sessionQuery.data}
    />
  ) : (
    <LobbyLayout>
      <QueryFallback
        query={sessionQuery}
        skeleton={
          <div
            aria-label="Loading"
            className="m-auto w-full max-w-2xl"
            role="progressbar"
          >
            <Skeleton className="aspect-video rounded-card" />
          </div>
        }
      />
    </LobbyLayout>
  );
}
