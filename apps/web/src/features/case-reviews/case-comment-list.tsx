import type { Page } from "@sutura/api/types";
import { formatAge } from "@sutura/domain/time";
import { Button } from "@/components/ui/button";
import { QueryFallback } from "@/components/ui/query-fallback";
import { UserName } from "@/components/ui/user-name";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";

interface CaseCommentListProps {
  caseId: string;
}

export function CaseCommentList({ caseId }: CaseCommentListProps) {
  const { timezone } = useCurrentUser();
  const commentsQuery = api.useInfiniteQuery(
    "get",
    "/cases/{case_id}/comments",
    { params: { path: { case_id: caseId } } },
    {
      initialPageParam: null,
      getNextPageParam: (page: Page<unknown>) => page.nextCursor,
    }
  );
  const comments = commentsQuery.data?.pages.flatMap((page) => page.items);

  if (!comments) {
    return <QueryFallback query={commentsQuery} skeleton={null} />;
  }
  return (
    <>
      <ul aria-label="Comments" className="flex flex-col gap-2 empty:hidden">
        {comments.map((comment) => (
          <li className="rounded-tile bg-muted px-4 py-3" key={comment.id}>
            <div className="flex items-center gap-2 text-caption">
              <UserName user={comment.author} />
              <span className="shrink-0 text-muted-foreground">
                {formatAge(comment.createdAt, timezone)}
              </span>
            </div>
            <p className="wrap-anywhere mt-1 whitespace-pre-wrap" dir="auto">
              {comment.text}
            </p>
          </li>
        ))}
      </ul>
      {commentsQuery.hasNextPage ? (
        <Button
          isLoading={commentsQuery.isFetchingNextPage}
          onClick={() => commentsQuery.fetchNextPage()}
          variant="link"
        >
          Show newer comments
        </Button>
      ) : null}
    </>
  );
}
