import type { ComponentProps } from "react";
import { cn } from "@/lib/class-names";

interface TableProps extends ComponentProps<"table"> {
  label: string;
}

export function Table({ label, className, ...props }: TableProps) {
  return (
    <div className="relative overflow-x-auto print:overflow-visible">
      <table
        aria-label={label}
        className={cn("w-full text-left", className)}
        {...props}
      />
    </div>
  );
}

export function TableHead({ className, ...props }: ComponentProps<"th">) {
  return (
    <th
      className={cn(
        "h-10 whitespace-nowrap px-3 font-medium text-muted-foreground text-xs",
        className
      )}
      scope="col"
      {...props}
    />
  );
}

export function TableCell({ className, ...props }: ComponentProps<"td">) {
  return <td className={cn("h-11 border-t px-3 py-2", className)} {...props} />;
}
