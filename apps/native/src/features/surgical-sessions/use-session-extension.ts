import { readData } from "@sutura/api/client";
import { getEndTime } from "@sutura/domain/surgical-sessions";
import { formatTime } from "@sutura/domain/time";
import { useMutation } from "@tanstack/react-query";
import { addMinutes } from "date-fns";
import { showActionSheet } from "@/components/ui/action-sheet";
import { showToast } from "@/components/ui/toast";
import { confirmOverlaps } from "@/features/calendar/confirm-overlaps";
import { apiClient } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { SESSION_LIMITS } from "./session-form-values";
import {
  buildSessionParams,
  cacheSavedSession,
  type SurgicalSession,
} from "./session-queries";

const EXTENSION_STEPS_MIN = [15, 30, 60];

export function useSessionExtension(session: SurgicalSession) {
  const { timezone } = useCurrentUser();
  const params = buildSessionParams(session.id);
  const endTime = getEndTime(session);
  const allowedStepsMin = EXTENSION_STEPS_MIN.filter(
    (stepMin) =>
      session.durationMin + stepMin <= SESSION_LIMITS.durationMin.maximum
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

  return {
    canExtend: allowedStepsMin.length > 0,
    isExtending: extension.isPending,
    chooseExtension,
  };
}
