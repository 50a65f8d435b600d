import type { ReactNode } from "react";
import { View } from "react-native";
import { StitchedRing } from "./stitch";
import { getTitleVariant, Text } from "./text";

interface HeaderCardProps {
  children?: ReactNode;
  description?: string;
  overline?: string;
  tag?: ReactNode;
  title: string;
}

export function HeaderCard({
  title,
  description,
  overline,
  tag,
  children,
}: HeaderCardProps) {
  return (
    <View className="gap-1.5 overflow-hidden rounded-header bg-primary p-5">
      <View className="absolute -top-[72px] -right-14 items-center justify-center">
        <StitchedRing isOnPrimary size={126} />
        <View className="absolute h-[98px] w-[98px] rounded-full bg-accent" />
      </View>
      {tag ? <View className="flex-row">{tag}</View> : null}
      {overline ? (
        <Text className="pr-16" color="primary-foreground" variant="overline">
          {overline}
        </Text>
      ) : null}
      <Text
        className={tag ? undefined : "pr-12"}
        color="primary-foreground"
        variant={getTitleVariant(title)}
      >
        {title}
      </Text>
      {description ? (
        <Text color="primary-foreground" variant="caption">
          {description}
        </Text>
      ) : null}
      {children ? (
        <View className="mt-2 flex-row flex-wrap gap-2">{children}</View>
      ) : null}
    </View>
  );
}
