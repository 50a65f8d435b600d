import type { Schemas } from "@sutura/api/types";
import {
  BLOCKED_PARTICIPANT_NOTICE,
  PRE_JOIN_REMINDER,
} from "@sutura/live-session/labels";
import { getLocalVideo } from "@sutura/live-session/local-participant";
import type { LocalMedia } from "@sutura/live-session/types";
import type { JoinFlow } from "@sutura/live-session/use-join-flow";
import { ScrollView, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ErrorNotice, Notice, OfflineNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { useServices } from "@/services/app-services";
import { DeviceNotice } from "./call-notices";
import { ControlBar } from "./control-bar";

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
  const { VideoView } = useServices().video;
  const currentUser = useCurrentUser();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomClearance();
  const video = getLocalVideo(localMedia.camera);

  return (
    <Screen>
      <TopBar title="Ready to join?" />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <View className="grow gap-3 px-4 pt-1" style={{ paddingBottom }}>
          <View>
            <Text color="accent-text" numberOfLines={1} variant="overline">
              {session.procedure}
            </Text>
            <Text numberOfLines={2} variant="section">
              {session.title}
            </Text>
          </View>
          <DeviceNotice localMedia={localMedia} />
          {session.hasBlockedParticipant ? (
            <Notice
              icon="slash"
              message={BLOCKED_PARTICIPANT_NOTICE}
              tone="warning"
            />
          ) : null}
          <View className="min-h-36 grow items-center justify-center overflow-hidden rounded-card bg-card">
            {video ? (
              <VideoView
                fit="cover"
                isMirrored={localMedia.isFrontCamera}
                source={video}
              />
            ) : (
              <Avatar size={96} user={currentUser} />
            )}
          </View>
          <ControlBar localMedia={localMedia} />
          <Text
            className="text-center"
            color="muted-foreground"
            variant="caption"
          >
            {PRE_JOIN_REMINDER}
          </Text>
          <OfflineNotice consequence="You can join when you reconnect." />
          <ErrorNotice error={isOnline ? joinFlow.error : null} />
          <Button
            icon={joinFlow.error ? "refresh-cw" : "video"}
            isDisabled={!isOnline}
            isLoading={joinFlow.isJoining}
            label={joinFlow.error ? "Retry" : "Join now"}
            onPress={joinFlow.joinSession}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
