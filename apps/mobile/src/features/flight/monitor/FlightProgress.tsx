import type { ReactElement } from "react";
import { countConfirmedPhotos, type MissionProgress } from "../../../drone/mission-progress.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { useLiveState } from "../FlightContext.ts";
import { describeTimeLeft } from "./flight-description.ts";
import { MAX_FONT_SCALE } from "./font-scale.ts";

export function FlightProgress({
  progress,
  groundToGroundSeconds,
}: {
  progress: MissionProgress;
  groundToGroundSeconds: number;
}): ReactElement {
  const progressPct = Math.floor(
    (countConfirmedPhotos(progress) / progress.plannedPhotoCount) * 100,
  );
  const timeLeft = useLiveState((live) => describeTimeLeft(live, groundToGroundSeconds));
  return (
    <Column gap={6}>
      <Row isSpread isWrapping>
        <AppText variant="display" isTabular>
          {progressPct}%
        </AppText>
        <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {timeLeft}
        </AppText>
      </Row>
      <ProgressBar label="Mission progress" progressPct={progressPct} />
    </Column>
  );
}
