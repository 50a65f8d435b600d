import type { Schemas } from "@sutura/api/types";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/components/ui/user-row";
import { useAge } from "@/lib/hooks/use-age";

interface CommentLayoutProps {
  action?: ReactNode;
  comment: Pick<Schemas["CommentResponse"], "author" | "createdAt" | "text">;
}

/** A comment on a post or on a case. */
export function CommentLayout({ comment, action }: CommentLayoutProps) {
  const age = useAge(comment.createdAt);

  return (
    <View>
      <UserRow action={action} subtitle={age} user={comment.author} />
      <Text className="-mt-1 pr-2 pl-14" selectable>
        {comment.text}
      </Text>
    </View>
  );
}
