import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { FormProvider } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice, OfflineNotice } from "@/components/ui/notice";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import { FormTextField } from "@/components/ui/text-field";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { getEventQueryOptions } from "./calendar-queries";
import { ScheduleFields } from "./schedule-fields";
import { getDefaultSchedule, getScheduleValues } from "./schedule-values";
import {
  EVENT_LIMITS,
  type EventFormOptions,
  useEventForm,
} from "./use-event-form";

function EventForm(options: EventFormOptions) {
  const isOnline = useIsOnline();
  const { form, isSubmitting, submitForm, confirmDeletion } =
    useEventForm(options);

  return (
    <FormProvider {...form}>
      <ScrollScreen
        action={
          options.event ? (
            <IconButton
              icon="trash-2"
              isDisabled={!isOnline || isSubmitting}
              label="Delete event"
              onPress={confirmDeletion}
              variant="destructive"
            />
          ) : null
        }
        footer={
          <Button
            isDisabled={!isOnline}
            isLoading={isSubmitting}
            label="Save event"
            onPress={submitForm}
          />
        }
        title={options.event ? "Private event" : "New private event"}
      >
        <OfflineNotice consequence="Reconnect to save." />
        <Notice
          icon="lock"
          message="Only you can see this event."
          tone="info"
        />
        <FormTextField
          characterLimit={EVENT_LIMITS.title.maxLength}
          control={form.control}
          label="Title"
          name="title"
          returnKeyType="done"
        />
        <ScheduleFields />
        <FormTextField
          characterLimit={EVENT_LIMITS.note.maxLength}
          control={form.control}
          label="Note (optional)"
          multiline
          name="note"
        />
      </ScrollScreen>
    </FormProvider>
  );
}

export function NewEventScreen({
  route,
}: StaticScreenProps<{ date?: string } | undefined>) {
  const { timezone } = useCurrentUser();
  return (
    <EventForm
      defaultValues={{
        ...getDefaultSchedule(timezone, route.params?.date),
        title: "",
        note: "",
      }}
    />
  );
}

export function EditEventScreen({
  route,
}: StaticScreenProps<{ eventId: string }>) {
  const { timezone } = useCurrentUser();
  const eventQuery = useQuery(getEventQueryOptions(route.params.eventId));
  const event = getAvailableData(eventQuery);
  return event ? (
    <EventForm
      defaultValues={{
        ...getScheduleValues(event, timezone),
        title: event.title,
        note: event.note,
      }}
      event={event}
    />
  ) : (
    <ScrollScreen title="Private event">
      <QueryFallback
        query={eventQuery}
        skeleton={<FormSkeleton fieldCount={4} />}
      />
    </ScrollScreen>
  );
}
