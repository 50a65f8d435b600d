import { useMutation } from "@tanstack/react-query";
import { Card, Divider } from "@/components/ui/card";
import { ListHeading } from "@/components/ui/list-heading";
import { Notice, OfflineNotice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { PushPermissionCard } from "@/features/push/push-permission-card";
import { useIsOnline } from "@/lib/api/connectivity";
import { updateCurrentUser, useCurrentUser } from "@/lib/auth/current-user";

interface SettingSwitchProps {
  description: string;
  label: string;
  name:
    | "isMessagePushEnabled"
    | "isReminderPushEnabled"
    | "isSessionEmailEnabled";
}

function SettingSwitch({ name, label, description }: SettingSwitchProps) {
  const currentUser = useCurrentUser();
  const isOnline = useIsOnline();
  const update = useMutation({
    mutationFn: (isOn: boolean) => updateCurrentUser({ [name]: isOn }),
    // Each response holds all the settings, so the requests must not overlap.
    scope: { id: "notification-settings" },
  });

  return (
    <SwitchRow
      description={description}
      isDisabled={!isOnline}
      isOn={update.isPending ? update.variables : currentUser[name]}
      label={label}
      onChange={(isOn) => update.mutate(isOn)}
    />
  );
}

export function NotificationSettingsScreen() {
  return (
    <ScrollScreen title="Notification settings">
      <OfflineNotice consequence="Reconnect to make changes." />
      <PushPermissionCard />
      <ListHeading className="mt-1">Push</ListHeading>
      <Card className="px-4">
        <SettingSwitch
          description="Except in chats you’ve muted."
          label="New messages"
          name="isMessagePushEnabled"
        />
        <Divider />
        <SettingSwitch
          description="15 minutes before the start."
          label="Session reminders"
          name="isReminderPushEnabled"
        />
      </Card>
      <ListHeading className="mt-1">Email</ListHeading>
      <Card className="px-4">
        <SettingSwitch
          description="Invitations, changes and cancellations."
          label="Session emails"
          name="isSessionEmailEnabled"
        />
      </Card>
      <Notice
        icon="lock"
        message="Push notifications and emails never include message text, session titles or procedures."
      />
    </ScrollScreen>
  );
}
