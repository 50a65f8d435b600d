import { TONES, type Tone } from "@sutura/theme/tones";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { StitchedRing } from "./stitch";
import { Text } from "./text";
import { ToneView } from "./tone-view";

interface EmptyStateProps {
  /** The next action, usually a Button. */
  children?: ReactNode;
  icon: IconName;
  message: string;
  title: string;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "primary",
  children,
}: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-6">
      <View className="mb-1 items-center justify-center">
        <StitchedRing size={112} />
        <ToneView
          className="absolute h-[88px] w-[88px] items-center justify-center rounded-full"
          tone={tone}
        >
          <Icon color={TONES[tone].content} name={icon} size={34} />
        </ToneView>
      </View>
      <Text className="text-center" variant="section">
        {title}
      </Text>
      <Text className="text-center" color="muted-foreground">
        {message}
      </Text>
      {children ? (
        <View className="mt-3 min-w-48 max-w-full gap-2">{children}</View>
      ) : null}
    </View>
  );
}
