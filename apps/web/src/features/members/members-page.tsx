import { keepPreviousData } from "@tanstack/react-query";
import { getRouteApi } from "@tanstack/react-router";
import { Search, Users } from "lucide-react";
import { DataTable } from "@/components/ui/data-table";
import { EmptyState } from "@/components/ui/empty-state";
import { buildOptions } from "@/components/ui/input";
import { PageHeader } from "@/components/ui/page-header";
import { SearchInput } from "@/components/ui/search-input";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { api } from "@/lib/api/client";
import { useUpdateFilters } from "@/lib/search-params";
import { MEMBER_COLUMNS } from "./member-columns";

const route = getRouteApi("/_app/_shell/staff/members");

const STATUS_OPTIONS = buildOptions({ all: "All", suspended: "Suspended" });

export function MembersPage() {
  const { q, status = "all", cursor } = route.useSearch();
  const updateFilters = useUpdateFilters();
  const membersQuery = api.useQuery(
    "get",
    "/staff/members",
    {
      params: { query: { q, cursor, isSuspendedOnly: status === "suspended" } },
    },
    { placeholderData: keepPreviousData }
  );

  return (
    <>
      <PageHeader overline="Staff console" title="Members">
        <SegmentedControl
          label="Status"
          onChange={(nextStatus) => updateFilters({ status: nextStatus })}
          options={STATUS_OPTIONS}
          value={status}
        />
      </PageHeader>
      <DataTable
        columns={MEMBER_COLUMNS}
        emptyState={
          q ? (
            <EmptyState
              icon={Search}
              message="Search by the start of a name (two letters or more), or by a whole email address."
              title="No results"
            />
          ) : (
            <EmptyState
              icon={Users}
              message="Suspended members appear here until you restore them."
              title="Nobody is suspended"
            />
          )
        }
        header={
          <SearchInput
            className="mb-1 max-w-sm"
            label="Name or email address"
            onChange={(text) => updateFilters({ q: text })}
            value={q}
          />
        }
        label="Members"
        query={membersQuery}
      />
    </>
  );
}
