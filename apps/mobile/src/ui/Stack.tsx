import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  /** Puts the free space between the children. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Column({ gap = 0, isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return <View {...viewProps} style={[{ gap }, isFlexible && styles.flexible, style]} />;
}

export function Row({
  gap = 8,
  isSpread,
  isWrapping,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      {...columnProps}
      gap={gap}
      style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrapping: { flexWrap: "wrap" },
});
