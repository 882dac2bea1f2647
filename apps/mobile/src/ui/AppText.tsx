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
