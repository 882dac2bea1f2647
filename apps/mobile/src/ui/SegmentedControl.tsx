import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText.tsx";
import { Row } from "./Stack.tsx";
import { RADIUS, TOUCH_TARGET, useColors } from "./theme.ts";
import { Touchable } from "./Touchable.tsx";

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      isWrapping
      style={[styles.control, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? "onPrimary" : "textSecondary"}
              maxFontSizeMultiplier={options.length > 3 ? 1.2 : 1.4}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: RADIUS.input },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET.minimum,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 8,
    borderRadius: RADIUS.input,
  },
  label: { fontSize: 15 },
});
