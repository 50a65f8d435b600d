import { zodResolver } from "@hookform/resolvers/zod";
import { CASE_COMMENT_LIMITS } from "@sutura/domain/case-reviews";
import { IDENTIFIER_REMINDER } from "@sutura/domain/patient-identifiers";
import { buildTextSchema } from "@sutura/domain/text";
import { useBlocker } from "@tanstack/react-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { TextareaField } from "@/components/ui/field";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { apiClient } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";
import { showFormError } from "@/lib/forms/show-form-error";
import { confirmDiscard } from "@/lib/forms/use-discard-guard";

const commentSchema = z.object({
  text: buildTextSchema(CASE_COMMENT_LIMITS, "Write a comment first."),
});

interface CaseCommentFormProps {
  caseId: string;
}

export function CaseCommentForm({ caseId }: CaseCommentFormProps) {
  const form = useForm({
    resolver: zodResolver(commentSchema),
    defaultValues: { text: "" },
  });
  // It changes with the text, so that a retry is deduplicated and an edited comment is not.
  const [clientId, setClientId] = useState(() => crypto.randomUUID());
  useBlocker({
    disabled: !form.formState.isDirty,
    shouldBlockFn: async () =>
      !(await confirmDiscard("Your comment hasn’t been sent.")),
  });

  const sendComment = form.handleSubmit(async (texts) => {
    try {
      const response = await submitCheckedTexts({
        texts,
        submitVerb: "send",
        isCase: true,
        submit: (fields) =>
          apiClient.POST("/cases/{case_id}/comments", {
            params: { path: { case_id: caseId } },
            body: { ...fields, clientId },
          }),
      });
      if (response) {
        await invalidateRoutes("/cases/{case_id}/comments");
        form.reset();
      }
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <form
      className="flex flex-col gap-1"
      onChange={() => setClientId(crypto.randomUUID())}
      onSubmit={sendComment}
    >
      <TextareaField
        control={form.control}
        hint={IDENTIFIER_REMINDER}
        label="Add a comment"
        maxLength={CASE_COMMENT_LIMITS.maxLength}
        name="text"
        readOnly={form.formState.isSubmitting}
        rows={2}
      />
      <Button
        className="self-end"
        isLoading={form.formState.isSubmitting}
        type="submit"
        variant="secondary"
      >
        Send comment
      </Button>
    </form>
  );
}
