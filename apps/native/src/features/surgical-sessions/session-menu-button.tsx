import { useNavigation } from "@react-navigation/native";
import { showActionSheet } from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import {
  buildSessionParams,
  cacheSavedSession,
  type SurgicalSession,
} from "./session-queries";
import { useSessionExtension } from "./use-session-extension";

export function SessionMenuButton({ session }: { session: SurgicalSession }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const params = buildSessionParams(session.id);
  const { canExtend, isExtending, chooseExtension } =
    useSessionExtension(session);

  const cancellation = api.useMutation(
    "post",
    "/sessions/{session_id}/cancel",
    { onSuccess: cacheSavedSession }
  );

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      icon: "x-circle",
      title: "Cancel this session?",
      message:
        "Your invitees will be told, and any call in progress will end. This can’t be undone.",
      confirmLabel: "Cancel session",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate({ params });
    }
  }

  function openMenu() {
    showActionSheet("Session options", [
      {
        icon: "edit-3",
        label: "Edit or reschedule",
        onPress: () =>
          navigation.navigate("EditSession", { sessionId: session.id }),
      },
      canExtend && {
        icon: "clock",
        label: "Extend",
        onPress: chooseExtension,
      },
      {
        icon: "x-circle",
        label: "Cancel session",
        isDestructive: true,
        onPress: confirmCancellation,
      },
    ]);
  }

  return (
    <IconButton
      icon="more-horizontal"
      isDisabled={!isOnline || isExtending || cancellation.isPending}
      label="Session options"
      onPress={openMenu}
    />
  );
}
