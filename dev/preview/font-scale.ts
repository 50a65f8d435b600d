import { Dimensions, type TextProps } from "react-native";

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

let fontScale = 1;
let styleOverrides: Animation[] = [];

/** react-native-web drops the props that limit scaling, so they are read from the element's React fiber. */
function getMaxScale(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith("__reactFiber$")
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Number.POSITIVE_INFINITY;
}

function getScaledStyle(element: Element): Keyframe {
  const scale = Math.min(fontScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scaleLength = (length: string) =>
    length === "normal" ? length : `${Number.parseFloat(length) * scale}px`;
  return {
    fontSize: scaleLength(fontSize),
    lineHeight: scaleLength(lineHeight),
  };
}

/**
 * Emulates the phone's text size setting for the text that is mounted now. Font sizes and line heights scale
 * linearly, as on iOS. adjustsFontSizeToFit has no effect.
 */
async function setFontScale(scale: number): Promise<void> {
  for (const styleOverride of styleOverrides) {
    styleOverride.cancel();
  }
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event("resize"));
  // Components that read fontScale render again first.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);

  // A finished animation overrides a style without changing the attributes that React manages.
  styleOverrides = [...document.querySelectorAll("#root [dir], #root span")]
    .filter(() => scale !== 1)
    .map((element) => ({ element, style: getScaledStyle(element) }))
    .map(({ element, style }) =>
      element.animate([style], { fill: "forwards" })
    );
}

/** Exposes setFontScale to the browser's console and to Playwright. Call it before the app subscribes to Dimensions. */
export function installFontScale(): void {
  // react-native-web always reports a fontScale of 1.
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
  Object.assign(window, { setFontScale });
}
