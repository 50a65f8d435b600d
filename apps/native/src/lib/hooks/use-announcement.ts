import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak each new message. On a phone, the roles alert and dialog announce nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
