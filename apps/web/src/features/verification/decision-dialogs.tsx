import { zodResolver } from "@hookform/resolvers/zod";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { buildTextSchema } from "@sutura/domain/text";
import { Check, TriangleAlert } from "lucide-react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { Dialog, DialogFooter } from "@/components/ui/dialog";
import { TextareaField } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { submitOnModifiedEnter } from "@/features/review-queue/use-shortcut";
import { confirmDiscard } from "@/lib/forms/use-discard-guard";
import type { VerificationReview } from "./review-queries";

export type Decision =
  | { action: "approve" }
  | { action: "reject" | "revoke"; reason: string };

const REASON_LIMITS = FIELD_LIMITS.VerificationRefusal.reason;

const COMMON_REASONS = {
  Unreadable:
    "We couldn’t read your document. Please send a sharper photo of the whole page.",
  Expired: "The licence you sent has expired. Please send your current one.",
  "Details differ":
    "The name or number on your document differs from what you entered.",
  "Not a licence":
    "The document you sent isn’t a licence or a registration certificate.",
};

const refusalSchema = z.object({
  reason: buildTextSchema(REASON_LIMITS, "Give a reason."),
});

interface DecisionDialogProps {
  isSubmitting: boolean;
  onClose: () => void;
  onSubmit: (decision: Decision) => void;
  review: VerificationReview;
}

export function ApprovalDialog({
  review,
  isSubmitting,
  onSubmit,
  onClose,
}: DecisionDialogProps) {
  const warningFlags = review.flags.filter(
    (flag) => flag === "duplicate" || flag === "mismatch"
  );
  return (
    <Dialog
      className="max-w-md"
      description="They get the verified badge, and can host sessions, log cases and run groups."
      onClose={onClose}
      title={`Approve ${review.request.legalName}?`}
    >
      {warningFlags.length > 0 ? (
        <Notice icon={TriangleAlert}>
          This request is flagged as a {warningFlags.join(" and a ")}.
        </Notice>
      ) : null}
      <DialogFooter>
        <Button onClick={onClose} variant="secondary">
          Cancel
        </Button>
        <Button
          autoFocus
          icon={Check}
          isLoading={isSubmitting}
          onClick={() => onSubmit({ action: "approve" })}
        >
          Approve
        </Button>
      </DialogFooter>
    </Dialog>
  );
}

export function RefusalDialog({
  action,
  review,
  isSubmitting,
  onSubmit,
  onClose,
}: DecisionDialogProps & { action: "reject" | "revoke" }) {
  const form = useForm({
    resolver: zodResolver(refusalSchema),
    defaultValues: { reason: "" },
  });
  const verb = action === "reject" ? "Reject" : "Revoke";

  function fillReason(reason: string) {
    form.setValue("reason", reason, { shouldValidate: true });
    form.setFocus("reason");
  }

  // useDiscardGuard would also block the move to the next request after a decision.
  async function requestClose() {
    const isDirty = form.getValues("reason").trim() !== "";
    if (!isDirty || (await confirmDiscard("Your reason hasn’t been sent."))) {
      onClose();
    }
  }

  return (
    <Dialog
      description={
        action === "reject"
          ? "They see your reason, and can submit again."
          : "They see your reason, and lose the badge and Provider features. Their upcoming sessions are cancelled."
      }
      onClose={requestClose}
      title={`${verb} ${review.request.legalName}’s verification?`}
    >
      <form
        className="flex flex-col gap-3"
        onSubmit={form.handleSubmit(({ reason }) =>
          onSubmit({ action, reason })
        )}
      >
        <TextareaField
          control={form.control}
          label="Reason"
          maxLength={REASON_LIMITS.maxLength}
          name="reason"
          onKeyDown={submitOnModifiedEnter}
          placeholder="Write one or choose below. Ctrl or ⌘ + Enter sends."
        />
        <div className="flex flex-wrap gap-2">
          {Object.entries(COMMON_REASONS).map(([label, reason]) => (
            <Button
              key={label}
              onClick={() => fillReason(reason)}
              size="small"
              variant="secondary"
            >
              {label}
            </Button>
          ))}
        </div>
        <DialogFooter className="pt-3">
          <Button onClick={requestClose} variant="secondary">
            Cancel
          </Button>
          <Button isLoading={isSubmitting} type="submit" variant="destructive">
            {verb}
          </Button>
        </DialogFooter>
      </form>
    </Dialog>
  );
}
