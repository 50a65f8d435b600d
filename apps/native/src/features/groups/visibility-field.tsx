import type { Schemas } from "@sutura/api/types";
import { GROUP_VISIBILITY_LABELS } from "@sutura/domain/community";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { CheckMark } from "@/components/ui/checkbox";
import { Field } from "@/components/ui/field";
import { IconTile } from "@/components/ui/icon-tile";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";

const OPTIONS = [
  {
    visibility: "public",
    icon: "globe",
    description: "Everyone can read and join.",
  },
  {
    visibility: "private",
    icon: "lock",
    description: "Only members can read. Managers approve who joins.",
  },
] as const;

interface VisibilityFieldProps {
  onChange: (visibility: Schemas["GroupVisibility"]) => void;
  value: Schemas["GroupVisibility"];
}

export function VisibilityField({ value, onChange }: VisibilityFieldProps) {
  return (
    <Field label="Privacy">
      <Card aria-label="Privacy" className="px-4 py-2" role="radiogroup">
        {OPTIONS.map(({ visibility, icon, description }) => (
          <PressableScale
            aria-checked={visibility === value}
            className="flex-row items-center gap-3 py-2"
            key={visibility}
            onPress={() => onChange(visibility)}
            role="radio"
          >
            <IconTile
              icon={icon}
              tone={visibility === value ? "primary" : "muted"}
            />
            <View className="flex-1">
              <Text variant="bodyStrong">
                {GROUP_VISIBILITY_LABELS[visibility]}
              </Text>
              <Text color="muted-foreground" variant="caption">
                {description}
              </Text>
            </View>
            <CheckMark isChecked={visibility === value} isRound />
          </PressableScale>
        ))}
      </Card>
    </Field>
  );
}
