import { PALETTES } from "@sutura/theme/colors";
import Svg, { Circle, Path } from "react-native-svg";
import { usePalette } from "@/lib/theme/theme-scope";

const RING_DASH_PERIOD = 10;

/** The dark theme's accent is as bright as its primary colour, so a primary surface always takes the light one. */
function useStitchColor(isOnPrimary: boolean): string {
  const palette = usePalette();
  return isOnPrimary ? PALETTES.light.accent : palette.accent;
}

interface StitchProps {
  height?: number;
  isOnPrimary?: boolean;
  /** SVG path data. The default is a short straight line. */
  path?: string;
  width?: number;
}

/** The running stitch, Sutura's motif. Use it at most once per screen. */
export function Stitch({
  path,
  width = 58,
  height = 4,
  isOnPrimary = false,
}: StitchProps) {
  return (
    <Svg aria-hidden height={height} width={width}>
      <Path
        d={path ?? `M2 2H${width}`}
        fill="none"
        stroke={useStitchColor(isOnPrimary)}
        strokeDasharray={path ? "12 10" : "4 6"}
        strokeLinecap="round"
        strokeWidth={2.5}
      />
    </Svg>
  );
}

interface StitchedRingProps {
  isOnPrimary?: boolean;
  size: number;
}

export function StitchedRing({ size, isOnPrimary = false }: StitchedRingProps) {
  const radius = size / 2;
  // A whole number of dashes closes the ring without a seam.
  const circumference = 2 * Math.PI * (radius - 1);
  const dashPeriod =
    circumference / Math.round(circumference / RING_DASH_PERIOD);
  return (
    <Svg aria-hidden height={size} width={size}>
      <Circle
        cx={radius}
        cy={radius}
        fill="none"
        r={radius - 1}
        stroke={useStitchColor(isOnPrimary)}
        strokeDasharray={[0.6 * dashPeriod, 0.4 * dashPeriod]}
        strokeWidth={2}
      />
    </Svg>
  );
}
