import type { Schemas } from "@sutura/api/types";
import { formatAge } from "@sutura/domain/time";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/components/ui/user-row";
import { useCurrentUser } from "@/lib/auth/current-user";

interface CommentLayoutProps {
  action?: ReactNode;
  comment: Pick<Schemas["CommentResponse"], "author" | "createdAt" | "text">;
}

/** A comment on a post or on a case. */
export function CommentLayout({ comment, action }: CommentLayoutProps) {
  const { timezone } = useCurrentUser();

  return (
    <View>
      <UserRow
        action={action}
        subtitle={formatAge(comment.createdAt, timezone)}
        user={comment.author}
      />
      <Text className="-mt-1 pr-2 pl-14" selectable>
        {comment.text}
      </Text>
    </View>
  );
}
