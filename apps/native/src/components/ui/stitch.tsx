import Svg, { Circle, Path } from "react-native-svg";
import { usePalette } from "@/lib/theme/theme-scope";

interface StitchProps {
  height?: number;
  /** SVG path data. The default is a short straight line. */
  path?: string;
  width?: number;
}

/** The running stitch, Sutura's motif. Use it at most once per screen. */
export function Stitch({ path, width = 58, height = 4 }: StitchProps) {
  return (
    <Svg aria-hidden height={height} width={width}>
      <Path
        d={path ?? `M2 2H${width}`}
        fill="none"
        stroke={usePalette().accent}
        strokeDasharray={path ? "12 10" : "4 6"}
        strokeLinecap="round"
        strokeWidth={2.5}
      />
    </Svg>
  );
}

export function StitchedRing({ size }: { size: number }) {
  const radius = size / 2;
  return (
    <Svg aria-hidden height={size} width={size}>
      <Circle
        cx={radius}
        cy={radius}
        fill="none"
        r={radius - 1}
        stroke={usePalette().accent}
        strokeDasharray="6 4"
        strokeWidth={2}
      />
    </Svg>
  );
}
