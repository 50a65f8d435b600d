import { PALETTES } from "@sutura/theme/colors";
import type { Participant, Size } from "../types";
import { buildStrokePath } from "./geometry";
import type { VisibleStroke } from "./strokes";

// One for each of 16 participants. None is red, and the first ones differ most from tissue and drapes.
const STROKE_COLORS = [
  "#00E5FF",
  "#FFEA00",
  "#76FF03",
  "#EA80FC",
  "#FFFFFF",
  "#448AFF",
  "#FF9100",
  "#1DE9B6",
  "#B388FF",
  "#F4FF81",
  "#FF4FD8",
  "#80D8FF",
  "#00C853",
  "#FFD180",
  "#B9F6CA",
  "#8C9EFF",
] as const;

export function getStrokeColor({ joinIndex }: Participant): string {
  return STROKE_COLORS[joinIndex % STROKE_COLORS.length] ?? STROKE_COLORS[0];
}

/** Returns the SVG attributes of a stroke's two paths. The outline keeps it visible on a bright frame. */
export function getStrokeAttributes(stroke: VisibleStroke, displaySize: Size) {
  const pathAttributes = {
    d: buildStrokePath(stroke.points, displaySize),
    fill: "none",
    opacity: stroke.opacity,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  return {
    outline: { ...pathAttributes, stroke: PALETTES.dark.scrim, strokeWidth: 6 },
    line: {
      ...pathAttributes,
      stroke: getStrokeColor(stroke.author),
      strokeWidth: 4,
    },
  };
}
