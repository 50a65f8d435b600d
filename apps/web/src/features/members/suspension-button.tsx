import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { showToast } from "@/components/ui/toast";
import { apiClient } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";
import { useCurrentUser } from "@/lib/auth/current-user";

export const SUSPENSION_CONSEQUENCE =
  "They’ll lose access at once, leave any live session, and show as “Former member” until you restore them.";

export function SuspensionButton({
  member,
}: {
  member: Schemas["MemberAccountResponse"];
}) {
  const currentUser = useCurrentUser();
  const isSuspended = member.suspendedAt !== null;
  const label = isSuspended ? "Restore" : "Suspend";
  const request = { params: { path: { user_id: member.id } } };
  const suspensionMutation = useMutation({
    mutationFn: (shouldSuspend: boolean) =>
      shouldSuspend
        ? apiClient.PUT("/staff/members/{user_id}/suspension", request)
        : apiClient.DELETE("/staff/members/{user_id}/suspension", request),
    onSuccess(_response, shouldSuspend) {
      showToast(
        `${member.displayName || member.email} is ${shouldSuspend ? "suspended" : "restored"}.`
      );
      return invalidateRoutes("/staff/members");
    },
  });

  async function confirmChange() {
    const isConfirmed = await confirmAction({
      title: `${label} ${member.displayName || member.email}?`,
      message: isSuspended
        ? "They’ll be able to sign in again. Content that was hidden stays hidden."
        : SUSPENSION_CONSEQUENCE,
      confirmLabel: label,
      isDestructive: !isSuspended,
    });
    if (isConfirmed) {
      suspensionMutation.mutate(!isSuspended);
    }
  }

  if (member.id === currentUser.id) {
    return null;
  }
  return (
    <Button
      aria-label={`${label} ${member.email}`}
      className={isSuspended ? undefined : "text-destructive"}
      isLoading={suspensionMutation.isPending}
      onClick={confirmChange}
      size="small"
      variant="secondary"
    >
      {label}
    </Button>
  );
}
