import { MAX_PARTICIPANT_COUNT } from "@sutura/domain/surgical-sessions";
import { FORMER_MEMBER_NAME } from "@sutura/domain/text";
import { formatLocalTime, getInstant } from "@sutura/domain/time";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { UserName } from "@/components/ui/user-name";
import { chooseUsers } from "@/features/search/user-sheets";
import { useCurrentUser } from "@/lib/auth/current-user";
import type { Invite, SessionFormValues } from "./session-form-values";

export function InviteesField() {
  const { timezone } = useCurrentUser();
  const { field, fieldState } = useController<SessionFormValues, "invites">({
    name: "invites",
  });
  const [date, time] = useWatch<SessionFormValues, ["date", "time"]>({
    name: ["date", "time"],
  });
  const startAt = getInstant({ date, time }, timezone);
  const invites = field.value;
  const participantCount =
    1 + invites.filter(({ response }) => response !== "declined").length;

  async function addInvitees() {
    const users = await chooseUsers("Invite people", {
      selectedUsers: [],
      excludedUserIds: invites.map(({ userId }) => userId),
      maxCount: MAX_PARTICIPANT_COUNT - participantCount,
    });
    if (users) {
      field.onChange([
        ...invites,
        ...users.map(
          (user): Invite => ({ userId: user.id, user, response: "pending" })
        ),
      ]);
    }
  }

  return (
    <Field
      counter={`${participantCount} of ${MAX_PARTICIPANT_COUNT} people`}
      error={fieldState.error?.message}
      hint="Invite anyone on Sutura."
      label="Invitees (optional)"
    >
      <View className={invites.length === 0 ? "hidden" : undefined}>
        {invites.map(({ userId, user, response }) => (
          <ListRow
            action={
              <IconButton
                icon="x"
                label={`Remove ${user?.displayName ?? FORMER_MEMBER_NAME}`}
                onPress={() =>
                  field.onChange(
                    invites.filter((invite) => invite.userId !== userId)
                  )
                }
                variant="plain"
              />
            }
            key={userId}
            leading={<Avatar user={user} />}
            subtitle={
              user
                ? formatLocalTime(startAt, user.timezone, timezone)
                : undefined
            }
            title={<UserName user={user} />}
            trailing={
              response === "declined" ? (
                <Tag label="Declined" tone="destructive" />
              ) : null
            }
          />
        ))}
      </View>
      <Button
        icon="user-plus"
        isCompact
        isDisabled={participantCount >= MAX_PARTICIPANT_COUNT}
        label="Invite people"
        onPress={addInvitees}
        variant="soft"
      />
    </Field>
  );
}
