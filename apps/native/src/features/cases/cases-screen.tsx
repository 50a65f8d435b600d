import { useNavigation } from "@react-navigation/native";
import type { CaseLog } from "@sutura/domain/cases";
import { formatCalendarDate } from "@sutura/domain/time";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListHeading } from "@/components/ui/list-heading";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { TabHeader } from "@/components/ui/tab-header";
import { ReviewsButton } from "@/features/case-reviews/reviews-button";
import { listPageItems } from "@/lib/api/pagination";
import { invalidateRoutes } from "@/lib/api/query-client";
import { useDebouncedValue } from "@/lib/hooks/use-debounced-value";
import { CaseCardSkeletons } from "./case-card";
import { useQueuedCases } from "./case-outbox";
import { CASE_SUMMARY_QUERY } from "./case-queries";
import { CaseSummaryCard } from "./case-summary-card";
import { DashboardNote } from "./dashboard-note";
import { QueuedCaseCard } from "./queued-case-card";
import { SavedCaseCard } from "./saved-case-card";
import { useCaseListQuery } from "./use-case-list-query";

const MAX_SEARCH_LENGTH = 100;

function getMonth(caseLog: CaseLog | undefined): string | undefined {
  return caseLog?.date.slice(0, "yyyy-MM".length);
}

function EmptyLogbook() {
  const navigation = useNavigation();
  return useQueuedCases().length > 0 ? null : (
    <>
      <EmptyState
        icon="clipboard"
        message="Log a case as you leave theatre, with or without a connection."
        title="Your logbook starts here"
      >
        <Button
          label="Log your first case"
          onPress={() => navigation.navigate("CaseEditor")}
        />
      </EmptyState>
      <DashboardNote />
    </>
  );
}

export function CasesScreen() {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState("");
  const appliedSearchText = useDebouncedValue(
    searchText.trim().slice(0, MAX_SEARCH_LENGTH)
  );
  const casesQuery = useCaseListQuery(appliedSearchText);
  const { data: summary } = useQuery(CASE_SUMMARY_QUERY);
  const queuedCases = useQueuedCases();
  const cases = listPageItems(casesQuery.data);
  const monthStartIds = cases
    .filter((item, index) => getMonth(item) !== getMonth(cases[index - 1]))
    .map(({ id }) => id);

  function renderCase(caseLog: CaseLog) {
    return (
      <View className="gap-3">
        {monthStartIds.includes(caseLog.id) ? (
          <ListHeading>
            {formatCalendarDate(caseLog.date, "MMMM yyyy")}
          </ListHeading>
        ) : null}
        <SavedCaseCard caseLog={caseLog} />
      </View>
    );
  }

  return (
    <Screen>
      <TabHeader
        action={
          <View className="flex-row gap-2">
            <ReviewsButton />
            <IconButton
              icon="plus"
              label="New case"
              onPress={() => navigation.navigate("CaseEditor")}
              variant="primary"
            />
          </View>
        }
        overline="Your logbook"
        title="Cases"
      />
      <PaginatedList
        emptyState={
          appliedSearchText ? (
            <EmptyState
              icon="search"
              message="Try another procedure or code."
              title="No results"
            />
          ) : (
            <EmptyLogbook />
          )
        }
        header={
          <>
            {summary?.caseCount === 0 && !searchText ? null : (
              <>
                <CaseSummaryCard summary={summary} />
                <SearchField
                  label="Search cases"
                  onChange={setSearchText}
                  placeholder="Procedure or code"
                  value={searchText}
                />
              </>
            )}
            {queuedCases.length > 0 ? (
              <ListHeading>On this phone</ListHeading>
            ) : null}
            {queuedCases.map((queuedCase) => (
              <QueuedCaseCard key={queuedCase.id} queuedCase={queuedCase} />
            ))}
          </>
        }
        onRefresh={() =>
          invalidateRoutes("/case-summary", "/case-reviews/pending-count")
        }
        query={casesQuery}
        renderItem={renderCase}
        skeleton={<CaseCardSkeletons />}
      />
    </Screen>
  );
}
