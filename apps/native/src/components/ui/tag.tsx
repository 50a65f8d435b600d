import { TONES, type Tone } from "@sutura/theme/tones";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { ToneView } from "./tone-view";

interface TagProps {
  icon?: IconName;
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = "primary", icon }: TagProps) {
  return (
    <ToneView
      className="max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-[3px]"
      tone={tone}
    >
      {icon ? <Icon color={TONES[tone].content} name={icon} size={13} /> : null}
      <Text className="shrink" color={TONES[tone].content} variant="tag">
        {label}
      </Text>
    </ToneView>
  );
}
