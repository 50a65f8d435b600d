import { hasErrorCode } from "@sutura/api/api-error";
import { SelectField } from "@/components/ui/select-field";
import type { PostTarget } from "@/features/drafts/use-draft";
import { useGroupQuery } from "@/features/groups/group-queries";
import { useOrganizationQuery } from "@/features/organizations/organization-queries";

const AUDIENCE_HINTS = {
  public: "Everyone on Sutura can see this post.",
  private: "Only this group’s members can see this post.",
  organization: "Public news. Your own name isn’t shown.",
};
const CLINICAL_AUDIENCE_HINTS: typeof AUDIENCE_HINTS = {
  public: "Only verified Providers can see this post.",
  private: "Only verified Providers in this group can see this post.",
  organization: "News for verified Providers. Your own name isn’t shown.",
};

interface RecordFieldProps {
  hints: typeof AUDIENCE_HINTS;
  onPress: () => void;
  targetId: string;
}

function GroupField({ targetId, hints, onPress }: RecordFieldProps) {
  const { data: group, error } = useGroupQuery(targetId);
  const hasLostAccess =
    hasErrorCode(error, "not_found") ||
    (group && group.membership?.status !== "active");
  return (
    <SelectField
      error={hasLostAccess ? "You can’t post to this group now." : undefined}
      hint={group && hints[group.visibility]}
      label="Post to"
      onPress={onPress}
      valueLabel={group?.name ?? "A group"}
    />
  );
}

function OrganizationField({ targetId, hints, onPress }: RecordFieldProps) {
  return (
    <SelectField
      hint={hints.organization}
      label="Publish as"
      onPress={onPress}
      valueLabel={
        useOrganizationQuery(targetId).data?.name ?? "An organization"
      }
    />
  );
}

interface TargetFieldProps {
  isClinical: boolean;
  onPress: () => void;
  target: PostTarget;
}

/** Shows where a post will go, and who will see it there. */
export function TargetField({ target, isClinical, onPress }: TargetFieldProps) {
  const hints = isClinical ? CLINICAL_AUDIENCE_HINTS : AUDIENCE_HINTS;
  switch (target.targetType) {
    case "group":
      return (
        <GroupField
          hints={hints}
          onPress={onPress}
          targetId={target.targetId}
        />
      );
    case "organization":
      return (
        <OrganizationField
          hints={hints}
          onPress={onPress}
          targetId={target.targetId}
        />
      );
    default:
      return (
        <SelectField
          hint={hints.public}
          label="Post to"
          onPress={onPress}
          valueLabel="Your profile"
        />
      );
  }
}
