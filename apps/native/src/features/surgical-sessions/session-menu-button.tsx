import { useNavigation } from "@react-navigation/native";
import { readData } from "@sutura/api/client";
import { getEndTime } from "@sutura/domain/surgical-sessions";
import { formatTime } from "@sutura/domain/time";
import { useMutation } from "@tanstack/react-query";
import { addMinutes } from "date-fns";
import { showActionSheet } from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { showToast } from "@/components/ui/toast";
import { confirmOverlaps } from "@/features/calendar/confirm-overlaps";
import { api, apiClient } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { SESSION_LIMITS } from "./session-form-values";
import {
  buildSessionParams,
  cacheSavedSession,
  type SurgicalSession,
} from "./session-queries";

const EXTENSION_STEPS_MIN = [15, 30, 60];

export function SessionMenuButton({ session }: { session: SurgicalSession }) {
  const navigation = useNavigation();
  const { timezone } = useCurrentUser();
  const isOnline = useIsOnline();
  const params = buildSessionParams(session.id);
  const endTime = getEndTime(session);
  const allowedStepsMin = EXTENSION_STEPS_MIN.filter(
    (stepMin) =>
      session.durationMin + stepMin <= SESSION_LIMITS.durationMin.maximum
  );

  const cancellation = api.useMutation(
    "post",
    "/sessions/{session_id}/cancel",
    { onSuccess: cacheSavedSession }
  );
  const extension = useMutation({
    async mutationFn(stepMin: number) {
      if (
        await confirmOverlaps(
          { id: session.id, startAt: endTime, durationMin: stepMin },
          timezone
        )
      ) {
        const body = { durationMin: session.durationMin + stepMin };
        cacheSavedSession(
          await readData(
            apiClient.PATCH("/sessions/{session_id}", { params, body })
          )
        );
        showToast("Session extended.");
      }
    },
  });

  function chooseExtension() {
    showActionSheet(
      "Extend the session",
      allowedStepsMin.map((stepMin) => ({
        icon: "clock",
        label: `${stepMin} more minutes, until ${formatTime(addMinutes(endTime, stepMin), timezone)}`,
        onPress: () => extension.mutate(stepMin),
      }))
    );
  }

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
      allowedStepsMin.length > 0 && {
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
      isDisabled={!isOnline || extension.isPending || cancellation.isPending}
      label="Session options"
      onPress={openMenu}
    />
  );
}
