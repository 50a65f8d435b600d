import { clsx } from "clsx";
import { type ReactNode, useEffect } from "react";
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { useBackButton } from "@/lib/hooks/use-back-button";
import { FadeInView } from "./fade-in-view";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface SheetOptions<Result> {
  /** Shown before the title, usually an IconTile. */
  icon?: ReactNode;
  /** Fills the screen's height, for content that scrolls by itself. */
  isTall?: boolean;
  renderContent: (close: (result?: Result) => void) => ReactNode;
  title: string;
}

interface OpenSheet extends Omit<SheetOptions<never>, "renderContent"> {
  content: ReactNode;
  dismiss: () => void;
  id: number;
}

const useSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));
let nextSheetId = 0;

/** Opens a bottom sheet. Resolves with the value that its content passes to close, or undefined when dismissed. */
export function presentSheet<Result>({
  renderContent,
  ...options
}: SheetOptions<Result>): Promise<Result | undefined> {
  Keyboard.dismiss();
  const id = nextSheetId++;
  return new Promise((resolve) => {
    function close(result?: Result) {
      useSheetStore.setState(({ sheets }) => ({
        sheets: sheets.filter((sheet) => sheet.id !== id),
      }));
      resolve(result);
    }
    const sheet = {
      ...options,
      id,
      content: renderContent(close),
      dismiss: () => close(),
    };
    useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}

function dismissAllSheets(): void {
  for (const sheet of useSheetStore.getState().sheets) {
    sheet.dismiss();
  }
}

function Sheet({ title, icon, content, isTall, dismiss }: OpenSheet) {
  const insets = useSafeAreaInsets();
  const heading = <Text variant="section">{title}</Text>;
  useBackButton(dismiss);
  useAnnouncement(title);

  return (
    <FadeInView style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        aria-hidden
        className="absolute inset-0 bg-scrim"
        onPress={dismiss}
        tabIndex={-1}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: "flex-end" }}
      >
        <View
          aria-label={title}
          aria-modal
          className={clsx(
            "shrink gap-2 rounded-t-sheet bg-card px-5 pt-4",
            isTall && "grow"
          )}
          onAccessibilityEscape={dismiss}
          role="dialog"
          style={{
            marginTop: insets.top + 24,
            marginLeft: insets.left,
            marginRight: insets.right,
            paddingBottom: insets.bottom + 16,
          }}
        >
          <View className="-mr-3 flex-row items-center gap-3">
            <View className="flex-1">{icon ?? heading}</View>
            <IconButton
              icon="x"
              label="Close"
              onPress={dismiss}
              variant="plain"
            />
          </View>
          {icon ? heading : null}
          {isTall ? (
            content
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 p-px"
              keyboardShouldPersistTaps="handled"
            >
              {content}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </FadeInView>
  );
}

/**
 * Draws the open sheets over its children. They are not native modals, because iOS cannot open a
 * picker or a second modal while one is closing.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = useSheetStore((state) => state.sheets);
  useEffect(() => dismissAllSheets, []);

  return (
    <>
      <View
        aria-hidden={sheets.length > 0}
        className="flex-1"
        collapsable={false}
      >
        {children}
      </View>
      {sheets.map((sheet) => (
        <Sheet key={sheet.id} {...sheet} />
      ))}
    </>
  );
}
