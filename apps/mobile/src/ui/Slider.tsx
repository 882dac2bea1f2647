import PlatformSlider from "@react-native-community/slider";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText.tsx";
import { IconButton } from "./IconButton.tsx";
import { Column, Row } from "./Stack.tsx";
import { TOUCH_TARGET, useColors } from "./theme.ts";

interface SliderProps {
  label: string;
  value: number;
  /** `value` with its unit, as screen readers say it. */
  valueText?: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** Removes the single-precision error of native slider values, such as 0.30000001. */
function roundSliderValue(value: number): number {
  return Number(value.toFixed(4));
}

/** Fills the free width of a row. `label` is read by screen readers only. */
export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: SliderProps): ReactElement {
  const colors = useColors();
  return (
    <PlatformSlider
      // The library hands its props to the native view, which does not read `aria-*`.
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={(nextValue) => onChange(roundSliderValue(nextValue))}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.borderStrong}
      thumbTintColor={colors.primary}
      thumbSize={26}
      style={styles.slider}
    />
  );
}

/** A labeled slider between buttons that move it by one step. */
export function SliderField(sliderProps: Required<SliderProps>): ReactElement {
  const { label, value, valueText, min, max, step, onChange } = sliderProps;
  return (
    <Column gap={2}>
      <Row isSpread isWrapping>
        <AppText>{label}</AppText>
        <AppText variant="bodyStrong" isTabular>
          {valueText}
        </AppText>
      </Row>
      <Row>
        <IconButton
          variant="muted"
          icon={Minus}
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, roundSliderValue(value - step)))}
        />
        <Slider {...sliderProps} />
        <IconButton
          variant="muted"
          icon={Plus}
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, roundSliderValue(value + step)))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET.minimum } });
