import { formatAge } from "@sutura/domain/time";
import type { ReactNode } from "react";
import { OrganizationLogo } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { UserRow } from "@/components/ui/user-row";
import { useCurrentUser } from "@/lib/auth/current-user";
import type { Post } from "./post-cache";

interface PostBylineProps {
  action: ReactNode;
  post: Post;
}

export function PostByline({ post, action }: PostBylineProps) {
  const isNews = post.targetType === "organization";
  const age = formatAge(post.createdAt, useCurrentUser().timezone);
  const subtitle = [
    isNews ? "News" : post.targetName,
    age,
    post.editedAt && "Edited",
  ]
    .filter(Boolean)
    .join(" · ");

  return isNews ? (
    <ListRow
      action={action}
      leading={<OrganizationLogo logoUrl={post.targetLogoUrl} />}
      subtitle={subtitle}
      title={post.targetName}
    />
  ) : (
    <UserRow action={action} subtitle={subtitle} user={post.author} />
  );
}
