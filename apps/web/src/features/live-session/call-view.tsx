import type { Schemas } from "@sutura/api/types";
import {
  CONNECTION_LABELS,
  CONNECTION_NOTICES,
} from "@sutura/live-session/labels";
import type {
  ConnectionStatus,
  LiveSessionOptions,
} from "@sutura/live-session/types";
import { useAudioOnlyMode } from "@sutura/live-session/use-audio-only-mode";
import { useCallDuration } from "@sutura/live-session/use-call-duration";
import {
  Headphones,
  MonitorUp,
  MonitorX,
  PhoneOff,
  Radio,
  WifiOff,
} from "lucide-react";
import { use } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Tag } from "@/components/ui/tag";
import { usePreventIdleSignOut } from "@/lib/auth/idle-sign-out";
import { DeviceControls, DeviceNotice } from "./device-controls";
import { ParticipantsButton } from "./participants-button";
import { SessionHookContext } from "./session-hook-context";
import { useLeaveGuard } from "./use-leave-guard";
import { VideoArea } from "./video-area";

function CallStatus({ status }: { status: ConnectionStatus }) {
  return (
    <p className="mr-auto whitespace-nowrap text-caption text-muted-foreground">
      {useCallDuration()} · {CONNECTION_LABELS[status]}
    </p>
  );
}

interface CallViewProps {
  options: LiveSessionOptions;
  session: Schemas["SessionResponse"];
}

export function CallView({ session, options }: CallViewProps) {
  const useLiveSession = use(SessionHookContext);
  const liveSession = useLiveSession(options);
  const { status } = liveSession;
  const { localMedia } = options;
  const { screen } = localMedia;
  const audioOnlyMode = useAudioOnlyMode(localMedia);
  const leaveCall = useLeaveGuard(
    session.id,
    liveSession.localParticipant.isHost
  );
  usePreventIdleSignOut();

  return (
    <main className="flex h-dvh flex-col gap-3 px-6 py-4">
      <title>{`${session.title} · Sutura`}</title>
      <header className="flex items-center gap-3">
        <h1 className="truncate font-medium font-serif text-section">
          {session.title}
        </h1>
        <Tag tone="destructive">
          <Radio className="size-3.5" />
          Live
        </Tag>
        <CallStatus status={status} />
        <ParticipantsButton liveSession={liveSession} />
      </header>
      {status === "poor" || status === "reconnecting" ? (
        <Notice icon={WifiOff} role="alert">
          {CONNECTION_NOTICES[status]}
        </Notice>
      ) : null}
      <DeviceNotice localMedia={localMedia} />
      <VideoArea isAudioOnly={audioOnlyMode.isOn} liveSession={liveSession} />
      <div className="flex flex-wrap justify-center gap-3 pt-1">
        <DeviceControls localMedia={localMedia} />
        <Button
          icon={screen.isOn ? MonitorX : MonitorUp}
          onClick={() => screen.setIsOn(!screen.isOn)}
          variant={screen.isOn ? "primary" : "secondary"}
        >
          {screen.isOn ? "Stop sharing" : "Share screen"}
        </Button>
        <Button
          aria-pressed={audioOnlyMode.isOn}
          icon={Headphones}
          onClick={() => audioOnlyMode.setIsOn(!audioOnlyMode.isOn)}
          variant={audioOnlyMode.isOn ? "primary" : "secondary"}
        >
          Audio only
        </Button>
        <Button icon={PhoneOff} onClick={leaveCall} variant="destructive">
          Leave
        </Button>
      </div>
    </main>
  );
}
