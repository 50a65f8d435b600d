import type { ReactNode } from "react";
import { View } from "react-native";
import { ScrollScreen } from "./scroll-screen";
import { Stitch } from "./stitch";
import { Text } from "./text";

export function DiscBackdrop() {
  return (
    <>
      <View className="absolute -top-20 -right-[90px] h-[300px] w-[300px] rounded-full bg-accent-soft" />
      <View className="absolute bottom-10 -left-[150px] h-[300px] w-[300px] rounded-full bg-primary-soft" />
    </>
  );
}

interface StepScreenProps {
  action?: ReactNode;
  children: ReactNode;
  description?: string;
  footer: ReactNode;
  overline: string;
  title: string;
}

/** One step of signing in or onboarding. */
export function StepScreen({
  overline,
  title,
  description,
  children,
  footer,
  action,
}: StepScreenProps) {
  return (
    <ScrollScreen action={action} backdrop={<DiscBackdrop />} footer={footer}>
      <View className="gap-3 pt-4 pb-3">
        <Text color="accent-text" variant="overline">
          {overline}
        </Text>
        <Text variant="display">{title}</Text>
        <Stitch />
        {description ? (
          <Text color="muted-foreground">{description}</Text>
        ) : null}
      </View>
      {children}
    </ScrollScreen>
  );
}
