import { REVIEW_LIST_OPTIONS, REVIEW_LISTS } from "@sutura/domain/case-reviews";
import { keepPreviousData } from "@tanstack/react-query";
import { getRouteApi } from "@tanstack/react-router";
import { SquareCheckBig } from "lucide-react";
import { DataTable } from "@/components/ui/data-table";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { CasePanel } from "@/features/cases/case-panel";
import { api } from "@/lib/api/client";
import { useUpdateFilters } from "@/lib/search-params";
import { REVIEW_COLUMNS } from "./review-columns";

const route = getRouteApi("/_app/_shell/_provider/reviews");

export function ReviewsPage() {
  const { list = "pending", cursor, caseId } = route.useSearch();
  const updateFilters = useUpdateFilters();
  const reviewsQuery = api.useQuery(
    "get",
    "/case-reviews",
    { params: { query: { cursor, isDecided: list === "decided" } } },
    { placeholderData: keepPreviousData }
  );

  return (
    <>
      <PageHeader overline="From your colleagues" title="Reviews">
        <SegmentedControl
          label="Reviews"
          onChange={(value) => updateFilters({ list: value })}
          options={REVIEW_LIST_OPTIONS}
          value={list}
        />
      </PageHeader>
      <DataTable
        columns={REVIEW_COLUMNS}
        emptyState={
          <EmptyState
            icon={SquareCheckBig}
            message={REVIEW_LISTS[list].emptyMessage}
            title={REVIEW_LISTS[list].emptyTitle}
          />
        }
        label={REVIEW_LISTS[list].label}
        query={reviewsQuery}
      />
      {caseId ? <CasePanel caseId={caseId} /> : null}
    </>
  );
}
