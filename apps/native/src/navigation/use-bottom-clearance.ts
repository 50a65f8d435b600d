import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const TAB_BAR_HEIGHT = 66;
const GAP = 12;

/** The space that content leaves at the bottom, for the home indicator and, on a tab, the floating tab bar. */
export function useBottomClearance(): number {
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    useSafeAreaInsets().bottom + GAP + (isInsideTab ? TAB_BAR_HEIGHT + GAP : 0)
  );
}
