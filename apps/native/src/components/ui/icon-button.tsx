import { clsx } from "clsx";
import { BUTTON_APPEARANCES, type ButtonVariant } from "./button";
import { Icon, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";

interface IconButtonProps {
  icon: IconName;
  isDisabled?: boolean;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "secondary",
  isDisabled = false,
}: IconButtonProps) {
  const appearance = BUTTON_APPEARANCES[isDisabled ? "disabled" : variant];
  return (
    <PressableScale
      aria-label={label}
      className={clsx(
        "h-11 items-center justify-center rounded-full",
        appearance.className
      )}
      containerClassName="w-11"
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Icon color={appearance.color} name={icon} />
    </PressableScale>
  );
}
