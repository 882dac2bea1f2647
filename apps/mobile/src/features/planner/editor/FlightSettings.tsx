import { formatCompassPoint, formatHeight, formatSpeed } from "@cropmap/contracts/formatting";
import { MISSION_LIMITS } from "@cropmap/contracts/mission-plan";
import {
  calculateSpeedLimit,
  type PlannedMission,
  type SpeedLimit,
} from "@cropmap/flight-planning";
import type { PropsWithChildren, ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { SliderField } from "../../../ui/Slider.tsx";
import { Column } from "../../../ui/Stack.tsx";
import { SwitchRow } from "../../../ui/SwitchRow.tsx";
import { formatDualHeight } from "./altitude-text.ts";
import type { PlanDraft } from "./usePlanDraft.ts";

const SPEED_LIMIT_REASONS: Record<SpeedLimit["cause"], string> = {
  drone: "for this drone",
  photo_interval: "so the camera keeps up",
  motion_blur: "so the photos stay sharp",
};

/** Lines are flown in both directions, so half a circle covers every heading. */
const HALF_CIRCLE_DEG = 180;

function WithHint({ hint, children }: PropsWithChildren<{ hint: string }>): ReactElement {
  return (
    <Column gap={4}>
      {children}
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    </Column>
  );
}

/** Speed, heading and return altitude. */
export function FlightSettings({
  draft,
  mission,
}: {
  draft: PlanDraft;
  mission: PlannedMission;
}): ReactElement {
  const { settings, minAltitudeM, changeSettings } = draft;
  const { units } = useSettings();
  const limit = calculateSpeedLimit(mission.plan);
  const speedMs = Math.min(settings.speedMs, limit.speedMs);
  const headingDeg = (settings.headingDeg ?? mission.plan.headingDeg) % HALF_CIRCLE_DEG;
  const axis = `${formatCompassPoint(headingDeg)}–${formatCompassPoint(headingDeg + HALF_CIRCLE_DEG)}`;
  const returnHint =
    mission.safeReturnAltitudeM > mission.plan.returnAltitudeM
      ? `Raised to ${formatHeight(mission.safeReturnAltitudeM, units)} to clear obstacles on the highest ground.`
      : "The lowest the drone flies when it comes home early.";

  return (
    <>
      <WithHint
        hint={`Up to ${formatSpeed(limit.speedMs, units)} ${SPEED_LIMIT_REASONS[limit.cause]}.`}
      >
        <SliderField
          label="Speed"
          min={MISSION_LIMITS.speedMs.min}
          max={limit.speedMs}
          step={0.5}
          value={speedMs}
          valueText={`${formatSpeed(speedMs, "metric")} · ${formatSpeed(speedMs, "imperial")}`}
          onChange={(value) => changeSettings({ speedMs: value })}
        />
      </WithHint>
      <WithHint hint={returnHint}>
        <SliderField
          label="Return altitude"
          min={minAltitudeM}
          max={MISSION_LIMITS.altitudeM.max}
          step={1}
          value={settings.returnAltitudeM}
          valueText={formatDualHeight(settings.returnAltitudeM)}
          onChange={(returnAltitudeM) => changeSettings({ returnAltitudeM })}
        />
      </WithHint>
      <SliderField
        label="Heading"
        min={0}
        max={HALF_CIRCLE_DEG - 1}
        step={1}
        value={headingDeg}
        valueText={`${headingDeg}° · ${axis}`}
        onChange={(value) => changeSettings({ headingDeg: value })}
      />
      <ListCard>
        <SwitchRow
          title="Automatic heading"
          subtitle="Turns the lines for the shortest flight"
          isOn={settings.headingDeg === null}
          onChange={(isOn) => changeSettings({ headingDeg: isOn ? null : headingDeg })}
        />
      </ListCard>
    </>
  );
}
