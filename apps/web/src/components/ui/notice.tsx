import type { Tone } from "@sutura/theme/tones";
import { Info, type LucideIcon } from "lucide-react";
import type { ComponentProps } from "react";
import { cn } from "@/lib/class-names";
import { getToneStyle } from "./tone";

interface NoticeProps extends ComponentProps<"div"> {
  icon?: LucideIcon;
  tone?: Tone;
}

export function Notice({
  icon: Icon = Info,
  tone = "warning",
  className,
  children,
  ...props
}: NoticeProps) {
  return (
    <div
      className={cn(
        "flex gap-3 rounded-tile px-3.5 py-2.5 text-caption",
        className
      )}
      style={getToneStyle(tone)}
      {...props}
    >
      <Icon className="mt-0.5 size-4 shrink-0" />
      <div className="wrap-anywhere min-w-0 flex-1">{children}</div>
    </div>
  );
}
