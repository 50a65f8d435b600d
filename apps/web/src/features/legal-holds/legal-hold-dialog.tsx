import { zodResolver } from "@hookform/resolvers/zod";
import { hasErrorCode } from "@sutura/api/api-error";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { emailSchema } from "@sutura/domain/credentials";
import { buildTextSchema } from "@sutura/domain/text";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { Dialog, DialogFooter } from "@/components/ui/dialog";
import { TextareaField, TextField } from "@/components/ui/field";
import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";
import { showFormError } from "@/lib/forms/show-form-error";
import { useDiscardGuard } from "@/lib/forms/use-discard-guard";

const REASON_LIMITS = FIELD_LIMITS.LegalHoldCreateRequest.reason;

const legalHoldSchema = z.object({
  email: emailSchema,
  reason: buildTextSchema(REASON_LIMITS, "Give the legal reason."),
});

export function LegalHoldDialog({ onClose }: { onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(legalHoldSchema),
    defaultValues: { email: "", reason: "" },
  });
  const requestClose = useDiscardGuard(form.formState.isDirty, onClose);
  const creation = api.useMutation("post", "/staff/legal-holds", {
    async onSuccess() {
      await invalidateRoutes("/staff/legal-holds");
      onClose();
    },
    onError: (error) =>
      hasErrorCode(error, "not_found")
        ? form.setError("email", { message: "No account uses this address." })
        : showFormError(form, error),
    meta: { hasInlineError: true },
  });

  return (
    <Dialog
      description="The member’s cases will be kept if their account is deleted."
      onClose={requestClose}
      title="Set a legal hold"
    >
      <form
        className="contents"
        noValidate
        onSubmit={form.handleSubmit((body) => creation.mutate({ body }))}
      >
        <TextField
          control={form.control}
          inputMode="email"
          label="Member’s email"
          name="email"
        />
        <TextareaField
          control={form.control}
          hint="Include a reference. It is all that identifies the hold after the account is erased."
          label="Reason"
          maxLength={REASON_LIMITS.maxLength}
          name="reason"
        />
        <DialogFooter>
          <Button onClick={requestClose} variant="secondary">
            Cancel
          </Button>
          <Button isLoading={creation.isPending} type="submit">
            Set hold
          </Button>
        </DialogFooter>
      </form>
    </Dialog>
  );
}
