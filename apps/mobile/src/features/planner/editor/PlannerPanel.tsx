import { getBoundsCenter, getPolygonBounds, type LatLng } from "@cropmap/geo";
import { type ReactElement, useMemo } from "react";
import { TerrainWarning } from "../elevation/TerrainWarning.tsx";
import { WindPanel } from "../wind/WindPanel.tsx";
import { CaptureSettings } from "./CaptureSettings.tsx";
import { CoverageSettings } from "./CoverageSettings.tsx";
import { CropQuestion } from "./CropQuestion.tsx";
import { FlightSettings } from "./FlightSettings.tsx";
import { PlanDetails, type PlanDetailsProps } from "./PlanDetails.tsx";
import { listPlannedProducts } from "./planned-products.ts";
import { ProductList } from "./ProductList.tsx";
import { PurposePicker } from "./PurposePicker.tsx";

interface PlannerPanelProps extends PlanDetailsProps {
  homePoint: LatLng | null;
}

export function PlannerPanel({ homePoint, ...detailsProps }: PlannerPanelProps): ReactElement {
  const { field, elevationGrid, draft, mission } = detailsProps;
  const center = useMemo(() => getBoundsCenter(getPolygonBounds(field.boundary)), [field.boundary]);
  const products = listPlannedProducts(draft.settings, field.crop);
  const dependsOnCrop = draft.purpose === "plant_count" || draft.purpose === "weeds";
  return (
    <>
      <WindPanel position={center} altitudeM={draft.settings.altitudeM} />
      <TerrainWarning elevationGrid={elevationGrid} homePoint={homePoint} />
      <PurposePicker draft={draft} products={products} />
      {dependsOnCrop && field.crop === null && <CropQuestion fieldId={field.id} />}
      <CoverageSettings draft={draft} />
      {mission && <FlightSettings draft={draft} mission={mission} />}
      <CaptureSettings draft={draft} />
      <PlanDetails {...detailsProps} />
      <ProductList products={products} />
    </>
  );
}
