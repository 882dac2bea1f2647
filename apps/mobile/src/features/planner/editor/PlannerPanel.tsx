import { formatByteCount, formatHeight } from "@cropmap/contracts/formatting";
import { getDroneModel, type PlannedMission } from "@cropmap/flight-planning";
import { getBoundsCenter, getPolygonBounds, type LatLng } from "@cropmap/geo";
import Drone from "lucide-react-native/icons/drone";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Mountain from "lucide-react-native/icons/mountain";
import TreePine from "lucide-react-native/icons/tree-pine";
import { type ReactElement, useMemo } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { TerrainWarning } from "../elevation/TerrainWarning.tsx";
import type { FieldSite } from "../missions/mission-store.ts";
import { WindPanel } from "../wind/WindPanel.tsx";
import { CaptureSettings } from "./CaptureSettings.tsx";
import { CoverageSettings } from "./CoverageSettings.tsx";
import { EstimatesPanel } from "./EstimatesPanel.tsx";
import { FlightSettings } from "./FlightSettings.tsx";
import { listPlannedProducts } from "./planned-products.ts";
import { ProductList } from "./ProductList.tsx";
import { PurposePicker } from "./PurposePicker.tsx";
import type { PlanDraft } from "./usePlanDraft.ts";

interface PlannerPanelProps extends FieldSite {
  draft: PlanDraft;
  mission: PlannedMission | null;
  homePoint: LatLng | null;
  onAircraftPress: () => void;
  onObstaclePress: () => void;
}

export function PlannerPanel({
  field,
  elevationGrid,
  draft,
  mission,
  homePoint,
  onAircraftPress,
  onObstaclePress,
}: PlannerPanelProps): ReactElement {
  const { units } = useSettings();
  const center = useMemo(() => getBoundsCenter(getPolygonBounds(field.boundary)), [field.boundary]);
  const products = listPlannedProducts(draft.settings, field.crop);
  return (
    <>
      <EstimatesPanel plan={mission?.plan} areaHa={field.areaHa} />
      <WindPanel position={center} altitudeM={draft.settings.altitudeM} />
      <TerrainWarning elevationGrid={elevationGrid} homePoint={homePoint} />
      <PurposePicker draft={draft} products={products} />
      <CoverageSettings draft={draft} />
      {mission && <FlightSettings draft={draft} mission={mission} />}
      <CaptureSettings draft={draft} />
      <ListCard>
        <ListRow
          icon={Drone}
          title="Aircraft"
          value={getDroneModel(draft.settings.droneModelId).name}
          onPress={onAircraftPress}
        />
        <ListRow
          icon={TreePine}
          title="Tallest obstacle"
          value={
            field.obstacleHeightM === null ? "Not set" : formatHeight(field.obstacleHeightM, units)
          }
          onPress={onObstaclePress}
        />
        {mission && (
          <ListRow
            icon={HardDrive}
            title="Space for photos"
            value={formatByteCount(mission.dataByteCount)}
          />
        )}
        {mission && elevationGrid && (
          <ListRow
            icon={Mountain}
            title="Follows the terrain"
            subtitle={`The ground rises and falls by ${formatHeight(mission.relief.maxM - mission.relief.minM, units)}.`}
          />
        )}
      </ListCard>
      <ProductList products={products} />
    </>
  );
}
