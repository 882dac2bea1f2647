import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { type ColorName, TEXT_STYLES, useColors } from "./theme.ts";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for values that change while they are shown. */
  isTabular?: boolean;
}

/** Large styles grow less than body text, as in the platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_STYLES, number>> = {
  display: 1.3,
  title: 1.6,
  heading: 1.8,
};

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        styles.text,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
