import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { OfflineNotice } from "@/components/ui/notice";
import { SuggestedGroups } from "@/features/groups/suggested-groups";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";

/** What Search offers before anything is typed. */
export function SearchSuggestions() {
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
        <OfflineNotice consequence="Reconnect to search." />
        <Card className="px-3 py-1">
          <ListRow
            hasChevron
            leading={<IconTile icon="compass" tone="solid" />}
            onPress={() => navigation.navigate("Mentors")}
            subtitle="By specialty, language or country"
            title="Find a mentor"
          />
        </Card>
        <SuggestedGroups />
      </View>
    </ScrollView>
  );
}
