import { SUPPORT_TEAM_NAME, type TicketMessage } from "@sutura/domain/support";
import { formatDateTime } from "@sutura/domain/time";
import { clsx } from "clsx";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { MediaGallery } from "@/features/media/media-gallery";
import { useCurrentUser } from "@/lib/auth/current-user";

export function TicketMessageBubble({ message }: { message: TicketMessage }) {
  const { timezone } = useCurrentUser();
  const isOwn = message.by === "user";

  return (
    <View
      className={clsx("gap-1", isOwn ? "items-end pl-10" : "items-start pr-10")}
    >
      <View
        className={clsx(
          "max-w-full rounded-[20px] px-4 py-2.5",
          isOwn
            ? "rounded-br-md bg-primary"
            : "rounded-bl-md border border-border bg-card"
        )}
      >
        <Text color={isOwn ? "primary-foreground" : "foreground"} selectable>
          {message.text}
        </Text>
      </View>
      {message.screenshot ? (
        <View className="w-44">
          <MediaGallery media={[message.screenshot]} />
        </View>
      ) : null}
      <Text className="px-1" color="muted-foreground" variant="micro">
        {isOwn ? "You" : SUPPORT_TEAM_NAME} ·{" "}
        {formatDateTime(message.at, timezone)}
      </Text>
    </View>
  );
}
