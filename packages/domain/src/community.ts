import type { Schemas } from "@sutura/api/types";

export const GROUP_VISIBILITY_LABELS: Record<
  Schemas["GroupVisibility"],
  string
> = {
  public: "Public",
  private: "Private",
};

export const ORGANIZATION_TYPE_LABELS: Record<
  Schemas["OrganizationType"],
  string
> = {
  hospital: "Hospital",
  university: "University",
  society: "Society",
  other: "Other organization",
};
