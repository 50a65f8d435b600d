import { cva, type VariantProps } from "class-variance-authority";
import { LoaderCircle, type LucideIcon } from "lucide-react";
import { Slot } from "radix-ui";
import type { ComponentProps } from "react";
import { useIsOnline } from "@/lib/api/connectivity";
import { cn } from "@/lib/class-names";

const getButtonClasses = cva(
  "inline-flex shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-full font-medium text-caption transition duration-100 disabled:pointer-events-none disabled:opacity-55 aria-disabled:opacity-55 motion-safe:active:scale-98",
  {
    variants: {
      variant: {
        primary: "bg-primary text-primary-foreground hover:bg-primary/90",
        secondary: "border bg-card text-primary hover:bg-muted",
        destructive:
          "bg-destructive-soft text-destructive hover:bg-destructive-soft/70",
        ghost: "text-foreground hover:bg-muted",
        link: "text-accent-text underline-offset-4 hover:underline",
      },
      size: { default: "h-11 px-4.5", small: "h-9 px-3.5", icon: "size-11" },
    },
    defaultVariants: { variant: "primary", size: "default" },
  }
);

export interface ButtonProps
  extends ComponentProps<"button">,
    VariantProps<typeof getButtonClasses> {
  /** Styles the only child, such as a Link, instead of rendering a button. */
  asChild?: boolean;
  icon?: LucideIcon;
  /** Passing this, even as false, marks a button that sends a request. It is disabled while offline. */
  isLoading?: boolean;
}

export function Button({
  asChild = false,
  icon,
  isLoading,
  variant,
  size,
  className,
  disabled,
  children,
  ...props
}: ButtonProps) {
  const isOnline = useIsOnline();
  const sendsRequest = isLoading !== undefined;
  const Component = asChild ? Slot.Root : "button";
  const Icon = isLoading ? LoaderCircle : icon;
  return (
    <Component
      aria-busy={isLoading || undefined}
      className={cn(getButtonClasses({ variant, size }), className)}
      disabled={disabled || isLoading || (sendsRequest && !isOnline)}
      type={asChild ? undefined : "button"}
      {...props}
    >
      {Icon ? (
        <Icon className={cn("size-4", isLoading && "animate-spin")} />
      ) : null}
      <Slot.Slottable>{children}</Slot.Slottable>
    </Component>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ label, ...props }: IconButtonProps) {
  return (
    <Button
      aria-label={label}
      size="icon"
      title={label}
      variant="ghost"
      {...props}
    />
  );
}
