import { createContext, type ReactNode, use } from "react";
import { useWindowDimensions } from "react-native";

/** Above this fontScale, rows stack their parts. Large headings and bars stop growing at it. */
export const LARGE_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the text inside it to LARGE_FONT_SCALE. For bars, which do not scroll and would crowd out the content. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return (
    <MaxFontScaleContext value={LARGE_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}

export function useIsLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  return (
    Math.min(fontScale, use(MaxFontScaleContext) ?? fontScale) >
    LARGE_FONT_SCALE
  );
}
