import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Screen } from "./screen";

/** A screen that shrinks above the keyboard, for a list with a MessageBar under it. */
export function KeyboardAvoidingScreen({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
}
