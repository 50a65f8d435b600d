import { View } from "react-native";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { ListRow } from "./list-row";
import { presentSheet } from "./sheet";

interface SheetChoice {
  icon: IconName;
  isDestructive?: boolean;
  label: string;
}

export interface SheetAction extends SheetChoice {
  onPress: () => unknown;
}

/** Resolves with the chosen entry. Entries that are false are left out, so that callers can write `cond && {...}`. */
export function chooseFromSheet<Choice extends SheetChoice>(
  title: string,
  choices: readonly (Choice | false)[]
): Promise<Choice | undefined> {
  return presentSheet<Choice>({
    title,
    renderContent: (close) => (
      <View>
        {choices
          .filter((choice) => choice !== false)
          .map((choice) => (
            <ListRow
              key={choice.label}
              leading={
                <IconTile
                  icon={choice.icon}
                  size={40}
                  tone={choice.isDestructive ? "destructive" : "primary"}
                />
              }
              onPress={() => close(choice)}
              title={choice.label}
            />
          ))}
      </View>
    ),
  });
}

export async function showActionSheet(
  title: string,
  actions: (SheetAction | false)[]
): Promise<void> {
  const action = await chooseFromSheet(title, actions);
  action?.onPress();
}
