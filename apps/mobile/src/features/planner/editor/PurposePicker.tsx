import type { MissionPurpose } from "@cropmap/flight-planning";
import type { ReactElement } from "react";
import { AppText } from "../../../ui/AppText.tsx";
import { SegmentedControl } from "../../../ui/SegmentedControl.tsx";
import { Column } from "../../../ui/Stack.tsx";
import type { PlannedProduct } from "./planned-products.ts";
import type { PlanDraft } from "./usePlanDraft.ts";

const PURPOSES: { value: MissionPurpose; label: string; productType: PlannedProduct["type"] }[] = [
  { value: "field_map", label: "Map", productType: "orthomosaic" },
  { value: "crop_health", label: "Health", productType: "ndvi" },
  { value: "plant_count", label: "Stand", productType: "plant_count" },
  { value: "weeds", label: "Weeds", productType: "weeds" },
];

interface PurposePickerProps {
  draft: PlanDraft;
  products: PlannedProduct[];
}

/** The purpose presets, over a summary of what the flight will deliver. */
export function PurposePicker({ draft, products }: PurposePickerProps): ReactElement {
  const requestedType = PURPOSES.find(({ value }) => value === draft.purpose)?.productType;
  const advice = products.find(({ type }) => type === requestedType)?.advice;
  const availableNames = products.filter((product) => !product.advice).map(({ name }) => name);
  return (
    <Column gap={6}>
      <SegmentedControl
        label="Purpose"
        options={PURPOSES}
        value={draft.purpose}
        onChange={draft.selectPurpose}
      />

      <AppText variant="caption" color={advice ? "danger" : "textSecondary"}>
        {advice ?? `You get: ${availableNames.join(", ")}`}
      </AppText>
    </Column>
  );
}
