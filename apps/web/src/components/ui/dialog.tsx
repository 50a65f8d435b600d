import { X } from "lucide-react";
import { Dialog as DialogPrimitive } from "radix-ui";
import { type ComponentProps, type ReactNode, useState } from "react";
import { cn } from "@/lib/class-names";
import { IconButton } from "./button";
import { OfflineNotice } from "./offline-notice";

const PLACEMENT_CLASSES = {
  center: "-translate-1/2 top-1/2 left-1/2 max-h-[calc(100dvh-2rem)] max-w-lg",
  side: "inset-y-4 right-4 max-w-xl",
};

/** Escape closes an open suggestion list first. */
function preventCloseFromCombobox(event: KeyboardEvent): void {
  if (document.activeElement?.matches("[role=combobox][aria-expanded=true]")) {
    event.preventDefault();
  }
}

interface DialogProps {
  children: ReactNode;
  className?: string;
  description?: ReactNode;
  onClose: () => void;
  placement?: keyof typeof PLACEMENT_CLASSES;
  title: string;
}

/** A modal that is open while it is mounted. */
export function Dialog({
  title,
  description,
  placement = "center",
  onClose,
  className,
  children,
}: DialogProps) {
  // Radix returns focus only to its own Trigger, which this dialog does not have.
  const [opener] = useState(document.activeElement);

  return (
    <DialogPrimitive.Root onOpenChange={() => onClose()} open>
      <DialogPrimitive.Portal>
        <DialogPrimitive.Overlay className="fixed inset-0 z-40 bg-scrim motion-safe:animate-fade-in" />
        <DialogPrimitive.Content
          className={cn(
            "fixed z-40 flex w-[calc(100vw-2rem)] flex-col overflow-hidden rounded-card border bg-card shadow-overlay outline-none motion-safe:animate-fade-in",
            PLACEMENT_CLASSES[placement],
            className
          )}
          onCloseAutoFocus={() =>
            opener instanceof HTMLElement && opener.focus()
          }
          onEscapeKeyDown={preventCloseFromCombobox}
        >
          <div className="pt-6 pr-16 pb-3 pl-6">
            <DialogPrimitive.Title className="wrap-anywhere font-medium font-serif text-section">
              {title}
            </DialogPrimitive.Title>
            <DialogPrimitive.Description className="wrap-anywhere mt-1 text-muted-foreground empty:hidden">
              {description}
            </DialogPrimitive.Description>
          </div>
          <div className="relative flex grow flex-col gap-5 overflow-y-auto px-6 pt-2 pb-6">
            <OfflineNotice />
            {children}
          </div>
          <DialogPrimitive.Close asChild>
            <IconButton
              className="absolute top-4 right-4"
              icon={X}
              label="Close"
            />
          </DialogPrimitive.Close>
        </DialogPrimitive.Content>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}

export function DialogFooter({ className, ...props }: ComponentProps<"div">) {
  return (
    <div
      className={cn("mt-auto flex flex-wrap justify-end gap-3 pt-1", className)}
      {...props}
    />
  );
}
