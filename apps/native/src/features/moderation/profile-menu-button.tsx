import { useNavigation } from "@react-navigation/native";
import { getFirstName } from "@sutura/domain/text";
import { showActionSheet } from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { reportContent } from "./report-content";
import { type BlockTarget, useBlockMutation } from "./use-block-mutation";

export function ProfileMenuButton({ user }: { user: BlockTarget }) {
  const navigation = useNavigation();
  const blockMutation = useBlockMutation(user);

  async function confirmBlock() {
    const isConfirmed = await confirmAction({
      icon: "slash",
      title: `Block ${getFirstName(user.displayName)}?`,
      message:
        "You’ll stop following each other and won’t see each other’s profile or posts. They can’t message you directly or invite you, and they won’t be told.",
      confirmLabel: "Block",
      isDestructive: true,
    });
    if (isConfirmed) {
      blockMutation.mutate(true, { onSuccess: () => navigation.goBack() });
    }
  }

  function openMenu() {
    showActionSheet("Profile options", [
      {
        icon: "flag",
        label: "Report",
        onPress: () => reportContent({ targetType: "user", targetId: user.id }),
      },
      {
        icon: "slash",
        label: "Block",
        isDestructive: true,
        onPress: confirmBlock,
      },
    ]);
  }

  return (
    <IconButton
      icon="more-horizontal"
      isDisabled={blockMutation.isPending}
      label="Profile options"
      onPress={openMenu}
    />
  );
}
