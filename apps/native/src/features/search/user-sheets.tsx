import type { Schemas } from "@sutura/api/types";
import { useState } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { presentSheet } from "@/components/ui/sheet";
import { UserName } from "@/components/ui/user-name";
import { useSearchText } from "./use-search-text";
import { type UserFilter, UserOptionList } from "./user-option-list";
import {
  UserPicker,
  type UserPickerProps,
  type UserSelection,
} from "./user-picker";

type User = Schemas["UserSummary"];

function MultipleUserSheet({
  onChange,
  selectedUsers,
  ...pickerProps
}: UserPickerProps) {
  const [users, setUsers] = useState(selectedUsers);
  return (
    <>
      <UserPicker onChange={setUsers} selectedUsers={users} {...pickerProps} />
      <Button label="Done" onPress={() => onChange(users)} />
    </>
  );
}

function SingleUserSheet({
  onSelect,
  ...filter
}: UserFilter & { onSelect: (user: User) => void }) {
  const { searchText, setSearchText, searchQuery } = useSearchText();
  return (
    <View className="flex-1 gap-2">
      <SearchField
        label="Search people"
        onChange={setSearchText}
        value={searchText}
      />
      <UserOptionList
        renderOption={(user) => (
          <ListRow
            leading={<Avatar user={user} />}
            onPress={() => onSelect(user)}
            subtitle={user.headline}
            title={<UserName user={user} />}
          />
        )}
        searchQuery={searchQuery}
        {...filter}
      />
    </View>
  );
}

/** Opens the picker in a sheet. Resolves with the new selection, or undefined when dismissed. */
export function chooseUsers(
  title: string,
  selection: UserSelection
): Promise<User[] | undefined> {
  return presentSheet<User[]>({
    title,
    isTall: true,
    renderContent: (close) => (
      <MultipleUserSheet onChange={close} {...selection} />
    ),
  });
}

export function chooseUser(
  title: string,
  filter: UserFilter = {}
): Promise<User | undefined> {
  return presentSheet<User>({
    title,
    isTall: true,
    renderContent: (close) => <SingleUserSheet onSelect={close} {...filter} />,
  });
}
