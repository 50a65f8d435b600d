import type { Schemas } from "@sutura/api/types";
import { getErrorMessage } from "@sutura/domain/error-messages";
import { formatTimeRange } from "@sutura/domain/surgical-sessions";
import { useMicrophoneLevel } from "@sutura/live-session/browser/use-microphone-level";
import { BrowserVideoView } from "@sutura/live-session/browser/video-view";
import {
  BLOCKED_PARTICIPANT_NOTICE,
  PRE_JOIN_REMINDER,
} from "@sutura/live-session/labels";
import { getLocalVideo } from "@sutura/live-session/local-participant";
import type { LocalMedia } from "@sutura/live-session/types";
import type { JoinFlow } from "@sutura/live-session/use-join-flow";
import { CircleAlert, Mic, MicOff, RefreshCw, Video } from "lucide-react";
import { Progress } from "radix-ui";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { UserRow } from "@/components/ui/user-name";
import { useCurrentUser } from "@/lib/auth/current-user";
import { DeviceControls, DeviceNotice } from "./device-controls";
import { LobbyLayout } from "./lobby-layout";

function MicrophoneMeter({ localMedia }: { localMedia: LocalMedia }) {
  const percent = Math.round(useMicrophoneLevel(localMedia) * 100);
  const Icon = localMedia.microphone.isOn ? Mic : MicOff;

  return (
    <div className="absolute bottom-3 left-3 flex items-center gap-2 rounded-full bg-background px-3 py-2">
      <Icon className="size-4" />
      <Progress.Root
        aria-label="Microphone level"
        className="h-1.5 w-20 rounded-full bg-muted"
        value={percent}
      >
        <Progress.Indicator
          className="h-full rounded-full bg-primary"
          style={{ width: `${percent}%` }}
        />
      </Progress.Root>
    </div>
  );
}

interface PreJoinViewProps {
  joinFlow: JoinFlow;
  localMedia: LocalMedia;
  session: Schemas["SessionResponse"];
}

export function PreJoinView({
  session,
  localMedia,
  joinFlow,
}: PreJoinViewProps) {
  const { error, isJoining, joinSession } = joinFlow;
  const currentUser = useCurrentUser();
  const video = getLocalVideo(localMedia.camera);

  return (
    <LobbyLayout>
      <div className="m-auto grid w-full max-w-5xl grid-cols-[3fr_2fr] items-center gap-8 pb-14">
        <div className="flex flex-col gap-4">
          <div className="relative grid aspect-video place-items-center overflow-hidden rounded-card bg-card">
            {video ? (
              <BrowserVideoView fit="cover" isMirrored source={video} />
            ) : (
              <Avatar className="size-28 text-3xl" user={currentUser} />
            )}
            <MicrophoneMeter localMedia={localMedia} />
          </div>
          <div className="flex justify-center gap-3">
            <DeviceControls localMedia={localMedia} />
          </div>
        </div>
        <div className="flex min-w-0 flex-col gap-4">
          <div>
            <PageHeader overline={session.procedure} title={session.title} />
            <p className="mt-1 text-muted-foreground">
              {formatTimeRange(session, currentUser.timezone)}
            </p>
          </div>
          <UserRow caption="Host" user={session.host} />
          <DeviceNotice localMedia={localMedia} />
          {session.hasBlockedParticipant ? (
            <Notice>{BLOCKED_PARTICIPANT_NOTICE}</Notice>
          ) : null}
          {error ? (
            <Notice icon={CircleAlert} role="alert" tone="destructive">
              {getErrorMessage(error)}
            </Notice>
          ) : null}
          <Button
            icon={error ? RefreshCw : Video}
            isLoading={isJoining}
            onClick={joinSession}
          >
            {error ? "Retry" : "Join now"}
          </Button>
          <p className="text-caption text-muted-foreground">
            {PRE_JOIN_REMINDER}
          </p>
        </div>
      </div>
    </LobbyLayout>
  );
}
