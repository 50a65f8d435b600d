import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions } from "@react-navigation/native";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { confirmOverlaps } from "@/features/calendar/confirm-overlaps";
import { getTimeSpan } from "@/features/calendar/schedule-values";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { usePushPermissionPrompt } from "@/features/push/use-push-permission-prompt";
import { apiClient } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { showFormError } from "@/lib/forms/show-form-error";
import { useDiscardGuard } from "@/navigation/use-discard-guard";
import {
  buildSessionSchema,
  mergeInviteeIds,
  type SessionFormValues,
} from "./session-form-values";
import {
  buildSessionParams,
  cacheSavedSession,
  type SurgicalSession,
} from "./session-queries";

export interface SessionFormOptions {
  defaultValues: SessionFormValues;
  /** The latest saved version of the session that is being edited. */
  session?: SurgicalSession;
}

export function useSessionForm({ defaultValues, session }: SessionFormOptions) {
  const { timezone } = useCurrentUser();
  const promptForPush = usePushPermissionPrompt();
  const form = useForm({
    resolver: zodResolver(buildSessionSchema(timezone)),
    defaultValues,
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const [initialInviteeIds] = useState(session?.inviteeIds ?? []);

  function sendSession(body: Schemas["SessionCreateRequest"]) {
    return session
      ? readData(
          apiClient.PATCH("/sessions/{session_id}", {
            params: buildSessionParams(session.id),
            body,
          })
        )
      : readData(apiClient.POST("/sessions", { body }));
  }

  /** Resolves with null when the user goes back to edit. */
  async function saveSession({
    title,
    procedure,
    invites,
    groupId,
    ...schedule
  }: SessionFormValues) {
    const span = getTimeSpan(schedule, timezone, session);
    const isSpanChanged =
      span.startAt !== session?.startAt ||
      span.durationMin !== session.durationMin;
    if (
      isSpanChanged &&
      !(await confirmOverlaps({ ...span, id: session?.id }, timezone))
    ) {
      return null;
    }
    const inviteeIds = mergeInviteeIds({
      initialIds: initialInviteeIds,
      editedIds: invites.map(({ userId }) => userId),
      savedIds: session?.inviteeIds ?? [],
    });
    return submitCheckedTexts({
      texts: { title, procedure },
      submitVerb: "save",
      submit: (texts) =>
        sendSession({ ...texts, ...span, inviteeIds, groupId }),
    });
  }

  const save = useMutation({
    mutationFn: saveSession,
    onSuccess(savedSession) {
      if (!savedSession) {
        return;
      }
      cacheSavedSession(savedSession);
      leaveScreen(
        session
          ? StackActions.popTo("SessionDetail", { sessionId: session.id })
          : StackActions.replace("SessionDetail", {
              sessionId: savedSession.id,
            })
      );
      promptForPush("reminders");
    },
    onError: (error) =>
      showFormError(form, error, {
        session_start_in_past: "time",
        participant_limit_exceeded: "invites",
        user_unavailable: "invites",
        membership_required: "groupId",
      }),
    meta: { hasInlineError: true },
  });

  return {
    form,
    isSaving: save.isPending,
    submitForm: form.handleSubmit((values) => save.mutate(values)),
  };
}
