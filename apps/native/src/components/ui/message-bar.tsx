import { countCharacters, formatCount } from "@sutura/domain/text";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { Field } from "./field";
import { IconButton } from "./icon-button";
import { formatCounter } from "./text-field";
import { TextInput } from "./text-input";

const LINE_HEIGHT = 24;
const VERTICAL_PADDING = 24;

interface MessageBarProps {
  characterLimit: number;
  isSendDisabled: boolean;
  label: string;
  leading?: ReactNode;
  onChange: (text: string) => void;
  onSend: () => void;
  text: string;
}

/** The input at the bottom of a thread. Put the screen's content in a KeyboardAvoidingScreen. */
export function MessageBar({
  label,
  text,
  onChange,
  onSend,
  characterLimit,
  isSendDisabled,
  leading,
}: MessageBarProps) {
  const bottomClearance = useBottomClearance();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { fontScale } = useWindowDimensions();
  const emptyHeight = LINE_HEIGHT * fontScale + VERTICAL_PADDING;
  const isTooLong = countCharacters(text.trim()) > characterLimit;

  return (
    <View
      className="px-4 pt-2"
      style={{ paddingBottom: isKeyboardVisible ? 8 : bottomClearance }}
    >
      <Field
        counter={formatCounter(text, characterLimit)}
        error={
          isTooLong
            ? `Use up to ${formatCount(characterLimit, "character")}.`
            : undefined
        }
      >
        <View className="flex-row items-center gap-2">
          {leading}
          <View className="flex-1">
            <TextInput
              aria-label={label}
              className="max-h-32"
              isInvalid={isTooLong}
              isRound
              multiline
              onChangeText={onChange}
              placeholder={label}
              style={{ height: text ? undefined : emptyHeight }}
              value={text}
            />
          </View>
          <IconButton
            icon="arrow-up"
            isDisabled={isSendDisabled || isTooLong}
            label="Send"
            onPress={onSend}
            variant="primary"
          />
        </View>
      </Field>
    </View>
  );
}
