import { getErrorMessage } from "@sutura/domain/error-messages";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { FadeInView } from "./fade-in-view";
import { useIsLargeText } from "./font-scale";
import { Notice } from "./notice";
import { FLOATING_SHADOW } from "./shadows";

const TOAST_DURATION_MS = 4500;

interface Toast {
  message: string;
  tone: "solid" | "destructive";
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showToast(
  message: string,
  tone: Toast["tone"] = "solid"
): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "destructive");
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const headerHeight = useIsLargeText() ? 88 : 72;

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (toast) {
      const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="absolute inset-x-4"
      pointerEvents="none"
      style={{ top: insets.top + headerHeight }}
    >
      <FadeInView style={[FLOATING_SHADOW, { borderRadius: 16 }]}>
        <Notice
          icon={toast.tone === "solid" ? "check-circle" : "alert-circle"}
          message={toast.message}
          tone={toast.tone}
        />
      </FadeInView>
    </View>
  );
}
