import type { ReactElement } from "react";
import Svg, { Circle, ClipPath, Defs, Path, Rect } from "react-native-svg";
import { useColors } from "../../../ui/theme.ts";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";

const CORNERS = [
  [42, 136],
  [48, 44],
  [166, 36],
  [180, 108],
];
const OUTLINE_PATH = "M42 136L48 44L166 36L180 108L132 146";
const CROP_ROWS_PATH = Array.from(
  { length: 8 },
  (_, index) => `M${62 + index * 18} 30l-10 125`,
).join("");

/** A field whose last corner is being added. */
export function BoundaryIllustration(): ReactElement {
  const colors = useColors();
  const scale = useIsLandscape() ? 0.8 : 1;
  const outline = { stroke: colors.primary, strokeWidth: 3 };
  return (
    <Svg viewBox="0 0 220 180" width={220 * scale} height={180 * scale}>
      <Defs>
        <ClipPath id="illustrated-field">
          <Path d={OUTLINE_PATH} />
        </ClipPath>
      </Defs>
      <Rect width={220} height={180} rx={36} fill={colors.successFill} />
      <Path d={OUTLINE_PATH} fill={colors.surface} />
      <Path
        d={CROP_ROWS_PATH}
        stroke={colors.success}
        strokeOpacity={0.22}
        strokeWidth={7}
        clipPath="url(#illustrated-field)"
      />
      <Path d={OUTLINE_PATH} fill="none" {...outline} />
      <Path d="M132 146L42 136" strokeDasharray="5 6" {...outline} />
      {CORNERS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={7} fill={colors.surface} {...outline} />
      ))}
      <Circle cx={132} cy={146} r={11} fill={colors.accent} {...outline} />
    </Svg>
  );
}
