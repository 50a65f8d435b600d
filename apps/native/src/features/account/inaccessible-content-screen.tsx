import type { Schemas } from "@sutura/api/types";
import { formatDate } from "@sutura/domain/time";
import { useMutation } from "@tanstack/react-query";
import { Card } from "@/components/ui/card";
import { confirmAction } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { CardRowSkeletons } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { api, apiClient } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { invalidateRoutes } from "@/lib/api/query-client";
import { useCurrentUser } from "@/lib/auth/current-user";

type Content = Schemas["InaccessibleContentResponse"];

const KIND_LABELS = { post: "Post", comment: "Comment", message: "Message" };

const DELETE_FUNCTIONS: Record<
  Content["kind"],
  (id: string) => Promise<unknown>
> = {
  post: (id) =>
    apiClient.DELETE("/posts/{post_id}", { params: { path: { post_id: id } } }),
  comment: (id) =>
    apiClient.DELETE("/comments/{comment_id}", {
      params: { path: { comment_id: id } },
    }),
  message: (id) =>
    apiClient.DELETE("/messages/{message_id}", {
      params: { path: { message_id: id } },
    }),
};

function ContentCard({ content }: { content: Content }) {
  const { timezone } = useCurrentUser();
  const deletion = useMutation({
    mutationFn: () => DELETE_FUNCTIONS[content.kind](content.id),
    onSuccess: () => invalidateRoutes("/me/inaccessible-content"),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: "trash-2",
      title: `Delete this ${content.kind}?`,
      message: "It will be removed for everyone, with any photos or files.",
      confirmLabel: "Delete for everyone",
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Card className="py-1 pr-1 pl-4">
      <ListRow
        action={
          <IconButton
            icon="trash-2"
            isDisabled={deletion.isPending}
            label={`Delete ${content.kind}`}
            onPress={confirmDeletion}
            variant="plain"
          />
        }
        subtitle={`${KIND_LABELS[content.kind]} · ${formatDate(content.createdAt, timezone)}`}
        title={content.text ?? "Photo or file"}
      />
    </Card>
  );
}

export function InaccessibleContentScreen() {
  const contentQuery = api.useInfiniteQuery(
    "get",
    "/me/inaccessible-content",
    {},
    PAGINATION_OPTIONS
  );
  return (
    <Screen>
      <TopBar title="Posts you can’t open" />
      <PaginatedList
        emptyState={
          <EmptyState
            icon="eye-off"
            message="You can still open everything you’ve written."
            title="Nothing here"
          />
        }
        header={
          <Notice
            icon="shield"
            message="When you leave a group or lose access, your posts, comments and messages stay there. You can delete them here."
          />
        }
        query={contentQuery}
        renderItem={(content) => (
          <ContentCard content={content} key={content.id} />
        )}
        skeleton={<CardRowSkeletons />}
      />
    </Screen>
  );
}
