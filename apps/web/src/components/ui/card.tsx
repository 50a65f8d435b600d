import type { ComponentProps, ReactNode } from "react";
import { cn } from "@/lib/class-names";

export function Card({ className, ...props }: ComponentProps<"section">) {
  return (
    <section
      className={cn(
        "min-w-0 rounded-card border bg-card p-5 shadow-card",
        className
      )}
      {...props}
    />
  );
}

interface CardHeaderProps {
  /** Shown at the end of the row. */
  children?: ReactNode;
  className?: string;
  title: string;
}

export function CardHeader({ title, className, children }: CardHeaderProps) {
  return (
    <div
      className={cn(
        "mb-3 flex flex-wrap items-center justify-between gap-x-4",
        className
      )}
    >
      <h2 className="font-medium text-base">{title}</h2>
      {children}
    </div>
  );
}
