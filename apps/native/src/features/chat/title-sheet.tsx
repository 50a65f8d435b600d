import { zodResolver } from "@hookform/resolvers/zod";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { buildTextSchema } from "@sutura/domain/text";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { presentSheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/ui/text-field";
import type { Conversation } from "./conversation-cache";

const TITLE_LIMITS = FIELD_LIMITS.ConversationUpdateRequest.title;
const titleSchema = z.object({
  title: buildTextSchema(TITLE_LIMITS, "Give the chat a name."),
});

interface TitleOptions {
  initialTitle: string;
  saveTitle: (title: string) => Promise<Conversation>;
  submitLabel: string;
}

function TitleForm({
  initialTitle,
  saveTitle,
  submitLabel,
  onSaved,
}: TitleOptions & { onSaved: (conversation: Conversation) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(titleSchema),
    defaultValues: { title: initialTitle },
  });
  const save = useMutation({
    mutationFn: saveTitle,
    onSuccess: onSaved,
    meta: { hasInlineError: true },
  });
  const submitTitle = handleSubmit(
    ({ title }) => save.isPending || save.mutate(title)
  );

  return (
    <>
      <FormTextField
        autoFocus
        characterLimit={TITLE_LIMITS.maxLength}
        control={control}
        label="Chat name"
        name="title"
        onSubmitEditing={() => submitTitle()}
        placeholder="e.g. Cleft team"
        returnKeyType="done"
      />
      <ErrorNotice error={save.error} />
      <Button
        isLoading={save.isPending}
        label={submitLabel}
        onPress={submitTitle}
      />
    </>
  );
}

/** Asks for a group chat's title and saves it. Resolves with undefined when dismissed. */
export function promptForTitle(
  sheetTitle: string,
  options: TitleOptions
): Promise<Conversation | undefined> {
  return presentSheet<Conversation>({
    title: sheetTitle,
    renderContent: (close) => <TitleForm {...options} onSaved={close} />,
  });
}
