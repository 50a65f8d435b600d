import { StackActions, useNavigation } from "@react-navigation/native";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { TICKET_TYPE_LABELS, TICKET_TYPES } from "@sutura/domain/support";
import { buildTextSchema } from "@sutura/domain/text";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { ErrorNotice, OfflineNotice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TextField } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import {
  type Draft,
  getDraft,
  updateDraft,
  useDraft,
} from "@/features/drafts/use-draft";
import { SingleAttachmentField } from "@/features/media/single-attachment-field";
import { useAttachmentPicker } from "@/features/media/use-attachment-picker";
import { IdentifierReminder } from "@/features/patient-identifiers/identifier-reminder";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Ticket } from "./ticket-queries";
import { useSubmitTicket } from "./use-submit-ticket";

const DRAFT_KEY = "support-ticket";
const MESSAGE_LIMITS = FIELD_LIMITS.TicketCreateRequest.message;
const TYPE_OPTIONS = TICKET_TYPES.map((value) => ({
  value,
  label: TICKET_TYPE_LABELS[value],
}));
const PLACEHOLDERS: Record<Ticket["type"], string> = {
  issue: "What happened, and what did you expect?",
  suggestion: "What would make Sutura more useful to you?",
  help: "What are you trying to do?",
};

const messageSchema = buildTextSchema(
  MESSAGE_LIMITS,
  `Tell us a little more: at least ${MESSAGE_LIMITS.minLength} characters.`
);

export function NewTicketScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [type, setType] = useState(
    () => getDraft(DRAFT_KEY).ticketType ?? "issue"
  );
  const {
    draft,
    setText,
    addAttachments,
    removeAttachment,
    replaceAttachment,
    discardSentDraft,
  } = useDraft(DRAFT_KEY, { ticketType: type });
  const { submission, progressByPath } = useSubmitTicket(finishTicket);
  const picker = useAttachmentPicker();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const messageError = messageSchema.safeParse(draft.text).error?.issues[0]
    ?.message;

  function changeType(ticketType: Ticket["type"]) {
    setType(ticketType);
    updateDraft(DRAFT_KEY, { ticketType });
  }

  function submitTicket() {
    setWasSubmitted(true);
    if (!messageError) {
      submission.mutate({ ...draft, type });
    }
  }

  function finishTicket(sentDraft: Draft) {
    discardSentDraft(sentDraft);
    showToast("Sent. We’ll notify you when we reply.");
    // A slow upload can finish after the user has left the screen.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo("SupportCenter"));
    }
  }

  return (
    <ScrollScreen
      footer={
        <>
          <OfflineNotice consequence="Your draft is saved. Reconnect to send." />
          <ErrorNotice error={isOnline && submission.error} />
          <Button
            isDisabled={!isOnline || picker.isPreparing}
            isLoading={submission.isPending}
            label={submission.isError ? "Retry" : "Send ticket"}
            onPress={submitTicket}
          />
        </>
      }
      title="New ticket"
    >
      <Field label="Type">
        <SegmentedControl
          label="Type"
          onChange={changeType}
          options={TYPE_OPTIONS}
          value={type}
        />
      </Field>
      <TextField
        characterLimit={MESSAGE_LIMITS.maxLength}
        className="min-h-40"
        error={wasSubmitted ? messageError : undefined}
        hint={draft.text ? "Draft saved on this phone." : undefined}
        label="Message"
        multiline
        onChangeText={setText}
        placeholder={PLACEHOLDERS[type]}
        readOnly={submission.isPending}
        value={draft.text}
      />
      <IdentifierReminder />
      <SingleAttachmentField
        actionLabel="Add a screenshot"
        attachments={draft.attachments}
        description="From your gallery"
        hint="Check that it shows no patient details."
        isGalleryOnly
        label="Screenshot (optional)"
        onAttach={addAttachments}
        onRemove={removeAttachment}
        onReplace={replaceAttachment}
        picker={picker}
        progressByPath={progressByPath}
      />
    </ScrollScreen>
  );
}
