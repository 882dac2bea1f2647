import { getDroneModel } from "@cropmap/flight-planning";
import type { ReactElement } from "react";
import { AppText } from "../../../ui/AppText.tsx";
import { SegmentedControl } from "../../../ui/SegmentedControl.tsx";
import { Column } from "../../../ui/Stack.tsx";
import type { PlanDraft } from "./usePlanDraft.ts";

export const CAPTURE_TYPE_NAMES = { rgb: "RGB", multispectral: "Multispectral" };

const CAPTURE_TYPES = [
  { value: "rgb", label: CAPTURE_TYPE_NAMES.rgb },
  { value: "multispectral", label: CAPTURE_TYPE_NAMES.multispectral },
] as const;

const PATTERNS = [
  { value: "mapping", label: "Whole field" },
  { value: "point_sampling", label: "Sample points" },
] as const;

/** Pattern and capture type. Samples are always RGB, because no product uses their other bands. */
export function CaptureSettings({ draft }: { draft: PlanDraft }): ReactElement {
  const { settings, changeSettings } = draft;
  const { multispectral } = getDroneModel(settings.droneModelId).cameras;
  return (
    <>
      <Column gap={6}>
        <AppText>Pattern</AppText>
        <SegmentedControl
          label="Pattern"
          options={PATTERNS}
          value={settings.pattern}
          onChange={(pattern) =>
            changeSettings(pattern === "mapping" ? { pattern } : { pattern, captureType: "rgb" })
          }
        />
      </Column>
      {multispectral && settings.pattern === "mapping" && (
        <Column gap={6}>
          <AppText>Capture type</AppText>
          <SegmentedControl
            label="Capture type"
            options={CAPTURE_TYPES}
            value={settings.captureType}
            onChange={(captureType) => changeSettings({ captureType })}
          />
        </Column>
      )}
    </>
  );
}
