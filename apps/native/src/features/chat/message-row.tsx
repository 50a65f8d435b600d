import { memo } from "react";
import { View } from "react-native";
import { Stitch } from "@/components/ui/stitch";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { SentMessage } from "./sent-message";
import type { ThreadRow } from "./thread-rows";
import { UnsentMessage } from "./unsent-message";

export const MessageRow = memo(
  ({ entry, dayLabel, isFirstUnread, isNewSender, senderName }: ThreadRow) => (
    <View className={isNewSender ? "pt-2.5" : "pt-1"}>
      {dayLabel ? (
        <View className="items-center pt-1 pb-2.5">
          <Tag label={dayLabel} tone="muted" />
        </View>
      ) : null}
      {isFirstUnread ? (
        <View className="flex-row items-center justify-center gap-3 pt-1 pb-3">
          <Stitch />
          <Text className="shrink" color="accent-text" variant="overline">
            New messages
          </Text>
          <Stitch />
        </View>
      ) : null}
      {senderName ? (
        <Text
          className="max-w-[82%] self-start px-3.5 pb-0.5"
          color="muted-foreground"
          numberOfLines={1}
          variant="tag"
        >
          {senderName}
        </Text>
      ) : null}
      {"sentAt" in entry ? (
        <SentMessage message={entry} />
      ) : (
        <UnsentMessage item={entry} />
      )}
    </View>
  )
);
