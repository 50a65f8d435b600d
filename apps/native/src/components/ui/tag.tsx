import { TONES, type Tone } from "@sutura/theme/tones";
import { clsx } from "clsx";
import { useIsLargeText } from "./font-scale";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { ToneView } from "./tone-view";

interface TagProps {
  icon?: IconName;
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = "primary", icon }: TagProps) {
  const isLargeText = useIsLargeText();
  return (
    <ToneView
      className={clsx(
        "max-w-full flex-row items-center gap-1.5 rounded-card py-[3px]",
        isLargeText ? "px-4" : "px-2.5"
      )}
      tone={tone}
    >
      {icon ? <Icon color={TONES[tone].content} name={icon} size={13} /> : null}
      <Text className="shrink" color={TONES[tone].content} variant="tag">
        {label}
      </Text>
    </ToneView>
  );
}
