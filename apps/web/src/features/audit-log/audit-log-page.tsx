import { getZoneCity } from "@sutura/domain/time";
import { keepPreviousData } from "@tanstack/react-query";
import { getRouteApi } from "@tanstack/react-router";
import { List, X } from "lucide-react";
import { Button } from "@/components/ui/button";
import { DataTable } from "@/components/ui/data-table";
import { EmptyState } from "@/components/ui/empty-state";
import { Select } from "@/components/ui/input";
import { PageHeader } from "@/components/ui/page-header";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useUpdateFilters } from "@/lib/search-params";
import { AUDIT_ACTION_OPTIONS } from "./audit-actions";
import { AUDIT_COLUMNS } from "./audit-columns";

const route = getRouteApi("/_app/_shell/staff/audit-log");

export function AuditLogPage() {
  const { action, actorId, cursor } = route.useSearch();
  const { timezone } = useCurrentUser();
  const updateFilters = useUpdateFilters();
  const eventsQuery = api.useQuery(
    "get",
    "/staff/audit-events",
    { params: { query: { action, actorId, cursor } } },
    // Nearly every action in the console adds an event, so a cached page is never fresh.
    { placeholderData: keepPreviousData, staleTime: 0 }
  );

  return (
    <>
      <PageHeader
        overline={`Times in ${getZoneCity(timezone)}`}
        title="Audit log"
      >
        {actorId ? (
          <Button
            icon={X}
            onClick={() => updateFilters({ actorId: undefined })}
            variant="secondary"
          >
            Clear member filter
          </Button>
        ) : null}
        <Select
          aria-label="Event"
          emptyLabel="All events"
          onChange={(nextAction) => updateFilters({ action: nextAction })}
          options={AUDIT_ACTION_OPTIONS}
          value={action}
        />
      </PageHeader>
      <DataTable
        columns={AUDIT_COLUMNS}
        emptyState={
          <EmptyState
            icon={List}
            message="Nothing in the log matches these filters."
            title="No events"
          />
        }
        label="Audit events"
        query={eventsQuery}
      />
    </>
  );
}
