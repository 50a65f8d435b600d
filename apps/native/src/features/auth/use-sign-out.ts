import { formatCount } from "@sutura/domain/text";
import { confirmAction } from "@/components/ui/dialog";
import { endSession } from "@/lib/auth/auth-session";
import { countAllUnsentItems } from "@/lib/storage/user-stores";
import { useServices } from "@/services/app-services";

export function useSignOut(): () => Promise<void> {
  const services = useServices();

  return async function confirmSignOut() {
    const unsentCount = countAllUnsentItems();
    const isConfirmed = await confirmAction({
      icon: "log-out",
      title: "Sign out?",
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, "unsent item")} on this phone will be deleted.`
          : "What’s saved on this phone for reading offline will be removed.",
      confirmLabel: "Sign out",
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      await endSession(services, { isForced: false });
    }
  };
}
