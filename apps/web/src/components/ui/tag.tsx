import { formatNumber } from "@sutura/domain/text";
import type { Tone } from "@sutura/theme/tones";
import type { ComponentProps } from "react";
import { cn } from "@/lib/class-names";
import { getToneStyle } from "./tone";

interface TagProps extends ComponentProps<"span"> {
  tone?: Tone;
}

export function Tag({ tone = "muted", className, ...props }: TagProps) {
  return (
    <span
      className={cn(
        "inline-flex h-6 shrink-0 items-center gap-1 whitespace-nowrap rounded-full px-2.5 font-medium text-xs",
        className
      )}
      style={getToneStyle(tone)}
      {...props}
    />
  );
}

interface CountBadgeProps {
  count: number | undefined;
}

/** The number of waiting items beside a sidebar entry. */
export function CountBadge({ count }: CountBadgeProps) {
  return count ? <Tag tone="accent">{formatNumber(count)}</Tag> : null;
}
