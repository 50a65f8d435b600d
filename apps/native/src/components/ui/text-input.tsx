import { clsx } from "clsx";
import { type ReactNode, type Ref, useState } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from "react-native";
import { usePalette, useScheme } from "@/lib/theme/theme-scope";

export interface TextInputProps extends NativeTextInputProps {
  isInvalid?: boolean;
  isRound?: boolean;
  leading?: ReactNode;
  ref?: Ref<NativeTextInput>;
  trailing?: ReactNode;
}

/** An outlined input without a visible label. className applies to the text area. */
export function TextInput({
  leading,
  trailing,
  isInvalid,
  isRound,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? palette.primary : palette.input;
  const outlineColor = isInvalid ? palette.destructive : validColor;

  return (
    <View
      className={clsx(
        "flex-row items-center gap-2.5 border bg-card pl-4",
        isRound ? "rounded-card" : "rounded-field",
        trailing ? "pr-1" : "pr-4"
      )}
      style={{
        borderColor: outlineColor,
        boxShadow: isFocused ? `0 0 0 1px ${outlineColor}` : undefined,
      }}
    >
      {leading}
      <NativeTextInput
        className={clsx(
          "min-h-12 min-w-0 flex-1 py-3 font-sans text-[15px] outline-none",
          className
        )}
        keyboardAppearance={useScheme()}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        placeholderTextColor={palette["muted-foreground"]}
        selectionColor={palette.accent}
        style={[{ color: palette.foreground }, style]}
        // By default the keyboard closes, and opens again when the next field takes focus.
        submitBehavior={
          inputProps.enterKeyHint === "next" ? "submit" : undefined
        }
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
