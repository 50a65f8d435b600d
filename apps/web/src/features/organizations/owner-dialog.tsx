import type { Schemas } from "@sutura/api/types";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { Dialog } from "@/components/ui/dialog";
import { presentDialog } from "@/components/ui/dialog-host";
import { showToast } from "@/components/ui/toast";
import { ProviderSearch } from "@/features/provider-search/provider-search";
import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";

interface OwnerDialogProps {
  group: Schemas["GroupSummary"];
  onClose: () => void;
}

function OwnerDialog({ group, onClose }: OwnerDialogProps) {
  const assignment = api.useMutation("put", "/staff/groups/{group_id}/owner", {
    onSuccess() {
      showToast("Owner assigned.");
      onClose();
    },
    onSettled: () => invalidateRoutes("/staff/groups/ownerless"),
  });

  async function confirmAssignment(user: Schemas["UserSummary"]) {
    const isConfirmed = await confirmAction({
      title: `Make ${user.displayName} the owner?`,
      message: `They’ll see every post in ${group.name}, and can edit or delete the group. Only they can pass it on.`,
      confirmLabel: "Make owner",
    });
    if (isConfirmed) {
      assignment.mutate({
        params: { path: { group_id: group.id } },
        body: { userId: user.id },
      });
    }
  }

  return (
    <Dialog
      description={`Choose a verified Provider to run ${group.name}.`}
      onClose={onClose}
      title="Assign an owner"
    >
      <ProviderSearch
        renderAction={(user) => (
          <Button
            aria-label={`Choose ${user.displayName}`}
            disabled={assignment.isPending}
            isLoading={
              assignment.isPending &&
              assignment.variables.body.userId === user.id
            }
            onClick={() => confirmAssignment(user)}
            size="small"
          >
            Choose
          </Button>
        )}
      />
    </Dialog>
  );
}

export function openOwnerDialog(group: Schemas["GroupSummary"]): void {
  presentDialog((close) => <OwnerDialog group={group} onClose={close} />);
}
