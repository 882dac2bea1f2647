import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Slider } from "../../../ui/Slider.tsx";
import { Row } from "../../../ui/Stack.tsx";
import type { Viewer } from "../useViewer.ts";

export function OpacityRow({ viewer: { opacity, actions } }: { viewer: Viewer }): ReactElement {
  return (
    <Row gap={12} style={styles.row}>
      <AppText color="textSecondary">Opacity</AppText>
      <Slider
        label="Opacity"
        value={opacity}
        valueText={`${Math.round(100 * opacity)}%`}
        min={0}
        max={1}
        step={0.05}
        onChange={actions.setOpacity}
      />
    </Row>
  );
}

// The slider's touch target is taller than its track.
const styles = StyleSheet.create({ row: { marginVertical: -6 } });
