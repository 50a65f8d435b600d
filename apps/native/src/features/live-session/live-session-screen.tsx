import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import { STOP_EXPLANATIONS } from "@sutura/live-session/labels";
import type { StopReason } from "@sutura/live-session/types";
import { useJoinFlow } from "@sutura/live-session/use-join-flow";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FontScaleLimit } from "@/components/ui/font-scale";
import { QueryFallback } from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useSessionQuery } from "@/features/surgical-sessions/session-queries";
import { apiClient } from "@/lib/api/client";
import { useForcedScheme } from "@/lib/theme/theme-provider";
import { useServices } from "@/services/app-services";
import { CallView } from "./call-view";
import { PreJoinView } from "./pre-join-view";

interface CallFlowProps {
  onStop: (reason: StopReason) => void;
  session: Schemas["SessionResponse"];
}

/** The camera and the microphone run while this is mounted. */
function CallFlow({ session, onStop }: CallFlowProps) {
  const { useLocalMedia } = useServices().video;
  const localMedia = useLocalMedia();
  const joinFlow = useJoinFlow({
    apiClient,
    sessionId: session.id,
    localMedia,
    onStop,
  });

  return joinFlow.sessionOptions ? (
    <CallView options={joinFlow.sessionOptions} session={session} />
  ) : (
    <PreJoinView
      joinFlow={joinFlow}
      localMedia={localMedia}
      session={session}
    />
  );
}

export function LiveSessionScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>) {
  const navigation = useNavigation();
  const sessionQuery = useSessionQuery(route.params.sessionId);
  const [stopReason, setStopReason] = useState<StopReason | null>(null);
  useForcedScheme("dark");

  if (stopReason) {
    const { title, message, rejoinLabel } = STOP_EXPLANATIONS[stopReason];
    return (
      <ScrollScreen title={sessionQuery.data?.title}>
        <EmptyState icon="phone-off" message={message} title={title}>
          <Button label="Done" onPress={navigation.goBack} />
          {rejoinLabel ? (
            <Button
              label={rejoinLabel}
              onPress={() => setStopReason(null)}
              variant="secondary"
            />
          ) : null}
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (sessionQuery.data) {
    return (
      <FontScaleLimit>
        <CallFlow
          key={sessionQuery.data.id}
          onStop={setStopReason}
          session={sessionQuery.data}
        />
      </FontScaleLimit>
    );
  }
  return (
    <ScrollScreen title="Live session">
      <QueryFallback
        query={sessionQuery}
        skeleton={
          <SkeletonGroup>
            <Skeleton className="mb-3 h-12 w-2/3" />
            <Skeleton className="h-96" />
          </SkeletonGroup>
        }
      />
    </ScrollScreen>
  );
}
