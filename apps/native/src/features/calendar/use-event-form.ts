import { zodResolver } from "@hookform/resolvers/zod";
import { readData } from "@sutura/api/client";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import type { Schemas } from "@sutura/api/types";
import { buildTextSchema } from "@sutura/domain/text";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import type { z } from "zod";
import { confirmAction } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { api, apiClient } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { showFormError } from "@/lib/forms/show-form-error";
import { useDiscardGuard } from "@/navigation/use-discard-guard";
import { cacheEvent } from "./calendar-queries";
import { buildScheduleSchema, getTimeSpan } from "./schedule-values";

export const EVENT_LIMITS = FIELD_LIMITS.CalendarEventRequest;

function buildEventSchema(timeZone: string) {
  return buildScheduleSchema(
    timeZone,
    EVENT_LIMITS.durationMin,
    "Events"
  ).safeExtend({
    title: buildTextSchema(EVENT_LIMITS.title, "Give the event a title."),
    note: buildTextSchema(EVENT_LIMITS.note),
  });
}

type EventFormValues = z.infer<ReturnType<typeof buildEventSchema>>;

export interface EventFormOptions {
  defaultValues: EventFormValues;
  event?: Schemas["CalendarEventResponse"];
}

export function useEventForm({ defaultValues, event }: EventFormOptions) {
  const { timezone } = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(buildEventSchema(timezone)),
    defaultValues,
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const [eventId] = useState(() => event?.id ?? randomUUID());
  const params = { path: { event_id: eventId } };

  function finishChange(message: string) {
    invalidateRoutes("/calendar");
    showToast(message);
    leaveScreen();
  }

  const save = useMutation({
    mutationFn: ({ title, note, ...schedule }: EventFormValues) =>
      submitCheckedTexts({
        texts: { title, note },
        submitVerb: "save",
        submit: (texts) =>
          readData(
            apiClient.PUT("/calendar/events/{event_id}", {
              params,
              body: { ...texts, ...getTimeSpan(schedule, timezone, event) },
            })
          ),
      }),
    onSuccess(savedEvent) {
      if (savedEvent) {
        cacheEvent(savedEvent);
        finishChange("Event saved.");
      }
    },
    onError: (error) => showFormError(form, error),
    meta: { hasInlineError: true },
  });
  const deletion = api.useMutation("delete", "/calendar/events/{event_id}", {
    onSuccess: () => finishChange("Event deleted."),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: "trash-2",
      title: "Delete this event?",
      message: "It will be removed from your calendar, with its note.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ params });
    }
  }

  return {
    form,
    confirmDeletion,
    isSubmitting: save.isPending || deletion.isPending,
    submitForm: form.handleSubmit((values) => save.mutate(values)),
  };
}
