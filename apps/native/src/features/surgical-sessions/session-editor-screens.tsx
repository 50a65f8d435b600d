import type { StaticScreenProps } from "@react-navigation/native";
import { FormProvider } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice, OfflineNotice } from "@/components/ui/notice";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import { FormTextField } from "@/components/ui/text-field";
import { ScheduleFields } from "@/features/calendar/schedule-fields";
import {
  getDefaultSchedule,
  getScheduleValues,
} from "@/features/calendar/schedule-values";
import { IdentifierReminder } from "@/features/patient-identifiers/identifier-reminder";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { GroupField } from "./group-field";
import { InviteesField } from "./invitees-field";
import { SESSION_LIMITS } from "./session-form-values";
import { useSessionQuery } from "./session-queries";
import { type SessionFormOptions, useSessionForm } from "./use-session-form";

function SessionForm(options: SessionFormOptions) {
  const isOnline = useIsOnline();
  const { form, isSaving, submitForm } = useSessionForm(options);
  const { session } = options;
  const { dirtyFields } = form.formState;

  return (
    <FormProvider {...form}>
      <ScrollScreen
        footer={
          <Button
            isDisabled={!isOnline}
            isLoading={isSaving}
            label={session ? "Save changes" : "Schedule session"}
            onPress={submitForm}
          />
        }
        title={session ? "Edit session" : "New session"}
      >
        <OfflineNotice consequence="Reconnect to schedule." />
        <IdentifierReminder />
        <FormTextField
          characterLimit={SESSION_LIMITS.title.maxLength}
          control={form.control}
          enterKeyHint="next"
          label="Title"
          name="title"
          onSubmitEditing={() => form.setFocus("procedure")}
        />
        <FormTextField
          characterLimit={SESSION_LIMITS.procedure.maxLength}
          control={form.control}
          enterKeyHint="done"
          label="Procedure"
          name="procedure"
        />
        <ScheduleFields />
        {session?.invites.length && (dirtyFields.date || dirtyFields.time) ? (
          <Notice
            icon="refresh-cw"
            message="The start time changed, so everyone will be asked to reply again."
            tone="info"
          />
        ) : null}
        <InviteesField />
        <GroupField />
      </ScrollScreen>
    </FormProvider>
  );
}

export function NewSessionScreen({
  route,
}: StaticScreenProps<{ date?: string; groupId?: string } | undefined>) {
  const { timezone } = useCurrentUser();
  const schedule = getDefaultSchedule(timezone, route.params?.date);
  return (
    <SessionForm
      defaultValues={{
        ...schedule,
        title: "",
        procedure: "",
        invites: [],
        groupId: route.params?.groupId ?? null,
      }}
    />
  );
}

export function EditSessionScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>) {
  const { id: userId, timezone } = useCurrentUser();
  const sessionQuery = useSessionQuery(route.params.sessionId);
  const session = getAvailableData(sessionQuery);

  if (session?.hostId === userId) {
    const { title, procedure, invites, groupId } = session;
    return (
      <SessionForm
        defaultValues={{
          ...getScheduleValues(session, timezone),
          title,
          procedure,
          invites,
          groupId,
        }}
        session={session}
      />
    );
  }
  return (
    <ScrollScreen title="Edit session">
      {session ? (
        <EmptyState
          icon="lock"
          message="Ask this session’s host to make the change."
          title="For the host only"
          tone="muted"
        />
      ) : (
        <QueryFallback
          query={sessionQuery}
          skeleton={<FormSkeleton fieldCount={4} />}
        />
      )}
    </ScrollScreen>
  );
}
