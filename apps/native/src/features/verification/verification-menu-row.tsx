import { useNavigation } from "@react-navigation/native";
import { VERIFICATION_STATUS_TAGS } from "@sutura/domain/verification";
import { Tag } from "@/components/ui/tag";
import { MenuRow } from "@/features/menu/menu-row";
import { useCurrentUser } from "@/lib/auth/current-user";

export function VerificationMenuRow() {
  const navigation = useNavigation();
  const { verification } = useCurrentUser();
  return (
    <MenuRow
      icon="shield"
      label="Verification"
      onPress={() => navigation.navigate("Verification")}
      tone="primary"
      trailing={
        verification === "none" ? undefined : (
          <Tag {...VERIFICATION_STATUS_TAGS[verification]} />
        )
      }
    />
  );
}
