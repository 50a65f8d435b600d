import type { ViewStyle } from "react-native";

export const RAISED_SHADOW: ViewStyle = {
  boxShadow: "0 1px 4px rgba(17, 26, 23, 0.07)",
};
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: "0 8px 22px rgba(17, 26, 23, 0.18)",
};
