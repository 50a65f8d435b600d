import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface ListRowProps {
  /** A control of its own beside the row, such as a Button or a Switch. */
  action?: ReactNode;
  hasChevron?: boolean;
  leading?: ReactNode;
  onPress?: () => void;
  subtitle?: string;
  /** A string, or an element such as UserName. */
  title: ReactNode;
  /** Content at the end of the row that is not a control, such as a Tag. */
  trailing?: ReactNode;
}

const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 py-2";

export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  action,
  onPress,
  hasChevron = false,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        {typeof title === "string" ? (
          <Text
            className="text-left"
            numberOfLines={2}
            variant={subtitle ? "bodyStrong" : "body"}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text
            className="text-left"
            color="muted-foreground"
            numberOfLines={2}
            variant="caption"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron ? <Icon name="chevron-right" /> : null}
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        {onPress ? (
          <PressableScale className={ROW_CLASSES} onPress={() => onPress()}>
            {content}
          </PressableScale>
        ) : (
          <View className={ROW_CLASSES}>{content}</View>
        )}
      </View>
      {action}
    </View>
  );
}
