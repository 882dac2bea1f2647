import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText.tsx";
import { RADIUS, TOUCH_TARGET, useColors } from "./theme.ts";
import { Touchable } from "./Touchable.tsx";

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.surfaceMuted }]}
    >
      <AppText variant="bodyStrong" color={isSelected ? "onAccent" : "text"} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    minHeight: TOUCH_TARGET.minimum,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
});
