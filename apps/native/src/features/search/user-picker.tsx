import type { Schemas } from "@sutura/api/types";
import { formatCount } from "@sutura/domain/text";
import { ScrollView, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { CheckMark } from "@/components/ui/checkbox";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { PressableScale } from "@/components/ui/pressable-scale";
import { RemovableChip } from "@/components/ui/removable-chip";
import { SearchField } from "@/components/ui/search-field";
import { UserName } from "@/components/ui/user-name";
import { useSearchText } from "./use-search-text";
import { type UserFilter, UserOptionList } from "./user-option-list";

type User = Schemas["UserSummary"];

export interface UserSelection extends UserFilter {
  maxCount?: number;
  selectedUsers: User[];
}

export interface UserPickerProps extends UserSelection {
  onChange: (users: User[]) => void;
}

/** Searches for and selects several people. It fills its parent and scrolls by itself. */
export function UserPicker({
  selectedUsers,
  onChange,
  maxCount = Number.POSITIVE_INFINITY,
  ...filter
}: UserPickerProps) {
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const isAtLimit = selectedUsers.length >= maxCount;

  function removeUser(user: User) {
    onChange(selectedUsers.filter(({ id }) => id !== user.id));
  }

  function renderOption(user: User) {
    const isSelected = selectedUsers.some(({ id }) => id === user.id);
    return (
      <PressableScale
        aria-checked={isSelected}
        disabled={isAtLimit && !isSelected}
        onPress={() =>
          isSelected ? removeUser(user) : onChange([...selectedUsers, user])
        }
        role="checkbox"
      >
        <ListRow
          leading={<Avatar user={user} />}
          subtitle={user.headline}
          title={<UserName user={user} />}
          trailing={<CheckMark isChecked={isSelected} />}
        />
      </PressableScale>
    );
  }

  return (
    <View className="flex-1 gap-2">
      <SearchField
        label="Search people"
        onChange={setSearchText}
        value={searchText}
      />
      {selectedUsers.length > 0 ? (
        <View>
          {/* The reversed row keeps the newest choice in view. */}
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          >
            <View className="flex-row-reverse gap-2">
              {selectedUsers.map((user) => (
                <RemovableChip
                  key={user.id}
                  label={user.displayName}
                  onRemove={() => removeUser(user)}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      ) : null}
      {isAtLimit ? (
        <Notice
          icon="users"
          message={`You can choose up to ${formatCount(maxCount, "person", "people")}.`}
          tone="warning"
        />
      ) : null}
      <UserOptionList
        renderOption={renderOption}
        searchQuery={searchQuery}
        {...filter}
      />
    </View>
  );
}
