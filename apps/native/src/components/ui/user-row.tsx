import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import type { ReactNode } from "react";
import { Avatar } from "./avatar";
import { ListRow } from "./list-row";
import { UserName } from "./user-name";

interface UserRowProps {
  action?: ReactNode;
  /** Defaults to the user's headline. */
  subtitle?: string;
  trailing?: ReactNode;
  /** Null for a former member. */
  user: Schemas["UserSummary"] | null;
}

/** A person in a list or a byline. It opens their profile. */
export function UserRow({
  user,
  subtitle = user?.headline,
  trailing,
  action,
}: UserRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      action={action}
      leading={<Avatar user={user} />}
      onPress={
        user
          ? () => navigation.navigate("UserProfile", { userId: user.id })
          : undefined
      }
      subtitle={subtitle}
      title={<UserName user={user} />}
      trailing={trailing}
    />
  );
}
