import type { StaticScreenProps } from "@react-navigation/native";
import { useReducer } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { FontScaleLimit } from "@/components/ui/font-scale";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { ThemeScope } from "@/lib/theme/theme-scope";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { useDiscardGuard } from "@/navigation/use-discard-guard";
import { BoxControls } from "./box-controls";
import {
  createEditorState,
  type EditorAction,
  reduceEditorState,
} from "./editor-state";
import { RedactionCanvas } from "./redaction-canvas";
import { useSaveRedaction } from "./use-save-redaction";

export function RedactionScreen({
  route,
}: StaticScreenProps<{
  handlerId: string;
  path: string;
  width: number;
  height: number;
}>) {
  const { handlerId, ...photo } = route.params;

  const paddingBottom = useBottomClearance();
  const [state, dispatch] = useReducer(
    reduceEditorState,
    photo,
    createEditorState
  );
  const { redaction, captureSurface } = useSaveRedaction(photo, handlerId);
  const hasBoxes = state.boxes.length > 0;
  const { leaveScreen } = useDiscardGuard(hasBoxes);

  // A box that was added during the save would show here and be missing from the file.
  function dispatchUnlessSaving(action: EditorAction) {
    if (!redaction.isPending) {
      dispatch(action);
    }
  }

  return (
    <ThemeScope scheme="dark">
      <FontScaleLimit>
        <Screen backdrop={captureSurface}>
          <TopBar
            action={
              <IconButton
                icon="corner-up-left"
                isDisabled={state.undoStack.length === 0}
                label="Undo"
                onPress={() => dispatchUnlessSaving({ type: "undo" })}
              />
            }
            title="Cover parts"
          />
          <View className="flex-1 gap-3 px-4" style={{ paddingBottom }}>
            <RedactionCanvas
              dispatch={dispatchUnlessSaving}
              photo={photo}
              state={state}
            />
            {redaction.isError ? (
              <Notice
                icon="alert-circle"
                message="The boxes weren’t saved, so this photo is still uncovered."
                tone="destructive"
              />
            ) : (
              <Text
                className="text-center"
                color="muted-foreground"
                variant="caption"
              >
                Drag over faces, labels and tattoos, or tap them. What you cover
                never leaves this phone.
              </Text>
            )}
            <BoxControls dispatch={dispatchUnlessSaving} state={state} />
            <Button
              isDisabled={!hasBoxes}
              isLoading={redaction.isPending}
              label={redaction.isError ? "Retry" : "Save photo"}
              onPress={() =>
                redaction.mutate(state.boxes, {
                  onSuccess: () => leaveScreen(),
                })
              }
            />
          </View>
        </Screen>
      </FontScaleLimit>
    </ThemeScope>
  );
}
