import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import { FontScaleLimit } from "@/components/ui/font-scale";
import type { Attachment } from "../attachment";
import { useReplacementHandler } from "./replacement-handlers";

interface RedactButtonProps {
  attachment: Attachment;
  /** What screen readers call the photo. */
  name: string;
  /** Receives the redacted copy. It must stop using attachment, and delete its file. */
  onReplace: (replacement: Attachment) => void;
}

/** Opens the editor that covers parts of a photo. */
export function RedactButton({
  attachment: { path, width, height },
  name,
  onReplace,
}: RedactButtonProps) {
  const navigation = useNavigation();
  const handlerId = useReplacementHandler(onReplace);

  function openEditor() {
    if (width && height) {
      Keyboard.dismiss();
      navigation.navigate("Redaction", { path, width, height, handlerId });
    }
  }

  return (
    <FontScaleLimit>
      <Button
        accessibilityLabel={`Cover parts of ${name}`}
        icon="eye-off"
        isCompact
        label="Cover parts"
        onPress={openEditor}
        variant="secondary"
      />
    </FontScaleLimit>
  );
}
