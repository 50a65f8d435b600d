import type { Tone } from "@sutura/theme/tones";
import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { IconTile } from "./icon-tile";

interface EmptyStateProps {
  /** The next actions. */
  children?: ReactNode;
  icon: LucideIcon;
  message: string;
  title: string;
  tone?: Tone;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <div className="m-auto flex max-w-md flex-col items-center px-6 py-14 text-center">
      <div className="rounded-full border-2 border-accent border-dashed p-2">
        <IconTile className="size-16 rounded-full" icon={icon} tone={tone} />
      </div>
      <h2 className="mt-5 font-medium font-serif text-section">{title}</h2>
      <p className="mt-2 text-balance text-muted-foreground">{message}</p>
      {children ? (
        <div className="mt-6 flex flex-wrap justify-center gap-3">
          {children}
        </div>
      ) : null}
    </div>
  );
}
