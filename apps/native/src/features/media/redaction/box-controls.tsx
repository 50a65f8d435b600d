import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { describeBox } from "./box-geometry";
import type { EditorAction, EditorState } from "./editor-state";

const ADJUSTMENT_BUTTONS = [
  { icon: "arrow-left", label: "Move left", adjustment: { x: -1 } },
  { icon: "arrow-up", label: "Move up", adjustment: { y: -1 } },
  { icon: "arrow-down", label: "Move down", adjustment: { y: 1 } },
  { icon: "arrow-right", label: "Move right", adjustment: { x: 1 } },
  { icon: "minimize-2", label: "Make smaller", adjustment: { growth: -1 } },
  { icon: "maximize-2", label: "Make larger", adjustment: { growth: 1 } },
] as const;

interface BoxControlsProps {
  dispatch: (action: EditorAction) => void;
  state: EditorState;
}

/** Adds, moves, resizes and removes boxes without dragging. */
export function BoxControls({
  state: { boxes, selectedIndex, photoSize, drag },
  dispatch,
}: BoxControlsProps) {
  const selectedBox = boxes[selectedIndex];
  useAnnouncement(
    selectedBox && !drag
      ? describeBox(selectedBox, selectedIndex, photoSize)
      : undefined
  );

  return (
    <>
      <View className="flex-row justify-between">
        {ADJUSTMENT_BUTTONS.map(({ icon, label, adjustment }) => (
          <IconButton
            icon={icon}
            isDisabled={!selectedBox}
            key={icon}
            label={label}
            onPress={() => dispatch({ type: "adjustBox", adjustment })}
          />
        ))}
      </View>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          icon="plus"
          isCompact
          label="Add a box"
          onPress={() => dispatch({ type: "addBox" })}
          variant="secondary"
        />
        <Button
          accessibilityLabel="Remove box"
          className="flex-1"
          icon="trash-2"
          isCompact
          isDisabled={!selectedBox}
          label="Remove"
          onPress={() => dispatch({ type: "removeBox" })}
          variant="secondary"
        />
      </View>
    </>
  );
}
