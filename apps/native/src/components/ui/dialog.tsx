import { Button } from "./button";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { presentSheet } from "./sheet";
import { Text } from "./text";

interface ConfirmationOptions {
  cancelLabel?: string;
  confirmLabel: string;
  icon: IconName;
  isDestructive?: boolean;
  /** For a destructive action, names what is lost. */
  message: string;
  title: string;
}

export async function confirmAction({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
}: ConfirmationOptions): Promise<boolean> {
  const isConfirmed = await presentSheet<boolean>({
    title,
    icon: (
      <IconTile icon={icon} tone={isDestructive ? "destructive" : "warning"} />
    ),
    renderContent: (close) => (
      <>
        <Text className="my-1" color="muted-foreground">
          {message}
        </Text>
        <Button
          label={confirmLabel}
          onPress={() => close(true)}
          variant={isDestructive ? "destructive" : "primary"}
        />
        <Button
          label={cancelLabel}
          onPress={() => close(false)}
          variant="secondary"
        />
      </>
    ),
  });
  return isConfirmed ?? false;
}
