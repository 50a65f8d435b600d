import { useDrawerStatus } from "@react-navigation/drawer";
import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar } from "@/components/ui/avatar";
import { Stitch } from "@/components/ui/stitch";
import { Text } from "@/components/ui/text";
import { UserName } from "@/components/ui/user-name";
import { useSignOut } from "@/features/auth/use-sign-out";
import { VerificationMenuRow } from "@/features/verification/verification-menu-row";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useDebouncedValue } from "@/lib/hooks/use-debounced-value";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { MenuRow } from "./menu-row";
import { ThemeControl } from "./theme-control";

// Longer than the animation that closes the drawer.
const UNMOUNT_DELAY_MS = 500;

function MenuContent() {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const signOut = useSignOut();
  const paddingTop = useSafeAreaInsets().top + 24;
  const paddingBottom = useBottomClearance();

  return (
    <View className="flex-1 overflow-hidden rounded-l-sheet border-border border-l bg-background">
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: 20,
          paddingTop,
          paddingBottom,
        }}
      >
        <View className="mb-2 gap-3">
          <Avatar size={64} user={currentUser} />
          <View>
            <UserName user={currentUser} variant="section" />
            <Text color="muted-foreground" numberOfLines={2} variant="caption">
              {[currentUser.headline, currentUser.countryName]
                .filter(Boolean)
                .join(" · ")}
            </Text>
          </View>
          <Stitch />
        </View>
        <MenuRow
          icon="user"
          label="Profile"
          onPress={() =>
            navigation.navigate("UserProfile", { userId: currentUser.id })
          }
          tone="primary"
        />
        <VerificationMenuRow />
        <MenuRow
          icon="users"
          label="Groups and organizations"
          onPress={() => navigation.navigate("Memberships")}
          tone="info"
        />
        <MenuRow
          icon="bell"
          label="Notification settings"
          onPress={() => navigation.navigate("NotificationSettings")}
          tone="warning"
        />
        <MenuRow
          icon="lock"
          label="Privacy and security"
          onPress={() => navigation.navigate("PrivacyAndSecurity")}
          tone="info"
        />
        <MenuRow
          icon="life-buoy"
          label="Support Center"
          onPress={() => navigation.navigate("SupportCenter")}
          tone="accent"
        />
        <View className="mt-2 mb-4 grow">
          <ThemeControl />
        </View>
        <MenuRow
          icon="log-out"
          label="Sign out"
          onPress={signOut}
          tone="muted"
          trailing={null}
        />
        <MenuRow
          icon="trash-2"
          label="Delete account"
          onPress={() => navigation.navigate("DeleteAccount")}
          tone="destructive"
          trailing={null}
        />
      </ScrollView>
    </View>
  );
}

/** The navigator keeps a closed drawer mounted. An empty one costs no render at launch, and has nothing to focus. */
export function MenuDrawer() {
  const isOpen = useDrawerStatus() === "open";
  const wasOpen = useDebouncedValue(isOpen, UNMOUNT_DELAY_MS);
  return isOpen || wasOpen ? <MenuContent /> : null;
}
