import type { StaticScreenProps } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { CardRowSkeletons } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { UserRow } from "@/components/ui/user-row";
import { api, apiClient } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import {
  buildGroupRequest,
  buildMemberRequest,
  type GroupMember,
  invalidateGroups,
  useGroupQuery,
} from "./group-queries";

const DECISIONS = [
  { decision: "decline", label: "Decline", variant: "secondary" },
  { decision: "approve", label: "Approve", variant: "primary" },
] as const;

interface JoinRequestCardProps {
  groupId: string;
  requester: GroupMember;
}

function JoinRequestCard({ groupId, requester }: JoinRequestCardProps) {
  const isOnline = useIsOnline();
  const review = useMutation({
    mutationFn: (decision: "approve" | "decline") =>
      apiClient.POST(
        `/groups/{group_id}/join-requests/{user_id}/${decision}`,
        buildMemberRequest(groupId, requester.id)
      ),
    // A refusal means that the request was cancelled, or that another manager has decided.
    onSettled: invalidateGroups,
  });
  const pendingDecision = review.isPending ? review.variables : undefined;

  return (
    <Card className="gap-1 px-4 pt-2 pb-4">
      <UserRow user={requester.user} />
      <ButtonRow>
        {DECISIONS.map(({ decision, label, variant }) => (
          <Button
            accessibilityLabel={`${label} ${requester.user?.displayName}`}
            isCompact
            isDisabled={
              !isOnline || (review.isPending && pendingDecision !== decision)
            }
            isLoading={pendingDecision === decision}
            key={decision}
            label={label}
            onPress={() => review.mutate(decision)}
            variant={variant}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

export function JoinRequestsScreen({
  route,
}: StaticScreenProps<{ groupId: string }>) {
  const { groupId } = route.params;
  const group = useGroupQuery(groupId).data;
  const requestsQuery = api.useInfiniteQuery(
    "get",
    "/groups/{group_id}/join-requests",
    buildGroupRequest(groupId),
    PAGINATION_OPTIONS
  );

  return (
    <Screen>
      <TopBar title="Join requests" />
      <PaginatedList
        emptyState={
          <EmptyState
            icon="user-check"
            message="We’ll notify you when someone asks to join."
            title="Nobody is waiting"
          />
        }
        header={group ? <Text variant="section">{group.name}</Text> : null}
        query={requestsQuery}
        renderItem={(requester) => (
          <JoinRequestCard
            groupId={groupId}
            key={requester.id}
            requester={requester}
          />
        )}
        skeleton={<CardRowSkeletons />}
      />
    </Screen>
  );
}
