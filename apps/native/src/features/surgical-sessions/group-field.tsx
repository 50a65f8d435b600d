import { useController } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { RemovableChip } from "@/components/ui/removable-chip";
import { chooseJoinedGroup } from "@/features/groups/group-picker";
import { useGroupQuery } from "@/features/groups/group-queries";
import type { SessionFormValues } from "./session-form-values";

interface GroupChipProps {
  groupId: string;
  onRemove: () => void;
}

function GroupChip({ groupId, onRemove }: GroupChipProps) {
  const group = useGroupQuery(groupId).data;
  return (
    <View className="flex-row">
      <RemovableChip label={group?.name ?? "Group"} onRemove={onRemove} />
    </View>
  );
}

export function GroupField() {
  const { field, fieldState } = useController<SessionFormValues, "groupId">({
    name: "groupId",
  });

  async function chooseGroup() {
    const group = await chooseJoinedGroup("Choose a group");
    if (group) {
      field.onChange(group.id);
    }
  }

  return (
    <Field
      error={fieldState.error?.message}
      hint="Verified members of the group can add themselves."
      label="Group (optional)"
    >
      {field.value ? (
        <GroupChip
          groupId={field.value}
          onRemove={() => field.onChange(null)}
        />
      ) : (
        <Button
          icon="users"
          isCompact
          label="Choose a group"
          onPress={chooseGroup}
          variant="soft"
        />
      )}
    </Field>
  );
}
