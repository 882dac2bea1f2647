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
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { Stat } from "../../../ui/Stat.tsx";
import { useLiveState } from "../FlightContext.ts";
import { describeTimeLeft } from "./flight-description.ts";

const UNKNOWN = { value: "–" };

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
        <AppText color="textSecondary">{timeLeft}</AppText>
      </Row>
      <ProgressBar label="Mission progress" progressPct={progressPct} />
    </Column>
  );
}

export function FlightReadings({ progress }: { progress: MissionProgress }): ReactElement {
  const { units } = useSettings();
  const isOutdated = useLiveState(({ link }) => link !== "connected");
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
        <AppText variant="caption" color="textSecondary">
          Last known
        </AppText>
      )}
      <Row isSpread isWrapping>
        <Stat label="Photos" color={color} value={formatNumber(countConfirmedPhotos(progress))} />
        <Stat label="Altitude" color={color} {...(readings?.altitude ?? UNKNOWN)} />
        <Stat label="Speed" color={color} {...(readings?.speed ?? UNKNOWN)} />
        <Stat label="From home" color={color} {...(readings?.homeDistance ?? UNKNOWN)} />
      </Row>
    </Column>
  );
}
