import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/dialog";
import type { IconName } from "@/components/ui/icon";
import { api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import {
  buildOrganizationRequest,
  cacheSavedOrganization,
  type Organization,
} from "./organization-queries";

function useMembershipMutation(method: "put" | "delete") {
  return api.useMutation(
    method,
    "/organizations/{organization_id}/membership",
    { onSuccess: cacheSavedOrganization }
  );
}

export function JoinButton({
  organization,
  icon,
}: {
  icon?: IconName;
  organization: Organization;
}) {
  const isOnline = useIsOnline();
  const join = useMembershipMutation("put");
  return (
    <Button
      accessibilityLabel={`Join ${organization.name}`}
      icon={icon}
      isCompact
      isDisabled={!isOnline}
      isLoading={join.isPending}
      label="Join"
      onPress={() => join.mutate(buildOrganizationRequest(organization.id))}
      variant="secondary"
    />
  );
}

export function LeaveButton({ organization }: { organization: Organization }) {
  const isOnline = useIsOnline();
  const leave = useMembershipMutation("delete");

  async function confirmLeave() {
    const isConfirmed = await confirmAction({
      icon: "log-out",
      title: "Leave this organization?",
      message:
        organization.membership?.role === "admin"
          ? "You’ll stop being its admin. Only Sutura staff can appoint you again."
          : "Its news will no longer appear in your feed.",
      confirmLabel: "Leave organization",
      isDestructive: true,
    });
    if (isConfirmed) {
      leave.mutate(buildOrganizationRequest(organization.id));
    }
  }

  return (
    <Button
      accessibilityLabel="Joined. Leave organization"
      icon="check"
      isCompact
      isDisabled={!isOnline}
      isLoading={leave.isPending}
      label="Joined"
      onPress={confirmLeave}
      variant="soft"
    />
  );
}
