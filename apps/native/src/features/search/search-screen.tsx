import {
  CommonActions,
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { SHORT_QUERY_HINT } from "@sutura/domain/search";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FontScaleLimit, useIsLargeText } from "@/components/ui/font-scale";
import { HeaderCard } from "@/components/ui/header-card";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import {
  GroupResults,
  OrganizationResults,
  UserResults,
} from "./search-results";
import { SearchSuggestions } from "./search-suggestions";
import { useSearchText } from "./use-search-text";

const SEGMENTS = [
  { value: "users", label: "Users", Results: UserResults },
  { value: "groups", label: "Groups", Results: GroupResults },
  {
    value: "organizations",
    label: "Organizations",
    Results: OrganizationResults,
  },
] as const;

type SearchParams =
  | { segment: "users" | "groups" | "organizations" }
  | undefined;

export function SearchScreen({ route }: StaticScreenProps<SearchParams>) {
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isLargeText = useIsLargeText();
  // The header does not scroll, so beside a keyboard or large text it would leave no room for results.
  const isHeaderHidden = isKeyboardVisible || isLargeText;
  const { searchText, setSearchText, searchQuery, isTooShort } =
    useSearchText();
  const { value: selectedSegment, Results } =
    SEGMENTS.find(({ value }) => value === route.params?.segment) ??
    SEGMENTS[0];

  function renderContent() {
    if (searchText.trim() === "") {
      return <SearchSuggestions />;
    }
    return isTooShort ? (
      <Text className="p-6 text-center" color="muted-foreground">
        {SHORT_QUERY_HINT}
      </Text>
    ) : (
      <Results searchQuery={searchQuery} />
    );
  }

  return (
    <Screen>
      <View className="gap-3 px-4 py-2">
        {isHeaderHidden ? null : (
          <HeaderCard
            description="Find colleagues, groups and organizations."
            title="Search"
          />
        )}
        <SearchField
          label="Search by name"
          onChange={setSearchText}
          value={searchText}
        />
        <FontScaleLimit>
          <SegmentedControl
            label="Search in"
            onChange={(segment) =>
              navigation.dispatch(CommonActions.setParams({ segment }))
            }
            options={SEGMENTS}
            value={selectedSegment}
          />
        </FontScaleLimit>
      </View>
      {renderContent()}
    </Screen>
  );
}
