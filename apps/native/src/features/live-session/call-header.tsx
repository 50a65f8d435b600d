import { CONNECTION_LABELS } from "@sutura/live-session/labels";
import type { LiveSession } from "@sutura/live-session/types";
import { useCallDuration } from "@sutura/live-session/use-call-duration";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useParticipantSheet } from "./participant-sheet";

interface CallHeaderProps {
  liveSession: LiveSession;
  title: string;
}

export function CallHeader({ title, liveSession }: CallHeaderProps) {
  const participants = [
    liveSession.localParticipant,
    ...liveSession.remoteParticipants,
  ];
  const showParticipants = useParticipantSheet(participants);
  const duration = useCallDuration();

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1">
        <Text numberOfLines={1} variant="section">
          {title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Tag label={`Live ${duration}`} tone="destructive" />
          <Text
            className="shrink"
            color="muted-foreground"
            numberOfLines={1}
            variant="caption"
          >
            {CONNECTION_LABELS[liveSession.status]}
          </Text>
        </View>
      </View>
      <Button
        accessibilityLabel={`Participants: ${participants.length}`}
        icon="users"
        isCompact
        label={String(participants.length)}
        onPress={showParticipants}
        variant="secondary"
      />
    </View>
  );
}
