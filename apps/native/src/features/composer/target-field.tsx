import { hasErrorCode } from "@sutura/api/api-error";
import { SelectField } from "@/components/ui/select-field";
import type { PostTarget } from "@/features/drafts/use-draft";
import { useGroupQuery } from "@/features/groups/group-queries";
import { useOrganizationQuery } from "@/features/organizations/organization-queries";

const AUDIENCE_HINTS = {
  public: "Everyone on Sutura can see this post.",
  private: "Only this group’s members can see this post.",
};

interface RecordFieldProps {
  onPress: () => void;
  targetId: string;
}

function GroupField({ targetId, onPress }: RecordFieldProps) {
  const { data: group, error } = useGroupQuery(targetId);
  const hasLostAccess =
    hasErrorCode(error, "not_found") ||
    (group && group.membership?.status !== "active");
  return (
    <SelectField
      error={hasLostAccess ? "You can’t post to this group now." : undefined}
      hint={group && AUDIENCE_HINTS[group.visibility]}
      label="Post to"
      onPress={onPress}
      valueLabel={group?.name ?? "A group"}
    />
  );
}

function OrganizationField({ targetId, onPress }: RecordFieldProps) {
  return (
    <SelectField
      hint="Public news. Your own name isn’t shown."
      label="Publish as"
      onPress={onPress}
      valueLabel={
        useOrganizationQuery(targetId).data?.name ?? "An organization"
      }
    />
  );
}

interface TargetFieldProps {
  onPress: () => void;
  target: PostTarget;
}

/** Shows where a post will go, and who will see it there. */
export function TargetField({ target, onPress }: TargetFieldProps) {
  switch (target.targetType) {
    case "group":
      return <GroupField onPress={onPress} targetId={target.targetId} />;
    case "organization":
      return <OrganizationField onPress={onPress} targetId={target.targetId} />;
    default:
      return (
        <SelectField
          hint={AUDIENCE_HINTS.public}
          label="Post to"
          onPress={onPress}
          valueLabel="Your profile"
        />
      );
  }
}
