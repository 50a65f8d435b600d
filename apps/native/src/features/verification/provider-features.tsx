import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListHeading } from "@/components/ui/list-heading";
import { ListRow } from "@/components/ui/list-row";

export function ProviderFeatures() {
  return (
    <Card className="px-4 pt-4 pb-2">
      <ListHeading className="mb-1">Once you’re verified</ListHeading>
      <ListRow
        leading={<IconTile icon="calendar" size={40} />}
        subtitle="Schedule and host live video"
        title="Calendar and sessions"
      />
      <ListRow
        leading={<IconTile icon="clipboard" size={40} tone="accent" />}
        subtitle="Keep a private logbook"
        title="Cases"
      />
      <ListRow
        leading={<IconTile icon="users" size={40} tone="info" />}
        subtitle="Bring colleagues together"
        title="Your own groups"
      />
    </Card>
  );
}
