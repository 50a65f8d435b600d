import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { HeaderCard } from "@/components/ui/header-card";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { CardSkeletons } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { useCurrentUser } from "@/lib/auth/current-user";
import { MentorCard } from "./mentor-card";
import { FilterButton, FilterChips, NO_FILTERS } from "./mentor-filters";

export function MentorsScreen() {
  const navigation = useNavigation();
  const { isVerified, isOpenToMentoring } = useCurrentUser();
  const [filters, setFilters] = useState(NO_FILTERS);
  const activeFilters = Object.entries(filters).filter(([, value]) => value);
  const hasFilters = activeFilters.length > 0;
  const mentorsQuery = api.useInfiniteQuery(
    "get",
    "/mentors",
    { params: { query: Object.fromEntries(activeFilters) } },
    PAGINATION_OPTIONS
  );

  return (
    <Screen>
      <TopBar title="Mentors" />
      <PaginatedList
        emptyState={
          hasFilters ? (
            <EmptyState
              icon="sliders"
              message="Try fewer filters. A mentor can guide you from any country."
              title="No mentors match"
            >
              <Button
                label="Clear filters"
                onPress={() => setFilters(NO_FILTERS)}
                variant="secondary"
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="compass"
              message="Verified Providers who are open to mentoring will appear here."
              title="No mentors yet"
            />
          )
        }
        header={
          <>
            <HeaderCard
              description="Verified colleagues with time to teach."
              title="Find a mentor"
            >
              <FilterButton filters={filters} onChange={setFilters} />
              {isVerified && !isOpenToMentoring ? (
                <Button
                  isCompact
                  label="Offer to mentor"
                  onPress={() => navigation.navigate("EditProfile")}
                  variant="soft"
                />
              ) : null}
            </HeaderCard>
            {hasFilters ? (
              <FilterChips filters={filters} onChange={setFilters} />
            ) : null}
          </>
        }
        query={mentorsQuery}
        renderItem={(mentor) => <MentorCard mentor={mentor} />}
        skeleton={<CardSkeletons />}
      />
    </Screen>
  );
}
