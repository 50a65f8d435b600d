import { View } from "react-native";
import { Avatar, OrganizationLogo } from "@/components/ui/avatar";
import { ListHeading } from "@/components/ui/list-heading";
import { ListRow } from "@/components/ui/list-row";
import { ErrorNotice } from "@/components/ui/notice";
import { presentSheet } from "@/components/ui/sheet";
import type { PostTarget } from "@/features/drafts/use-draft";
import { JoinedGroupOptions } from "@/features/groups/group-picker";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { useCurrentUser } from "@/lib/auth/current-user";

function TargetOptions({
  onSelect,
}: {
  onSelect: (target: PostTarget) => void;
}) {
  const currentUser = useCurrentUser();
  const organizationsQuery = api.useInfiniteQuery(
    "get",
    "/me/organizations",
    { params: { query: { isAdminOnly: true } } },
    { ...PAGINATION_OPTIONS, enabled: currentUser.isVerified }
  );

  return (
    <View>
      <ListRow
        leading={<Avatar size={48} user={currentUser} />}
        onPress={() => onSelect({ targetType: "profile" })}
        subtitle="Not limited to your followers"
        title="Your profile"
      />
      {organizationsQuery.data?.pages[0]?.items.map(({ id, name, logoUrl }) => (
        <ListRow
          key={id}
          leading={<OrganizationLogo logoUrl={logoUrl} size={48} />}
          onPress={() => onSelect({ targetType: "organization", targetId: id })}
          subtitle="Publish as this organization"
          title={name}
        />
      ))}
      <ErrorNotice error={organizationsQuery.error} />
      <ListHeading className="pt-3 pb-2">Your groups</ListHeading>
      <JoinedGroupOptions
        onSelect={({ id }) => onSelect({ targetType: "group", targetId: id })}
      />
    </View>
  );
}

export function choosePostTarget(): Promise<PostTarget | undefined> {
  return presentSheet<PostTarget>({
    title: "Post to",
    renderContent: (close) => <TargetOptions onSelect={close} />,
  });
}
