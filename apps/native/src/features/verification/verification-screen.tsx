import type { Schemas } from "@sutura/api/types";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { OfflineNotice } from "@/components/ui/notice";
import { QueryFallback } from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import {
  HeaderCardSkeleton,
  RowSkeleton,
  SkeletonGroup,
} from "@/components/ui/skeleton";
import { RequestDetails } from "./request-details";
import { useVerificationForm } from "./use-verification-form";
import {
  refreshVerification,
  useVerificationQuery,
} from "./use-verification-query";
import {
  VerificationFields,
  VerificationFormFooter,
} from "./verification-fields";
import { VerificationHeader } from "./verification-header";
import { VerificationTimeline } from "./verification-timeline";

const SCREEN_TITLE = "Verification";

function VerificationSkeleton() {
  return (
    <SkeletonGroup>
      <HeaderCardSkeleton className="mb-3 h-44" />
      <Card className="gap-3 p-4">
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </Card>
    </SkeletonGroup>
  );
}

function SubmissionScreen({
  verification,
}: {
  verification: Schemas["VerificationResponse"];
}) {
  const verificationForm = useVerificationForm(verification.latestRequest);
  return (
    <ScrollScreen
      footer={<VerificationFormFooter verificationForm={verificationForm} />}
      title={SCREEN_TITLE}
    >
      <VerificationHeader {...verification} />
      <VerificationFields verificationForm={verificationForm} />
    </ScrollScreen>
  );
}

export function VerificationScreen() {
  const verificationQuery = useVerificationQuery();
  const verification = verificationQuery.data;

  if (!verification) {
    return (
      <ScrollScreen title={SCREEN_TITLE}>
        <QueryFallback
          query={verificationQuery}
          skeleton={<VerificationSkeleton />}
        />
      </ScrollScreen>
    );
  }
  const { status, latestRequest } = verification;
  if (status === "none" || status === "rejected") {
    return <SubmissionScreen verification={verification} />;
  }
  return (
    <ScrollScreen
      action={
        status === "pending" ? (
          <IconButton
            icon="refresh-cw"
            isDisabled={verificationQuery.isFetching}
            label="Refresh"
            onPress={refreshVerification}
          />
        ) : null
      }
      title={SCREEN_TITLE}
    >
      <OfflineNotice />
      <VerificationHeader {...verification} />
      {latestRequest ? (
        <>
          <VerificationTimeline request={latestRequest} />
          <RequestDetails request={latestRequest} />
        </>
      ) : null}
    </ScrollScreen>
  );
}
