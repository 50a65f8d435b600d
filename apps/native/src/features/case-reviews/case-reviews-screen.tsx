import { useNavigation } from "@react-navigation/native";
import { REVIEW_LIST_OPTIONS, REVIEW_LISTS } from "@sutura/domain/case-reviews";
import { useState } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TopBar } from "@/components/ui/top-bar";
import { UserName } from "@/components/ui/user-name";
import { CaseCard, CaseCardSkeletons } from "@/features/cases/case-card";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { ReviewStatusTag } from "./review-status-tag";

export function CaseReviewsScreen() {
  const navigation = useNavigation();
  const [list, setList] = useState<keyof typeof REVIEW_LISTS>("pending");
  const reviewsQuery = api.useInfiniteQuery(
    "get",
    "/case-reviews",
    { params: { query: { isDecided: list === "decided" } } },
    PAGINATION_OPTIONS
  );

  return (
    <Screen>
      <TopBar title="Reviews" />
      <PaginatedList
        emptyState={
          <EmptyState
            icon="check-square"
            message={REVIEW_LISTS[list].emptyMessage}
            title={REVIEW_LISTS[list].emptyTitle}
          />
        }
        header={
          <SegmentedControl
            label="Reviews"
            onChange={setList}
            options={REVIEW_LIST_OPTIONS}
            value={list}
          />
        }
        query={reviewsQuery}
        renderItem={(item) => (
          <CaseCard
            fields={item}
            onPress={() =>
              navigation.navigate("CaseDetail", { caseId: item.id })
            }
          >
            <View className="max-w-full grow flex-row items-center gap-2">
              <Avatar size={26} user={item.owner} />
              <UserName user={item.owner} variant="caption" />
            </View>
            {list === "decided" ? (
              <ReviewStatusTag status={item.status} />
            ) : null}
          </CaseCard>
        )}
        skeleton={<CaseCardSkeletons />}
      />
    </Screen>
  );
}
