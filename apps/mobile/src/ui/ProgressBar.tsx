import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type ColorName, RADIUS, useColors } from "./theme.ts";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  progressPct: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  progressPct,
  color = "primary",
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progressPct)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${progressPct}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: "hidden" },
});
