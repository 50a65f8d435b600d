import { type RefObject, useState } from "react";
import { FlatList, type ListRenderItemInfo, View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { FLOATING_SHADOW } from "@/components/ui/shadows";
import { useIsOnline } from "@/lib/api/connectivity";
import type { ConversationProps } from "./conversation-identity";
import { MessageRow } from "./message-row";
import type { ThreadRow } from "./thread-rows";
import { EmptyThread, OlderMessagesStatus } from "./thread-states";
import { useThread } from "./use-thread";

// Within this distance of the newest message, the list follows new ones. Further back it holds its position.
const FOLLOW_DISTANCE_PX = 120;
const POSITION_OPTIONS = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: FOLLOW_DISTANCE_PX,
};

const renderRow = ({ item }: ListRenderItemInfo<ThreadRow>) => (
  <MessageRow {...item} />
);
const getRowKey = ({ rowKey }: ThreadRow) => rowKey;

interface MessageListProps extends ConversationProps {
  listRef: RefObject<FlatList<ThreadRow> | null>;
  onScrollToNewest: () => void;
}

/** The list is inverted, so the newest message stays above the keyboard and older pages do not move the view. */
export function MessageList({
  conversation,
  listRef,
  onScrollToNewest,
}: MessageListProps) {
  const isOnline = useIsOnline();
  const thread = useThread(conversation);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const { rows, threadQuery, olderPage, hasOlderMessages } = thread;

  function loadOlderPage() {
    if (
      isOnline &&
      hasOlderMessages &&
      !olderPage.isPending &&
      !olderPage.isError
    ) {
      olderPage.mutate();
    }
  }

  if (rows.length === 0) {
    return <EmptyThread thread={thread} />;
  }
  return (
    <View className="flex-1">
      <FlatList
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
        data={rows}
        initialNumToRender={15}
        inverted
        keyboardShouldPersistTaps="handled"
        keyExtractor={getRowKey}
        ListFooterComponent={<OlderMessagesStatus thread={thread} />}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onEndReached={loadOlderPage}
        onEndReachedThreshold={1}
        onScroll={(event) =>
          setIsScrolledBack(
            event.nativeEvent.contentOffset.y > FOLLOW_DISTANCE_PX
          )
        }
        ref={listRef}
        renderItem={renderRow}
      />
      {isOnline && thread.hasCatchUpFailed ? (
        <Button
          className="px-4"
          isCompact
          label="Some messages didn’t load. Retry"
          onPress={threadQuery.refetch}
          variant="destructive"
        />
      ) : null}
      {isScrolledBack ? (
        <View
          className="absolute right-4 bottom-2 rounded-full"
          style={FLOATING_SHADOW}
        >
          <IconButton
            icon="chevron-down"
            label="Go to the newest message"
            onPress={onScrollToNewest}
          />
        </View>
      ) : null}
    </View>
  );
}
