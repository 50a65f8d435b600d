import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { RowSkeletons } from "@/components/ui/skeleton";
import { UserRow } from "@/components/ui/user-row";
import { NoResults } from "@/features/search/no-results";
import {
  type Group,
  refreshGroupHeader,
  useGroupMembersQuery,
} from "./group-queries";
import { MemberMenuButton } from "./member-menu-button";
import { getRoleLabel } from "./role-label";

interface MemberListProps {
  group: Group;
  header: ReactNode;
  searchQuery?: string;
}

export function MemberList({ group, header, searchQuery }: MemberListProps) {
  return (
    <PaginatedList
      emptyState={
        searchQuery ? (
          <NoResults />
        ) : (
          <EmptyState
            icon="users"
            message="People who join this group will appear here."
            title="Nobody yet"
          />
        )
      }
      header={header}
      onRefresh={refreshGroupHeader}
      query={useGroupMembersQuery(group, searchQuery)}
      renderItem={(member) => (
        <UserRow
          action={
            <MemberMenuButton group={group} key={member.id} member={member} />
          }
          subtitle={[getRoleLabel(group, member.id), member.user?.headline]
            .filter(Boolean)
            .join(" · ")}
          user={member.user}
        />
      )}
      separator="divider"
      skeleton={<RowSkeletons />}
    />
  );
}
