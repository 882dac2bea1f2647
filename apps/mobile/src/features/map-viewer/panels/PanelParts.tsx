import { formatCoverage } from "@cropmap/contracts/findings";
import type { Coverage } from "@cropmap/contracts/analysis-result";
import { formatCount } from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Slider } from "../../../ui/Slider.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { MAP_COLORS } from "../../../ui/theme.ts";
import type { Viewer } from "../useViewer.ts";
import { Swatch } from "./Swatch.tsx";

/** The headline of a layer, and the figure that qualifies it. */
export function Finding({ title, aside }: { title: string; aside: string }): ReactElement {
  return (
    <Row isSpread isWrapping style={styles.finding}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="subtitle" color="textSecondary">
        {aside}
      </AppText>
    </Row>
  );
}

export function OpacityRow({ viewer }: { viewer: Viewer }): ReactElement {
  return (
    <Row gap={12} style={styles.opacity}>
      <AppText color="textSecondary">Opacity</AppText>
      <Slider
        label="Opacity"
        value={viewer.opacity}
        min={0}
        max={1}
        step={0.05}
        onChange={viewer.actions.setOpacity}
      />
    </Row>
  );
}

export function LegendNote({ color, text }: { color: string; text: string }): ReactElement {
  return (
    <Row>
      <Swatch color={color} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}

export function CoverageNote({ coverage }: { coverage: Coverage }): ReactElement | null {
  if (coverage.unexaminedGround.coordinates.length === 0) return null;
  const share = formatCoverage(coverage.examinedPct);
  const photos = formatCount(coverage.photoCount, "photo");
  return (
    <LegendNote
      color={MAP_COLORS.casing}
      text={`${share} of the field checked in ${photos}. Nothing is known about the shaded ground.`}
    />
  );
}

const styles = StyleSheet.create({
  finding: { alignItems: "baseline", rowGap: 0 },
  // The slider's touch target is taller than its track.
  opacity: { marginVertical: -6 },
});
