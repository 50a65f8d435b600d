import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { Text } from "./text";

interface FieldProps {
  children: ReactNode;
  counter?: string;
  error?: string;
  hint?: string;
  label?: string;
}

/** Surrounds a control with its label, and its hint or error. */
export function Field({ label, children, error, hint, counter }: FieldProps) {
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {message || counter ? (
        <View className="flex-row gap-3">
          <Text
            className="flex-1"
            color={error ? "destructive" : "muted-foreground"}
            role={error ? "alert" : undefined}
            variant="caption"
          >
            {message}
          </Text>
          <Text color="muted-foreground" variant="caption">
            {counter}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
