import {
  CASE_REVIEW_STATUS_LABELS,
  CASE_ROLE_LABELS,
} from "@sutura/domain/cases";
import { formatCount } from "@sutura/domain/text";
import { keepPreviousData } from "@tanstack/react-query";
import { getRouteApi, Link } from "@tanstack/react-router";
import { SearchX } from "lucide-react";
import { Button } from "@/components/ui/button";
import { DataTable } from "@/components/ui/data-table";
import { EmptyState } from "@/components/ui/empty-state";
import { buildOptions, Select } from "@/components/ui/input";
import { PageHeader } from "@/components/ui/page-header";
import { SearchInput } from "@/components/ui/search-input";
import { api } from "@/lib/api/client";
import { useUpdateFilters } from "@/lib/search-params";
import { CASE_COLUMNS } from "./case-columns";
import { CasePanel } from "./case-panel";
import { resolveDateSelection } from "./date-range";
import { DateRangePicker } from "./date-range-picker";
import { ExportMenu } from "./export-menu";
import { EmptyLogbook, NewCaseButton } from "./new-case-actions";
import { OUTCOME_OPTIONS } from "./outcome-options";
import { caseSortSchema } from "./search-schemas";
import { useToday } from "./use-today";

const route = getRouteApi("/_app/_shell/_provider/cases");

function CaseFilters() {
  const search = route.useSearch();
  const updateFilters = useUpdateFilters();
  return (
    <div className="mb-1 grid grid-cols-3 gap-2.5 xl:grid-cols-5">
      <SearchInput
        className="col-span-full xl:col-span-2"
        label="Search by procedure or code"
        onChange={(q) => updateFilters({ q })}
        value={search.q}
      />
      <Select
        aria-label="Filter by role"
        emptyLabel="Any role"
        onChange={(role) => updateFilters({ role })}
        options={buildOptions(CASE_ROLE_LABELS)}
        value={search.role}
      />
      <Select
        aria-label="Filter by outcome"
        emptyLabel="Any outcome"
        onChange={(outcome) => updateFilters({ outcome })}
        options={OUTCOME_OPTIONS}
        value={search.outcome}
      />
      <Select
        aria-label="Filter by review"
        emptyLabel="Any review"
        onChange={(reviewStatus) => updateFilters({ reviewStatus })}
        options={buildOptions({
          ...CASE_REVIEW_STATUS_LABELS,
          none: "Not reviewed",
        })}
        value={search.reviewStatus}
      />
    </div>
  );
}

function NoMatchingCases() {
  return (
    <EmptyState
      icon={SearchX}
      message="No case matches this search and these filters."
      title="No results"
    >
      <Button asChild variant="secondary">
        <Link to="/cases">Clear filters</Link>
      </Button>
    </EmptyState>
  );
}

export function CasesPage() {
  const search = route.useSearch();
  const updateFilters = useUpdateFilters();
  const dateSelection = resolveDateSelection(search, "all_time", useToday());
  const {
    q,
    role,
    outcome,
    reviewStatus,
    cursor,
    sort = "date",
    order = "desc",
  } = search;
  const filters = { q, role, outcome, reviewStatus, ...dateSelection.range };
  const isFiltered = Object.values(filters).some(Boolean);
  const casesQuery = api.useQuery(
    "get",
    "/cases",
    { params: { query: { ...filters, sort, order, cursor } } },
    { placeholderData: keepPreviousData }
  );
  const totalCount = casesQuery.data?.totalCount;

  return (
    <>
      <PageHeader
        overline={
          totalCount
            ? formatCount(totalCount, isFiltered ? "matching case" : "case")
            : "Your logbook"
        }
        title="Cases"
      >
        <DateRangePicker {...dateSelection} />
        <ExportMenu filters={filters} />
        <NewCaseButton />
      </PageHeader>
      <DataTable
        columns={CASE_COLUMNS}
        emptyState={
          isFiltered || cursor ? <NoMatchingCases /> : <EmptyLogbook />
        }
        header={<CaseFilters />}
        label="Cases"
        onSortChange={({ id, desc }) =>
          updateFilters({
            sort: caseSortSchema.parse(id),
            order: desc ? "desc" : "asc",
          })
        }
        query={casesQuery}
        sort={{ id: sort, desc: order === "desc" }}
      />
      {search.caseId ? <CasePanel caseId={search.caseId} /> : null}
    </>
  );
}
