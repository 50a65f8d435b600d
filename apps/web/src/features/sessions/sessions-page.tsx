import { getZoneCity } from "@sutura/domain/time";
import { getRouteApi } from "@tanstack/react-router";
import { Video } from "lucide-react";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { Pagination } from "@/components/ui/pagination";
import { QueryFallback } from "@/components/ui/query-fallback";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { SessionRow } from "./session-row";

// Each refetch also advances the time by which the Join buttons open.
const REFETCH_INTERVAL_MS = 15_000;

const route = getRouteApi("/_app/_shell/sessions");

function SessionList() {
  const search = route.useSearch();
  const query = api.useQuery(
    "get",
    "/sessions/upcoming",
    { params: { query: search } },
    { refetchInterval: REFETCH_INTERVAL_MS }
  );

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      {query.data.items.length === 0 ? (
        <EmptyState
          icon={Video}
          message="Schedule one from the Calendar in the Sutura app. Sessions that you host or are invited to appear here."
          title="No upcoming sessions"
        />
      ) : (
        <ul aria-label="Upcoming sessions" className="divide-y px-3">
          {query.data.items.map((session) => (
            <SessionRow
              key={session.id}
              now={new Date(query.dataUpdatedAt)}
              session={session}
            />
          ))}
        </ul>
      )}
      <Pagination nextCursor={query.data.nextCursor} />
    </>
  );
}

export function SessionsPage() {
  const { timezone } = useCurrentUser();
  return (
    <>
      <PageHeader
        overline={`Times in ${getZoneCity(timezone)}`}
        title="Sessions"
      />
      <Card className="p-2">
        <SessionList />
      </Card>
    </>
  );
}
