import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar } from "@/components/ui/avatar";
import { Stitch } from "@/components/ui/stitch";
import type { UserProfile } from "./profile-queries";

const STITCH_PATH = "M2 58C50 0 84 44 128 40S200-14 300 28";

/** Continues the cover's colour under the status bar, as a Screen's backdrop. */
export function ProfileBackdrop() {
  const insets = useSafeAreaInsets();
  return <View className="bg-primary-soft" style={{ height: insets.top }} />;
}

/** The negative margins cancel the padding of PaginatedList. */
export function ProfileCover({ profile }: { profile: UserProfile }) {
  return (
    <View className="-mx-4 -mt-1 pb-10">
      <View className="h-[76px] overflow-hidden bg-primary-soft">
        <View className="absolute top-0 -right-8 h-44 w-44 rounded-full bg-accent-soft" />
        <View className="absolute top-2 -right-8">
          <Stitch height={62} path={STITCH_PATH} width={302} />
        </View>
      </View>
      <View className="absolute bottom-0 left-3 rounded-full border-4 border-background">
        <Avatar size={92} user={profile} />
      </View>
    </View>
  );
}
