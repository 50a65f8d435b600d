import { useNavigation } from "@react-navigation/native";
import { OrganizationLogo } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { JoinButton } from "./membership-buttons";
import {
  formatOrganizationFacts,
  type Organization,
} from "./organization-queries";

function MembershipControl({ organization }: { organization: Organization }) {
  if (organization.canPublish) {
    return <Tag label="Admin" tone="info" />;
  }
  return organization.membership ? (
    <Tag label="Joined" />
  ) : (
    <JoinButton key={organization.id} organization={organization} />
  );
}

export function OrganizationCard({
  organization,
}: {
  organization: Organization;
}) {
  const navigation = useNavigation();
  return (
    <Card className="px-3 py-1">
      <ListRow
        action={<MembershipControl organization={organization} />}
        leading={<OrganizationLogo logoUrl={organization.logoUrl} size={48} />}
        onPress={() =>
          navigation.navigate("Organization", {
            organizationId: organization.id,
          })
        }
        subtitle={formatOrganizationFacts(organization)}
        title={organization.name}
      />
    </Card>
  );
}
