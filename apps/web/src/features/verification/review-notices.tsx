import { VERIFICATION_STATUS_TAGS } from "@sutura/domain/verification";
import { Check, Copy, RotateCcw, TriangleAlert } from "lucide-react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Timestamp } from "@/components/ui/timestamp";
import { api } from "@/lib/api/client";
import {
  invalidateVerifications,
  type VerificationReview,
} from "./review-queries";

const MISMATCH_MESSAGES = {
  active:
    "The name differs from the NPI registry. Compare it with the licence.",
  organization: "This NPI belongs to an organization, not to a person.",
  deactivated: "The registry lists this NPI as deactivated.",
  not_found: "The registry has no record of this NPI.",
};

interface ReviewProps {
  review: VerificationReview;
}

function RegistryNotice({ review: { request, registryStatus } }: ReviewProps) {
  const registryCheck = api.useMutation(
    "post",
    "/staff/verification-requests/{request_id}/registry-check",
    {
      onSuccess: invalidateVerifications,
    }
  );

  if (request.registryMatch) {
    return (
      <Notice icon={Check} tone="primary">
        The name matches the NPI registry.
      </Notice>
    );
  }
  if (registryStatus) {
    return (
      <Notice icon={TriangleAlert}>{MISMATCH_MESSAGES[registryStatus]}</Notice>
    );
  }
  return (
    <Notice role="status" tone="muted">
      {registryCheck.isSuccess
        ? "The NPI registry still isn’t answering."
        : "The NPI registry didn’t answer when this was submitted."}
      {request.status === "pending" ? (
        <Button
          className="ml-2 h-5 px-0 align-top"
          isLoading={registryCheck.isPending}
          onClick={() =>
            registryCheck.mutate({
              params: { path: { request_id: request.id } },
            })
          }
          variant="link"
        >
          Check again
        </Button>
      ) : null}
    </Notice>
  );
}

export function ReviewNotices({ review }: ReviewProps) {
  const { request, duplicateEmails, previousReason } = review;
  const statusTag = VERIFICATION_STATUS_TAGS[request.status];

  return (
    <>
      {request.reviewedAt ? (
        <Notice tone={statusTag.tone}>
          {request.isRevoked ? "Revoked" : statusTag.label} on{" "}
          <Timestamp time={request.reviewedAt} />. {request.reason}
        </Notice>
      ) : null}
      {duplicateEmails.length > 0 ? (
        <Notice icon={Copy} tone="destructive">
          The same number was also submitted by {duplicateEmails.join(", ")}.
        </Notice>
      ) : null}
      {request.npi ? <RegistryNotice review={review} /> : null}
      {previousReason ? (
        <Notice icon={RotateCcw} tone="info">
          Resubmitted after this note: “{previousReason}”
        </Notice>
      ) : null}
    </>
  );
}
