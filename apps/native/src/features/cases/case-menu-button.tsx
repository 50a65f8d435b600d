import { useNavigation } from "@react-navigation/native";
import type { CaseLog } from "@sutura/domain/cases";
import { showActionSheet } from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { showToast } from "@/components/ui/toast";
import { api } from "@/lib/api/client";
import { useServices } from "@/services/app-services";
import { dequeueCase, useSendingCaseId } from "./case-outbox";
import { removeCachedCase } from "./case-queries";

export function CaseMenuButton({ caseLog }: { caseLog: CaseLog }) {
  const navigation = useNavigation();
  const { files } = useServices();
  const isSending = useSendingCaseId() === caseLog.id;
  const deletion = api.useMutation("delete", "/cases/{case_id}", {
    onSuccess() {
      dequeueCase(files, caseLog.id);
      removeCachedCase(caseLog.id);
      showToast("Case deleted.");
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: "trash-2",
      title: "Delete this case?",
      message: caseLog.review
        ? "Its notes, attachments and review will be deleted for good."
        : "Its notes and attachments will be deleted for good.",
      confirmLabel: "Delete case",
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(
        { params: { path: { case_id: caseLog.id } } },
        { onSuccess: () => navigation.goBack() }
      );
    }
  }

  function openMenu() {
    showActionSheet("Case options", [
      {
        icon: "edit-3",
        label: "Edit",
        onPress: () => navigation.navigate("EditCase", { caseId: caseLog.id }),
      },
      {
        icon: "trash-2",
        label: "Delete",
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ]);
  }

  return (
    <IconButton
      icon="more-horizontal"
      isDisabled={isSending || deletion.isPending}
      label="Case options"
      onPress={openMenu}
    />
  );
}
