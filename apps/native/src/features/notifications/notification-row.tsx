import type { Schemas } from "@sutura/api/types";
import { TONES } from "@sutura/theme/tones";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { LARGE_FONT_SCALE } from "@/components/ui/font-scale";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { ToneView } from "@/components/ui/tone-view";
import { UserName } from "@/components/ui/user-name";
import { useAge } from "@/lib/hooks/use-age";
import { NOTIFICATION_APPEARANCES } from "./notification-appearances";
import { useOpenNotification } from "./use-open-notification";

interface NotificationRowProps {
  notification: Schemas["NotificationResponse"];
}

function NotificationIcon({ notification }: NotificationRowProps) {
  const { icon, tone, title } = NOTIFICATION_APPEARANCES[notification.kind];
  if (title) {
    return <IconTile icon={icon} isRound size={44} tone={tone} />;
  }
  return (
    <View>
      <Avatar user={notification.actor} />
      <ToneView
        className="absolute -right-1.5 -bottom-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-background"
        tone={tone}
      >
        <Icon color={TONES[tone].content} name={icon} size={11} />
      </ToneView>
    </View>
  );
}

export function NotificationRow({ notification }: NotificationRowProps) {
  const age = useAge(notification.createdAt);
  const openTarget = useOpenNotification(notification);
  const { title, message } = NOTIFICATION_APPEARANCES[notification.kind];

  return (
    <PressableScale
      className="flex-row items-start gap-4 py-3"
      onPress={openTarget}
    >
      <NotificationIcon notification={notification} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            {title ? (
              <Text variant="bodyStrong">{title}</Text>
            ) : (
              <UserName user={notification.actor} />
            )}
          </View>
          <Text
            color={notification.isRead ? "muted-foreground" : "accent-text"}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            variant="caption"
          >
            {age}
          </Text>
          {notification.isRead ? null : (
            <View
              aria-label="Unread"
              className="h-2.5 w-2.5 rounded-full bg-accent-text"
              role="img"
            />
          )}
        </View>
        <Text variant="caption">{message}</Text>
        {notification.targetTitle ? (
          <Text
            className="text-left"
            color="muted-foreground"
            numberOfLines={1}
            variant="caption"
          >
            {notification.targetTitle}
          </Text>
        ) : null}
      </View>
    </PressableScale>
  );
}
