import { Button } from "./button";
import { Dialog, DialogFooter } from "./dialog";
import { presentDialog } from "./dialog-host";

interface ConfirmationOptions {
  cancelLabel?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** For a destructive action, names what is lost. */
  message: string;
  title: string;
}

export async function confirmAction(
  options: ConfirmationOptions
): Promise<boolean> {
  const isConfirmed = await presentDialog<boolean>((close) => (
    <Dialog
      className="max-w-md"
      description={options.message}
      onClose={close}
      title={options.title}
    >
      <DialogFooter>
        <Button onClick={() => close(false)} variant="secondary">
          {options.cancelLabel ?? "Cancel"}
        </Button>
        <Button
          onClick={() => close(true)}
          variant={options.isDestructive ? "destructive" : "primary"}
        >
          {options.confirmLabel}
        </Button>
      </DialogFooter>
    </Dialog>
  ));
  return isConfirmed ?? false;
}
