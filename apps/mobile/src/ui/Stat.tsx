import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "./AppText.tsx";
import type { ColorName } from "./theme.ts";

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
  /** A smaller number, for a row of long values. */
  isCompact?: boolean;
}

const THIN_SPACE = "\u2009";
/** Keeps four live values in one row, so that a panel does not resize as they change. */
const MAX_VALUE_FONT_SCALE = 1.3;

/** A large number with its unit, above its label. */
export function Stat({ label, value, unit, color, isCompact }: StatProps): ReactElement {
  return (
    <View accessible aria-label={unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`}>
      <AppText
        variant={isCompact ? "heading" : "title"}
        color={color}
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        isTabular
      >
        {value}
        {unit ? (
          <AppText
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
          >
            {THIN_SPACE + unit}
          </AppText>
        ) : null}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}
