import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { MessageBar } from "@/components/ui/message-bar";
import { type Draft, useDraft } from "@/features/drafts/use-draft";
import { useIsOnline } from "@/lib/api/connectivity";
import { submitCheckedTexts } from "./submit-checked-texts";

interface CheckedMessageBarProps<Result> {
  characterLimit: number;
  draftKey: string;
  isCase?: boolean;
  label: string;
  onSent: (result: Result) => unknown;
  submit: (body: Schemas["CommentCreateRequest"]) => Promise<Result>;
}

/** A MessageBar that keeps its draft, and shows the identifier warning when it sends. */
export function CheckedMessageBar<Result extends object>({
  draftKey,
  isCase,
  submit,
  onSent,
  ...barProps
}: CheckedMessageBarProps<Result>) {
  const isOnline = useIsOnline();
  const { draft, setText, discardSentDraft } = useDraft(draftKey);
  const send = useMutation({
    mutationFn: ({ text, clientId }: Draft) =>
      submitCheckedTexts({
        texts: { text },
        submitVerb: "send",
        isCase,
        submit: (fields) => submit({ ...fields, clientId }),
      }),
    async onSuccess(result, sentDraft) {
      if (!result) {
        return;
      }
      discardSentDraft(sentDraft);
      await onSent(result);
    },
  });

  return (
    <MessageBar
      {...barProps}
      isSendDisabled={!(isOnline && draft.text.trim()) || send.isPending}
      onChange={setText}
      onSend={() => send.mutate(draft)}
      text={draft.text}
    />
  );
}
