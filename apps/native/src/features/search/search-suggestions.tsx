import { ScrollView, View } from "react-native";
import { OfflineNotice } from "@/components/ui/notice";
import { SuggestedGroups } from "@/features/groups/suggested-groups";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";

/** What Search offers before anything is typed. */
export function SearchSuggestions() {
  const paddingBottom = useBottomClearance();

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
        <OfflineNotice consequence="Reconnect to search." />
        <SuggestedGroups />
      </View>
    </ScrollView>
  );
}
