import { type ReactNode, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/lib/theme/theme-scope";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { Screen } from "./screen";
import { TopBar } from "./top-bar";

// Room under the caret for the field's edge, and its message or a row of suggestions.
const FIELD_CLEARANCE = 96;

interface ScrollScreenProps {
  action?: ReactNode;
  backdrop?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  title?: string;
}

/** A stacked screen for forms and details. It keeps the focused field and the footer clear of the keyboard. */
export function ScrollScreen({
  title,
  action,
  backdrop,
  children,
  footer,
}: ScrollScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen backdrop={backdrop}>
      <TopBar action={action} title={title} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        <View
          className="gap-3 px-4 pt-1"
          style={{ paddingBottom: bottomClearance }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 px-4 pt-3"
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
            style={{
              paddingBottom: bottomClearance,
              backgroundColor: isKeyboardVisible
                ? palette.background
                : undefined,
            }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
