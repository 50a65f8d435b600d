import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { getErrorMessage } from "@sutura/domain/error-messages";
import { buildTextSchema } from "@sutura/domain/text";
import { useMutation } from "@tanstack/react-query";
import { Send } from "lucide-react";
import { useRef, useState } from "react";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Textarea } from "@/components/ui/input";
import { showToast } from "@/components/ui/toast";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { ShortcutHints } from "@/features/review-queue/queue-layout";
import {
  submitOnModifiedEnter,
  useShortcut,
} from "@/features/review-queue/use-shortcut";
import { api, apiClient } from "@/lib/api/client";
import { invalidateTickets, type StaffTicket } from "./ticket-queries";

const replySchema = buildTextSchema(
  FIELD_LIMITS.TicketReplyRequest.text,
  "Write a reply first."
);

export interface ReplyDraft {
  /** Changes with the text, so that only a retry is deduplicated. */
  clientId: string;
  text: string;
}

export interface TicketReplyFormProps {
  draft: ReplyDraft | undefined;
  onDraftChange: (draft: ReplyDraft | undefined) => void;
  onStatusChange: () => void;
  ticket: StaffTicket;
}

export function TicketReplyForm({
  ticket,
  draft,
  onDraftChange,
  onStatusChange,
}: TicketReplyFormProps) {
  const params = { path: { ticket_id: ticket.id } };
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  const reply = useMutation({
    mutationFn: ({ text, clientId }: ReplyDraft) =>
      submitCheckedTexts({
        texts: { text },
        submitVerb: "send",
        submit: (fields) =>
          apiClient.POST("/staff/support-tickets/{ticket_id}/replies", {
            params,
            body: { ...fields, clientId },
          }),
      }),
    async onSuccess(response) {
      if (response) {
        onDraftChange(undefined);
        showToast(`Reply sent to ${ticket.user.displayName}.`);
        await invalidateTickets();
      }
    },
    onError: (error) => setErrorMessage(getErrorMessage(error)),
    meta: { hasInlineError: true },
  });
  const closure = api.useMutation(
    "post",
    "/staff/support-tickets/{ticket_id}/close",
    {
      onSuccess() {
        showToast("Ticket closed.");
        return invalidateTickets();
      },
    }
  );

  function changeText(text: string) {
    setErrorMessage(undefined);
    onDraftChange({ text, clientId: crypto.randomUUID() });
  }

  function sendReply() {
    const validationMessage = replySchema.safeParse(draft?.text ?? "").error
      ?.issues[0]?.message;
    setErrorMessage(validationMessage);
    if (draft && !validationMessage) {
      reply.mutate(draft, {
        onSuccess(response) {
          if (response && ticket.status !== "answered") {
            onStatusChange();
          }
        },
      });
    }
  }

  useShortcut("r", () => textareaRef.current?.focus());

  return (
    <form
      className="flex flex-col gap-3"
      onSubmit={(event) => {
        event.preventDefault();
        sendReply();
      }}
    >
      <Field error={errorMessage} label="Reply">
        {(attributes) => (
          <Textarea
            {...attributes}
            onChange={(event) => changeText(event.target.value)}
            onKeyDown={submitOnModifiedEnter}
            placeholder="Ctrl or ⌘ + Enter sends."
            readOnly={reply.isPending}
            ref={textareaRef}
            value={draft?.text ?? ""}
          />
        )}
      </Field>
      <div className="flex flex-wrap items-center justify-end gap-3">
        <ShortcutHints actionsByKey={{ R: "reply" }} />
        <div className="flex gap-3">
          {ticket.status === "closed" ? null : (
            <Button
              isLoading={closure.isPending}
              onClick={() =>
                closure.mutate({ params }, { onSuccess: onStatusChange })
              }
              variant="secondary"
            >
              Close ticket
            </Button>
          )}
          <Button icon={Send} isLoading={reply.isPending} type="submit">
            Send reply
          </Button>
        </div>
      </div>
    </form>
  );
}
