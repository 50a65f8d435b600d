import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { FontScaleLimit } from "@/components/ui/font-scale";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Notice, OfflineNotice } from "@/components/ui/notice";
import { useIsOnline } from "@/lib/api/connectivity";
import { useDebouncedValue } from "@/lib/hooks/use-debounced-value";
import { realtime } from "@/lib/realtime/realtime";
import { useRealtimeEvent } from "@/lib/realtime/use-realtime-event";
import { BackButton } from "@/navigation/back-button";
import {
  ConversationAvatar,
  ConversationName,
  type ConversationProps,
  useConversationCaption,
} from "./conversation-identity";

// A routine reconnection, as after the access token expires, is shorter than this.
const RECONNECTION_NOTICE_DELAY_MS = 4000;
const CONSEQUENCE = "Messages will send later.";

function ConnectionNotice() {
  const isOnline = useIsOnline();
  // It starts as true, so that the delay also covers the first connection.
  const [isConnected, setIsConnected] = useState(true);
  const wasConnected = useDebouncedValue(
    isConnected,
    RECONNECTION_NOTICE_DELAY_MS
  );
  useEffect(() => setIsConnected(realtime.isConnected()), []);
  useRealtimeEvent("connection.opened", () => setIsConnected(true));
  useRealtimeEvent("connection.closed", () => setIsConnected(false));

  return isOnline && !isConnected && !wasConnected ? (
    <Notice
      icon="refresh-cw"
      message={`Reconnecting. ${CONSEQUENCE}`}
      tone="warning"
    />
  ) : (
    <OfflineNotice consequence={CONSEQUENCE} />
  );
}

export function ThreadHeader({ conversation }: ConversationProps) {
  const navigation = useNavigation();
  const caption = useConversationCaption(conversation);
  const openDetails = () =>
    navigation.navigate("ChatDetails", { conversationId: conversation.id });

  return (
    <FontScaleLimit>
      <View className="gap-2 px-4">
        <View className="flex-row items-center gap-3 border-border border-b py-1">
          <BackButton />
          <View className="flex-1">
            <ListRow
              action={
                <IconButton
                  icon="more-horizontal"
                  label="Chat details"
                  onPress={openDetails}
                  variant="plain"
                />
              }
              leading={
                <ConversationAvatar conversation={conversation} size={44} />
              }
              onPress={openDetails}
              subtitle={caption}
              title={<ConversationName conversation={conversation} />}
            />
          </View>
        </View>
        <ConnectionNotice />
      </View>
    </FontScaleLimit>
  );
}
