import {
  formatNumber,
  getDistanceQuantity,
  getHeightQuantity,
  getSpeedQuantity,
} from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { countConfirmedPhotos, type MissionProgress } from "../../../drone/mission-progress.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { Stat } from "../../../ui/Stat.tsx";
import { useLiveState } from "../FlightContext.ts";
import { MAX_FONT_SCALE } from "./font-scale.ts";

const UNKNOWN_READING = { value: "–" };

export function FlightReadings({ progress }: { progress: MissionProgress }): ReactElement {
  const { units } = useSettings();
  const isOutdated = useLiveState(({ link, status }) => link !== "connected" && status !== null);
  const readings = useLiveState(
    ({ status, flight }) =>
      status && {
        altitude: getHeightQuantity(status.altM, units),
        speed: getSpeedQuantity(status.speedMs, units),
        homeDistance: getDistanceQuantity(flight?.homeDistanceM ?? 0, units),
      },
  );
  const color = isOutdated ? "textSecondary" : "text";
  return (
    <Column>
      {isOutdated && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Last known
        </AppText>
      )}
      <Row isSpread isWrapping>
        <Stat label="Photos" color={color} value={formatNumber(countConfirmedPhotos(progress))} />
        <Stat label="Altitude" color={color} {...(readings?.altitude ?? UNKNOWN_READING)} />
        <Stat label="Speed" color={color} {...(readings?.speed ?? UNKNOWN_READING)} />
        <Stat label="From home" color={color} {...(readings?.homeDistance ?? UNKNOWN_READING)} />
      </Row>
    </Column>
  );
}
