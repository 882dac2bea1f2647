import { formatHeight } from "@cropmap/contracts/formatting";
import { MISSION_LIMITS } from "@cropmap/contracts/mission-plan";
import { calculateCaptureGeometry } from "@cropmap/flight-planning";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { SliderField } from "../../../ui/Slider.tsx";
import { formatDualHeight } from "./altitude-text.ts";
import type { PlanDraft } from "./usePlanDraft.ts";

/** The settings that decide where photos are taken. */
export function CoverageSettings({ draft }: { draft: PlanDraft }): ReactElement {
  const { settings, minAltitudeM, changeSettings } = draft;
  const { units } = useSettings();
  return (
    <>
      <SliderField
        label="Altitude"
        min={minAltitudeM}
        max={MISSION_LIMITS.altitudeM.max}
        step={1}
        value={settings.altitudeM}
        valueText={formatDualHeight(settings.altitudeM)}
        onChange={(altitudeM) => changeSettings({ altitudeM })}
      />
      {settings.pattern === "mapping" ? (
        <>
          <SliderField
            label="Side overlap"
            {...MISSION_LIMITS.overlapPct}
            step={1}
            value={settings.sideOverlapPct}
            valueText={`${settings.sideOverlapPct}%`}
            onChange={(sideOverlapPct) => changeSettings({ sideOverlapPct })}
          />
          <SliderField
            label="Front overlap"
            {...MISSION_LIMITS.overlapPct}
            step={1}
            value={settings.frontOverlapPct}
            valueText={`${settings.frontOverlapPct}%`}
            onChange={(frontOverlapPct) => changeSettings({ frontOverlapPct })}
          />
        </>
      ) : (
        <SliderField
          label="Sample spacing"
          {...MISSION_LIMITS.sampleSpacingM}
          step={5}
          value={settings.sampleSpacingM}
          valueText={formatHeight(calculateCaptureGeometry(settings).photoIntervalM, units)}
          onChange={(sampleSpacingM) => changeSettings({ sampleSpacingM })}
        />
      )}
    </>
  );
}
