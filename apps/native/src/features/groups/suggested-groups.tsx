import { View } from "react-native";
import { ListHeading } from "@/components/ui/list-heading";
import { CardRowSkeletons } from "@/components/ui/skeleton";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { GroupCard } from "./group-card";

const SUGGESTION_COUNT = 3;

/** Renders nothing when there is no group to suggest, or the suggestions cannot be loaded. */
export function SuggestedGroups() {
  const suggestionsQuery = api.useInfiniteQuery(
    "get",
    "/me/suggested-groups",
    { params: { query: { limit: SUGGESTION_COUNT } } },
    PAGINATION_OPTIONS
  );
  const groups = suggestionsQuery.data?.pages[0]?.items ?? [];

  if (groups.length === 0 && !suggestionsQuery.isLoading) {
    return null;
  }
  return (
    <View className="mt-2 gap-3">
      <ListHeading>Suggested groups</ListHeading>
      {suggestionsQuery.isLoading ? (
        <CardRowSkeletons count={SUGGESTION_COUNT} />
      ) : (
        groups.map((group) => <GroupCard group={group} key={group.id} />)
      )}
    </View>
  );
}
