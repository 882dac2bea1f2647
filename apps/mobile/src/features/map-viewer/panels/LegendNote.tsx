import type { Coverage } from "@cropmap/contracts/analysis-result";
import { formatCoverage } from "@cropmap/contracts/findings";
import { formatCount } from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { AppText } from "../../../ui/AppText.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { MAP_COLORS } from "../../../ui/theme.ts";
import { Swatch } from "./Swatch.tsx";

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
  const percentage = formatCoverage(coverage.examinedPct);
  const photos = formatCount(coverage.photoCount, "photo");
  return (
    <LegendNote
      color={MAP_COLORS.casing}
      text={`${percentage} of the field checked in ${photos}. The shaded ground wasn't checked.`}
    />
  );
}
