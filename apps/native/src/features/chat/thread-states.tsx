import { ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/lib/api/connectivity";
import type { useThread } from "./use-thread";

interface ThreadStateProps {
  thread: ReturnType<typeof useThread>;
}

export function ThreadSkeleton() {
  return (
    <SkeletonGroup repeatCount={2}>
      <View className="gap-3">
        <Skeleton className="h-16 w-3/4" />
        <Skeleton className="h-12 w-1/2 self-end" />
      </View>
    </SkeletonGroup>
  );
}

/** Takes the place of a list without rows. */
export function EmptyThread({
  thread: { isLoaded, threadQuery },
}: ThreadStateProps) {
  return (
    <ScrollView
      contentContainerClassName="grow justify-center px-4"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      {isLoaded ? (
        <EmptyState
          icon="message-circle"
          message="Send a message, a photo or a PDF to begin."
          title="Say hello"
        />
      ) : (
        <QueryFallback query={threadQuery} skeleton={<ThreadSkeleton />} />
      )}
    </ScrollView>
  );
}

/** Sits above the oldest row, and shows the state of the history before it. */
export function OlderMessagesStatus({
  thread: { isLoaded, hasOlderMessages, olderPage, threadQuery },
}: ThreadStateProps) {
  const isOnline = useIsOnline();

  if (isLoaded && !hasOlderMessages) {
    return null;
  }
  if (!isOnline) {
    return (
      <Text
        className="py-3 text-center"
        color="muted-foreground"
        variant="caption"
      >
        Earlier messages will load when you’re back online.
      </Text>
    );
  }
  if (!isLoaded) {
    return threadQuery.isFetching ? <ThreadSkeleton /> : null;
  }
  return (
    <Button
      isCompact
      isLoading={olderPage.isPending}
      label={
        olderPage.isError
          ? "Couldn’t load earlier messages. Retry"
          : "Earlier messages"
      }
      onPress={olderPage.mutate}
      variant="link"
    />
  );
}
