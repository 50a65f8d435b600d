import { clsx } from "clsx";
import { View, type ViewProps } from "react-native";
import { RAISED_SHADOW } from "./shadows";

/** Has no padding of its own: pass p-4, or px-4 around rows. */
export function Card({ className, ...viewProps }: Omit<ViewProps, "style">) {
  return (
    <View
      className={clsx("rounded-card border border-border bg-card", className)}
      style={RAISED_SHADOW}
      {...viewProps}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
