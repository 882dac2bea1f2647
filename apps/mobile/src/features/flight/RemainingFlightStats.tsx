import { formatNumber } from "@cropmap/contracts/formatting";
import { estimateRemainingFlight } from "@cropmap/flight-planning";
import { memo, type ReactElement } from "react";
import {
  countConfirmedPhotos,
  countPhotos,
  listPendingRanges,
} from "../../drone/mission-progress.ts";
import { Row } from "../../ui/Stack.tsx";
import { Stat } from "../../ui/Stat.tsx";
import type { MissionRecord } from "./useMissionRecord.ts";

export const RemainingFlightStats = memo(function RemainingFlightStats({
  record,
}: {
  record: MissionRecord;
}): ReactElement {
  const { mission, progress } = record;
  const { plan, sequence } = mission;
  const photoRanges = listPendingRanges(progress);
  const { flightSeconds } = estimateRemainingFlight({
    ...mission,
    homePoint: plan.homePoint,
    photoRanges,
  });
  const lineCount = new Set(photoRanges.flatMap(sequence.listRuns).map((run) => run.lineIndex))
    .size;
  return (
    <Row isSpread isWrapping>
      {plan.pattern === "mapping" ? (
        <Stat
          label="Lines left"
          value={formatNumber(lineCount)}
          unit={`of ${formatNumber(sequence.lineCount)}`}
        />
      ) : (
        <Stat
          label="Stops left"
          value={formatNumber(countPhotos(photoRanges))}
          unit={`of ${formatNumber(sequence.photoCount)}`}
        />
      )}
      <Stat label="Time left" value={formatNumber(Math.ceil(flightSeconds / 60))} unit="min" />
      <Stat label="Photos taken" value={formatNumber(countConfirmedPhotos(progress))} />
    </Row>
  );
});
