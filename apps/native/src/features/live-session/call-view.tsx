import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import type { LiveSessionOptions } from "@sutura/live-session/types";
import { useAudioOnlyMode } from "@sutura/live-session/use-audio-only-mode";
import { clsx } from "clsx";
import { useWindowDimensions, View } from "react-native";
import { Screen } from "@/components/ui/screen";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { useServices } from "@/services/app-services";
import { showAudioSheet } from "./audio-sheet";
import { CallHeader } from "./call-header";
import { ConnectionNotice, DeviceNotice } from "./call-notices";
import { ControlBar } from "./control-bar";
import { ExtensionNotice } from "./extension-notice";
import { useCallLifecycle } from "./use-call-lifecycle";
import { useLeaveGuard } from "./use-leave-guard";
import { VideoArea } from "./video-area";

interface CallViewProps {
  options: LiveSessionOptions;
  session: Schemas["SessionResponse"];
}

export function CallView({ session, options }: CallViewProps) {
  const { localMedia, credentials } = options;
  const { useLiveSession, audio } = useServices().video;
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  // The audio session has to start before the connection.
  useCallLifecycle(localMedia);
  const liveSession = useLiveSession(options);
  const audioOnlyMode = useAudioOnlyMode(localMedia);
  const { isHost } = credentials.participant;
  useLeaveGuard(session.id, isHost);

  return (
    <Screen>
      <View className="flex-1 gap-3 px-4 pt-2" style={{ paddingBottom }}>
        <CallHeader liveSession={liveSession} title={session.title} />
        <ConnectionNotice
          audioOnlyMode={audioOnlyMode}
          status={liveSession.status}
        />
        <DeviceNotice localMedia={localMedia} />
        {isHost ? <ExtensionNotice session={session} /> : null}
        <View
          className={clsx(
            "flex-1 gap-3",
            isLandscape ? "flex-row" : "flex-col"
          )}
        >
          <VideoArea
            isAudioOnly={audioOnlyMode.isOn}
            isFrontCamera={localMedia.isFrontCamera}
            isLandscape={isLandscape}
            liveSession={liveSession}
          />
          <ControlBar
            extraControls={{
              audio: {
                label: "Audio",
                accessibilityLabel: "Audio options",
                icon: "volume-2",
                onPress: () => showAudioSheet(audio, audioOnlyMode),
              },
              leave: {
                label: "Leave",
                icon: "phone-off",
                tone: "destructive",
                onPress: navigation.goBack,
              },
            }}
            isVertical={isLandscape}
            localMedia={localMedia}
          />
        </View>
      </View>
    </Screen>
  );
}
