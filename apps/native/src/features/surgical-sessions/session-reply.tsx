import type { Schemas } from "@sutura/api/types";
import { MAX_PARTICIPANT_COUNT } from "@sutura/domain/surgical-sessions";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ToneView } from "@/components/ui/tone-view";
import { usePushPermissionPrompt } from "@/features/push/use-push-permission-prompt";
import { api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import {
  buildSessionParams,
  cacheSavedSession,
  invalidateSession,
  type SurgicalSession,
} from "./session-queries";

const REPLY_SUMMARIES = {
  accepted: {
    title: "You’re going",
    icon: "check-circle",
    tone: "primary",
    alternative: "declined",
  },
  declined: {
    title: "You declined",
    icon: "x-circle",
    tone: "muted",
    alternative: "accepted",
  },
} as const;

export function SessionReply({ session }: { session: SurgicalSession }) {
  const isOnline = useIsOnline();
  const promptForPush = usePushPermissionPrompt();
  const reply = api.useMutation("put", "/sessions/{session_id}/response", {
    onSuccess(savedSession) {
      cacheSavedSession(savedSession);
      if (savedSession.ownResponse === "accepted") {
        promptForPush("reminders");
      }
    },
    onError: () => invalidateSession(session.id),
  });

  function getButtonProps(
    response: Schemas["SessionReplyRequest"]["response"]
  ) {
    const isLoading =
      reply.isPending && reply.variables.body.response === response;
    return {
      isLoading,
      isDisabled: !isOnline || (reply.isPending && !isLoading),
      label: response === "accepted" ? "Accept" : "Decline",
      onPress: () =>
        reply.mutate({
          params: buildSessionParams(session.id),
          body: { response },
        }),
    };
  }

  if (session.ownResponse === null) {
    return session.participantCount < MAX_PARTICIPANT_COUNT ? (
      <Button
        {...getButtonProps("accepted")}
        icon="user-plus"
        label="Add me to this session"
      />
    ) : (
      <Notice icon="users" message="This session is full." tone="muted" />
    );
  }
  if (session.ownResponse === "pending") {
    return (
      <ButtonRow>
        <Button {...getButtonProps("declined")} variant="secondary" />
        <Button {...getButtonProps("accepted")} />
      </ButtonRow>
    );
  }
  const { title, icon, tone, alternative } =
    REPLY_SUMMARIES[session.ownResponse];
  return (
    <ToneView className="rounded-sheet pr-1.5 pl-4" tone={tone}>
      <ListRow
        action={
          <Button
            {...getButtonProps(alternative)}
            isCompact
            variant="secondary"
          />
        }
        leading={<Icon name={icon} />}
        title={title}
      />
    </ToneView>
  );
}
