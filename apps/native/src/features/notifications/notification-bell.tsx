import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { api } from "@/lib/api/client";

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = api.useQuery("get", "/notifications/unread-count").data
    ?.unreadCount;

  return (
    <View>
      <IconButton
        icon="bell"
        label={
          unreadCount ? `Notifications, ${unreadCount} unread` : "Notifications"
        }
        onPress={() => navigation.navigate("Notifications")}
      />
      {unreadCount ? (
        <View className="pointer-events-none absolute top-0 right-0 h-3.5 w-3.5 rounded-full border-2 border-background bg-accent-text" />
      ) : null}
    </View>
  );
}
