import { Check, type LucideIcon } from "lucide-react";
import { DropdownMenu } from "radix-ui";
import type { ComponentProps, ReactNode } from "react";

interface MenuProps extends ComponentProps<typeof DropdownMenu.Content> {
  trigger: ReactNode;
}

export function Menu({ trigger, ...props }: MenuProps) {
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{trigger}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align="end"
          className="z-50 min-w-52 rounded-tile border border-input/60 bg-card p-1.5 shadow-overlay outline-none motion-safe:animate-fade-in"
          collisionPadding={12}
          sideOffset={6}
          {...props}
        />
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

interface MenuItemProps extends ComponentProps<typeof DropdownMenu.Item> {
  icon?: LucideIcon;
  /** Makes the item one of a set of exclusive choices. */
  isChecked?: boolean;
}

export function MenuItem({
  icon: Icon,
  isChecked,
  children,
  ...props
}: MenuItemProps) {
  return (
    <DropdownMenu.Item
      aria-checked={isChecked}
      className="flex h-10 cursor-pointer items-center gap-2.5 rounded-xl px-3 outline-none data-highlighted:bg-muted data-disabled:opacity-55"
      role={isChecked === undefined ? "menuitem" : "menuitemradio"}
      {...props}
    >
      {Icon ? <Icon className="size-4" /> : null}
      {children}
      {isChecked ? <Check className="ml-auto size-4 text-primary" /> : null}
    </DropdownMenu.Item>
  );
}

export function MenuSeparator() {
  return <DropdownMenu.Separator className="mx-2 my-1.5 border-t" />;
}
