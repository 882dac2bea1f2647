import { formatNumber, getAreaQuantity } from "@cropmap/contracts/formatting";
import { calculateAreaHa } from "@cropmap/geo";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { countConfirmedPhotos } from "../../../drone/mission-progress.ts";
import { Row } from "../../../ui/Stack.tsx";
import { Stat } from "../../../ui/Stat.tsx";
import type { MissionRecord } from "../useMissionRecord.ts";

export function FlownStats({
  record: { mission, progress, sessions },
}: {
  record: MissionRecord;
}): ReactElement {
  const { units } = useSettings();
  const hasEveryPhoto = progress.unconfirmedRanges.length === 0;
  const isDurationKnown = sessions.every((session) => session.endedAt !== null);
  const flightMillis = sumBy(
    sessions,
    ({ startedAt, endedAt }) => Date.parse(endedAt ?? startedAt) - Date.parse(startedAt),
  );
  const duration = { value: formatNumber(Math.ceil(flightMillis / 60_000)), unit: "min" };
  return (
    <Row isSpread isWrapping>
      <Stat
        label="Photos"
        value={formatNumber(countConfirmedPhotos(progress))}
        unit={hasEveryPhoto ? undefined : `of ${formatNumber(progress.plannedPhotoCount)}`}
      />
      <Stat label="Flight time" {...(isDurationKnown ? duration : { value: "–" })} />
      <Stat
        label={sessions.length === 1 ? "Battery" : "Batteries"}
        value={formatNumber(sessions.length)}
      />
      {hasEveryPhoto && (
        <Stat label="Area" {...getAreaQuantity(calculateAreaHa(mission.boundary), units)} />
      )}
    </Row>
  );
}
