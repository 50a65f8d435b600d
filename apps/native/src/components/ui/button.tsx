import type { ColorToken } from "@sutura/theme/colors";
import { clsx } from "clsx";
import { ActivityIndicator } from "react-native";
import { usePalette } from "@/lib/theme/theme-scope";
import { useIsLargeText } from "./font-scale";
import { Icon, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

export const BUTTON_APPEARANCES = {
  primary: { className: "bg-primary", color: "primary-foreground" },
  secondary: { className: "border border-border bg-card", color: "primary" },
  soft: { className: "bg-primary-soft", color: "primary" },
  destructive: { className: "bg-destructive-soft", color: "destructive" },
  link: { className: "bg-transparent", color: "accent-text" },
  plain: { className: "bg-transparent", color: "foreground" },
  disabled: { className: "bg-muted", color: "muted-foreground" },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type ButtonVariant = Exclude<
  keyof typeof BUTTON_APPEARANCES,
  "disabled"
>;

interface ButtonProps {
  /** Replaces label for screen readers when label alone is ambiguous, as in a list. */
  accessibilityLabel?: string;
  className?: string;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  label: string;
  onPress: () => void;
  trailingIcon?: IconName;
  variant?: ButtonVariant;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const palette = usePalette();
  // A label that wraps takes the full width, which would push the icon to the edge.
  const isIconVisible = !(useIsLargeText() || isLoading);
  const appearance = BUTTON_APPEARANCES[isDisabled ? "disabled" : variant];

  return (
    <PressableScale
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-full px-4 py-2",
        isCompact ? "min-h-11" : "min-h-control",
        appearance.className
      )}
      containerClassName={className}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[appearance.color]} />
      ) : null}
      {icon && isIconVisible ? (
        <Icon color={appearance.color} name={icon} size={18} />
      ) : null}
      <Text
        className="shrink text-center"
        color={appearance.color}
        variant={isCompact ? "label" : "bodyStrong"}
      >
        {label}
      </Text>
      {trailingIcon ? (
        <Icon color={appearance.color} name={trailingIcon} size={18} />
      ) : null}
    </PressableScale>
  );
}
