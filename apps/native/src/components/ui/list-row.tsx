import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsLargeText } from "./font-scale";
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

export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  action,
  onPress,
  hasChevron = false,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 4 : 2;
  // Beside large text an icon stays on the line, and a tag or a button wraps under it.
  const lineClasses = clsx(
    "flex-row items-center",
    isLargeText ? "flex-wrap justify-end" : "flex-nowrap"
  );
  const rowClasses = clsx(
    lineClasses,
    "min-h-14 content-center gap-x-3 gap-y-1 py-2"
  );

  const content = (
    <>
      {leading}
      <View
        className={clsx("shrink grow", isLargeText ? "basis-3/5" : "basis-0")}
      >
        {typeof title === "string" ? (
          <Text
            className="text-left"
            numberOfLines={maxLineCount + 1}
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
            numberOfLines={maxLineCount}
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
    <View
      className={clsx(
        lineClasses,
        "gap-x-2",
        isLargeText && action ? "pb-2" : "pb-0"
      )}
    >
      <View
        className={clsx("shrink grow", isLargeText ? "basis-3/4" : "basis-0")}
      >
        {onPress ? (
          <PressableScale className={rowClasses} onPress={() => onPress()}>
            {content}
          </PressableScale>
        ) : (
          <View className={rowClasses}>{content}</View>
        )}
      </View>
      {action}
    </View>
  );
}
