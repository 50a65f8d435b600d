import { PROFESSION_LABELS } from "@sutura/domain/verification";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Timestamp } from "@/components/ui/timestamp";
import { api } from "@/lib/api/client";
import { DecisionBar } from "./decision-bar";
import { DocumentViewer } from "./document-viewer";
import { EvidenceTable } from "./evidence-table";
import { ReviewNotices } from "./review-notices";
import type { VerificationReview } from "./review-queries";

interface ReviewPanelProps {
  listedReview: VerificationReview | undefined;
  onDecided: () => void;
  requestId: string;
}

export function ReviewPanel({
  requestId,
  listedReview,
  onDecided,
}: ReviewPanelProps) {
  const reviewQuery = api.useQuery(
    "get",
    "/staff/verification-requests/{request_id}",
    { params: { path: { request_id: requestId } } },
    { initialData: listedReview }
  );
  const review = reviewQuery.data;

  if (!review) {
    return <QueryFallback query={reviewQuery} />;
  }
  const { request, applicant, applicantEmail } = review;
  return (
    <>
      <header className="wrap-anywhere flex flex-wrap items-end justify-between gap-x-6 text-caption text-muted-foreground">
        <div>
          <h2 className="font-medium font-serif text-foreground text-section">
            {request.legalName}
          </h2>
          <p>
            {PROFESSION_LABELS[request.profession]} · {request.countryName} ·
            submitted <Timestamp isDateOnly time={request.createdAt} />
          </p>
        </div>
        <p>
          {applicantEmail}
          {applicant.displayName &&
          applicant.displayName !== request.legalName ? (
            <>
              {" "}
              · shown as <bdi>{applicant.displayName}</bdi>
            </>
          ) : null}
        </p>
      </header>
      <div className="flex min-h-0 flex-1 flex-col gap-3 overflow-y-auto 2xl:flex-row 2xl:gap-5">
        <div className="flex flex-col gap-2 2xl:w-2/5">
          <ReviewNotices review={review} />
          <EvidenceTable review={review} />
        </div>
        <DocumentViewer media={request.document} />
      </div>
      <DecisionBar onDecided={onDecided} review={review} />
    </>
  );
}
