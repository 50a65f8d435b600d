import type { StaticScreenProps } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import type { Schemas } from "@sutura/api/types";
import { hasActiveReviewer } from "@sutura/domain/case-reviews";
import { useRef } from "react";
import { KeyboardAvoidingScreen } from "@/components/ui/keyboard-avoiding-screen";
import { Notice } from "@/components/ui/notice";
import { PaginatedList } from "@/components/ui/paginated-list";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { CaseCommentBar } from "@/features/case-reviews/case-comment-bar";
import { OwnerReviewCard } from "@/features/case-reviews/owner-review-card";
import { ReviewerCard } from "@/features/case-reviews/reviewer-card";
import { useCaseCommentsQuery } from "@/features/case-reviews/use-case-comments-query";
import { CommentLayout } from "@/features/comments/comment-layout";
import { useCurrentUser } from "@/lib/auth/current-user";
import { CaseDetails, CaseDetailsSkeleton } from "./case-details";
import { CaseMenuButton } from "./case-menu-button";
import { useQueuedCases } from "./case-outbox";
import { useCaseQuery } from "./case-queries";

/** Shows a case to its owner or to its reviewer. */
export function CaseDetailScreen({
  route,
}: StaticScreenProps<{ caseId: string }>) {
  const { caseId } = route.params;
  const currentUser = useCurrentUser();
  const caseQuery = useCaseQuery(caseId);
  const commentsQuery = useCaseCommentsQuery(caseId);
  const hasQueuedEdit = useQueuedCases().some(({ id }) => id === caseId);
  const listRef = useRef<FlashListRef<Schemas["CaseCommentResponse"]>>(null);
  const caseLog = getAvailableData(caseQuery);

  if (!caseLog) {
    return (
      <ScrollScreen title="Case">
        <QueryFallback query={caseQuery} skeleton={<CaseDetailsSkeleton />} />
      </ScrollScreen>
    );
  }
  const isOwner = caseLog.ownerId === currentUser.id;
  return (
    <KeyboardAvoidingScreen>
      <TopBar
        action={isOwner ? <CaseMenuButton caseLog={caseLog} /> : null}
        title={isOwner ? "Case" : "Case review"}
      />
      <PaginatedList
        emptyState={null}
        header={
          <>
            {hasQueuedEdit ? (
              <Notice
                icon="clock"
                message="Your changes show here once they’ve synced."
                tone="warning"
              />
            ) : null}
            <CaseDetails caseLog={caseLog} />
            {isOwner ? (
              <OwnerReviewCard caseLog={caseLog} />
            ) : (
              <ReviewerCard caseLog={caseLog} />
            )}
            {commentsQuery.data?.pages[0]?.items.length ? (
              <Text variant="section">Comments</Text>
            ) : null}
          </>
        }
        listRef={listRef}
        onRefresh={caseQuery.refetch}
        query={commentsQuery}
        renderItem={(comment) => <CommentLayout comment={comment} />}
        skeleton={null}
      />
      {hasActiveReviewer(caseLog) ? (
        <CaseCommentBar
          caseId={caseId}
          onSent={() =>
            requestAnimationFrame(() => listRef.current?.scrollToEnd())
          }
        />
      ) : null}
    </KeyboardAvoidingScreen>
  );
}
