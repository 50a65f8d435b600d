import { useNavigation } from "@react-navigation/native";
import { type ReactNode, use } from "react";
import { OrganizationLogo } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/components/ui/user-row";
import { GroupContext } from "@/features/groups/group-context";
import { getRoleLabel } from "@/features/groups/role-label";
import { useAge } from "@/lib/hooks/use-age";
import type { Post } from "./post-cache";

/** A row of its own, since the author's row is too low to hold two touch targets. */
function GroupLink({ post }: { post: Post }) {
  const navigation = useNavigation();
  return (
    <PressableScale
      accessibilityHint="Opens the group"
      className="min-h-11 flex-row items-center gap-2 border-border border-b py-2"
      containerClassName="-mt-2 mr-2.5 mb-1"
      onPress={() => navigation.navigate("Group", { groupId: post.targetId })}
    >
      <Icon color="primary" name="users" size={15} />
      <Text
        className="flex-1 text-left"
        color="primary"
        numberOfLines={1}
        variant="label"
      >
        {post.targetName}
      </Text>
      <Icon color="muted-foreground" name="chevron-right" size={18} />
    </PressableScale>
  );
}

interface PostBylineProps {
  action: ReactNode;
  post: Post;
}

export function PostByline({ post, action }: PostBylineProps) {
  const navigation = useNavigation();
  const openGroup = use(GroupContext);
  const isNews = post.targetType === "organization";
  const age = useAge(post.createdAt);
  const subtitle = [
    isNews && "News",
    post.author && openGroup && getRoleLabel(openGroup, post.author.id),
    age,
    post.editedAt && "Edited",
  ]
    .filter(Boolean)
    .join(" · ");

  if (isNews) {
    return (
      <ListRow
        action={action}
        leading={<OrganizationLogo logoUrl={post.targetLogoUrl} />}
        onPress={() =>
          navigation.navigate("Organization", { organizationId: post.targetId })
        }
        subtitle={subtitle}
        title={post.targetName}
      />
    );
  }
  return (
    <>
      {post.targetType === "group" && !openGroup ? (
        <GroupLink post={post} />
      ) : null}
      <UserRow action={action} subtitle={subtitle} user={post.author} />
    </>
  );
}
