import { openSettings } from "expo-linking";
import { confirmAction } from "@/components/ui/dialog";
import type { IconName } from "@/components/ui/icon";

/** Says why the app needs a permission, and offers the system settings. */
export async function explainDeniedPermission(explanation: {
  icon: IconName;
  title: string;
  message: string;
}): Promise<void> {
  if (
    await confirmAction({
      ...explanation,
      confirmLabel: "Open settings",
      cancelLabel: "Not now",
    })
  ) {
    await openSettings();
  }
}
