import type { StaticScreenProps } from "@react-navigation/native";
import { View } from "react-native";
import { KeyboardAvoidingScreen } from "@/components/ui/keyboard-avoiding-screen";
import { Notice } from "@/components/ui/notice";
import { SearchField } from "@/components/ui/search-field";
import { TopBar } from "@/components/ui/top-bar";
import { useSearchText } from "@/features/search/use-search-text";
import { useCurrentUser } from "@/lib/auth/current-user";
import { GroupLoader } from "./group-loader";
import { MemberList } from "./member-list";

export function GroupMembersScreen({
  route,
}: StaticScreenProps<{ groupId: string }>) {
  const currentUser = useCurrentUser();
  const { searchText, setSearchText, searchQuery } = useSearchText();

  return (
    <GroupLoader groupId={route.params.groupId} title="Members">
      {(group) => (
        <KeyboardAvoidingScreen>
          <TopBar title="Members" />
          <View className="px-4 pt-1 pb-2">
            <SearchField
              label="Search members"
              onChange={setSearchText}
              value={searchText}
            />
          </View>
          <MemberList
            group={group}
            header={
              group.ownerId === currentUser.id ? (
                <Notice
                  icon="key"
                  message="Open a verified member’s options to make them a manager or the owner."
                />
              ) : null
            }
            searchQuery={searchQuery}
          />
        </KeyboardAvoidingScreen>
      )}
    </GroupLoader>
  );
}
