import { useNavigation } from "@react-navigation/native";
import { Card, Divider } from "@/components/ui/card";
import { HeaderCard } from "@/components/ui/header-card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { AppLockSwitch } from "@/features/app-lock/app-lock-switch";
import { LegalLinks } from "@/features/legal/legal-links";
import { useCurrentUser } from "@/lib/auth/current-user";
import { DataExportRow } from "./data-export-row";

export function PrivacyAndSecurityScreen() {
  const navigation = useNavigation();
  const { email } = useCurrentUser();

  return (
    <ScrollScreen title="Privacy and security">
      <HeaderCard description={`Signed in as ${email}`} title="Your account" />
      <Card className="px-4 py-1">
        <ListRow
          hasChevron
          leading={<IconTile icon="key" size={40} />}
          onPress={() => navigation.navigate("ChangePassword")}
          title="Change password"
        />
        <Divider />
        <ListRow
          hasChevron
          leading={<IconTile icon="smartphone" size={40} tone="info" />}
          onPress={() => navigation.navigate("Devices")}
          title="Signed-in devices"
        />
        <Divider />
        <ListRow
          hasChevron
          leading={<IconTile icon="slash" size={40} tone="accent" />}
          onPress={() => navigation.navigate("BlockedUsers")}
          title="Blocked users"
        />
        <Divider />
        <ListRow
          hasChevron
          leading={<IconTile icon="eye-off" size={40} />}
          onPress={() => navigation.navigate("InaccessibleContent")}
          title="Posts you can’t open"
        />
      </Card>
      <Card className="px-4 py-1">
        <AppLockSwitch />
      </Card>
      <Card className="px-4 py-1">
        <DataExportRow />
      </Card>
      <LegalLinks />
    </ScrollScreen>
  );
}
