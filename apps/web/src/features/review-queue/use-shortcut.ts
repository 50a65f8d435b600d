import type { KeyboardEvent as ReactKeyboardEvent } from "react";
import { type Keys, useHotkeys } from "react-hotkeys-hook";

function isShortcutBlocked(event: KeyboardEvent): boolean {
  return (
    event.ctrlKey ||
    event.metaKey ||
    event.altKey ||
    document.querySelector("[role=dialog], [role=menu]") !== null
  );
}

/** Binds a character on any keyboard layout. It is off in text fields, and under a dialog or menu. */
export function useShortcut(
  keys: Keys,
  runAction: () => unknown,
  isEnabled = true
): void {
  useHotkeys(keys, () => runAction(), {
    enabled: isEnabled,
    enableOnFormTags: ["radio"],
    ignoreEventWhen: isShortcutBlocked,
    // Some layouts type "/" with Shift. isShortcutBlocked checks the other modifiers.
    ignoreModifiers: true,
    preventDefault: true,
    useKey: true,
  });
}

/** Makes Ctrl+Enter and Command+Enter press the form's submit button, unless that is disabled. */
export function submitOnModifiedEnter(
  event: ReactKeyboardEvent<HTMLTextAreaElement>
): void {
  if (event.key === "Enter" && (event.ctrlKey || event.metaKey)) {
    event.currentTarget.form
      ?.querySelector<HTMLButtonElement>("[type=submit]")
      ?.click();
  }
}
