import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import { useEffect } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { RowSkeletons } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { refetchRoute } from "@/lib/realtime/refetch-route";
import { NotificationRow } from "./notification-row";

/** Clears the bell. The list is not refetched, so that its new rows stay marked while the user reads them. */
function useMarkAsRead(
  newestNotification: Schemas["NotificationResponse"] | undefined
): void {
  const isFocused = useIsFocused();
  const newestId = newestNotification?.id;
  const { mutate: markAsRead } = api.useMutation(
    "post",
    "/notifications/read",
    {
      networkMode: "online",
      retry: 2,
      onSuccess: () => refetchRoute("/notifications/unread-count"),
    }
  );

  useEffect(() => {
    if (isFocused && newestId) {
      markAsRead({ body: { newestId } });
    }
  }, [isFocused, newestId, markAsRead]);
}

export function NotificationsScreen() {
  const navigation = useNavigation();
  const notificationsQuery = api.useInfiniteQuery(
    "get",
    "/notifications",
    {},
    { ...PAGINATION_OPTIONS, staleTime: 0 }
  );
  useMarkAsRead(notificationsQuery.data?.pages[0]?.items[0]);

  return (
    <Screen>
      <TopBar
        action={
          <IconButton
            icon="settings"
            label="Notification settings"
            onPress={() => navigation.navigate("NotificationSettings")}
          />
        }
        title="Notifications"
      />
      <PaginatedList
        emptyState={
          <EmptyState
            icon="bell"
            message="Invitations, comments, new followers and replies from Support will appear here."
            title="Nothing new yet"
          />
        }
        query={notificationsQuery}
        renderItem={(notification) => (
          <NotificationRow notification={notification} />
        )}
        separator="divider"
        skeleton={<RowSkeletons />}
      />
    </Screen>
  );
}
