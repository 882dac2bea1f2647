import { MISSION_LIMITS } from "@cropmap/contracts/mission-plan";
import { calculateCaptureGeometry } from "@cropmap/flight-planning";
import type { ReactElement } from "react";
import { SliderField } from "../../../ui/Slider.tsx";
import { formatDualHeight } from "./altitude-text.ts";
import type { PlanDraft } from "./usePlanDraft.ts";

const SAMPLE_SPACING_STEP_M = 5;

/** The settings that decide where photos are taken. */
export function CoverageSettings({ draft }: { draft: PlanDraft }): ReactElement {
  const { settings, minAltitudeM, changeSettings } = draft;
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
        <SampleSpacingSlider draft={draft} />
      )}
    </>
  );
}

/** Samples are at least a photo's width apart, so the range omits the steps below that width. */
function SampleSpacingSlider({
  draft: { settings, changeSettings },
}: {
  draft: PlanDraft;
}): ReactElement {
  const { footprint, photoIntervalM } = calculateCaptureGeometry(settings);
  const minSpacingM = Math.max(
    MISSION_LIMITS.sampleSpacingM.min,
    Math.floor(footprint.widthM / SAMPLE_SPACING_STEP_M) * SAMPLE_SPACING_STEP_M,
  );
  return (
    <SliderField
      label="Sample spacing"
      min={minSpacingM}
      max={MISSION_LIMITS.sampleSpacingM.max}
      step={SAMPLE_SPACING_STEP_M}
      value={Math.max(settings.sampleSpacingM, minSpacingM)}
      valueText={formatDualHeight(photoIntervalM)}
      onChange={(sampleSpacingM) => changeSettings({ sampleSpacingM })}
    />
  );
}
