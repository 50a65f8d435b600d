import type { Schemas } from "@sutura/api/types";
import { formatAge } from "@sutura/domain/time";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/components/ui/user-row";
import { useCurrentUser } from "@/lib/auth/current-user";

export function CaseCommentRow({
  comment,
}: {
  comment: Schemas["CaseCommentResponse"];
}) {
  const { timezone } = useCurrentUser();
  return (
    <View>
      <UserRow
        subtitle={formatAge(comment.createdAt, timezone)}
        user={comment.author}
      />
      <Text className="-mt-1 pr-2 pl-14" selectable>
        {comment.text}
      </Text>
    </View>
  );
}
