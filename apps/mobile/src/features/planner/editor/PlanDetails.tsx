import {
  formatArea,
  formatByteCount,
  formatCount,
  formatHeight,
} from "@cropmap/contracts/formatting";
import { getDroneModel, type PlannedMission } from "@cropmap/flight-planning";
import Drone from "lucide-react-native/icons/drone";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Mountain from "lucide-react-native/icons/mountain";
import Route from "lucide-react-native/icons/route";
import TreePine from "lucide-react-native/icons/tree-pine";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import type { FieldSite } from "../missions/mission-store.ts";
import type { PlanDraft } from "./usePlanDraft.ts";

export interface PlanDetailsProps extends FieldSite {
  draft: PlanDraft;
  mission: PlannedMission | null;
  onDronePress: () => void;
  onObstaclePress: () => void;
}

export function PlanDetails({
  field,
  elevationGrid,
  draft,
  mission,
  onDronePress,
  onObstaclePress,
}: PlanDetailsProps): ReactElement {
  const { units } = useSettings();
  return (
    <ListCard>
      <ListRow
        icon={Drone}
        title="Drone"
        value={getDroneModel(draft.settings.droneModelId).name}
        onPress={onDronePress}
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
          accessible
          icon={Route}
          title={formatCount(mission.plan.lines.length, "flight line")}
          subtitle={`${formatHeight(mission.lineSpacingM, units)} apart, over ${formatArea(field.areaHa, units)}.`}
        />
      )}
      {mission && (
        <ListRow
          accessible
          icon={HardDrive}
          title="Space for photos"
          value={formatByteCount(mission.dataByteCount)}
        />
      )}
      {mission && elevationGrid && (
        <ListRow
          accessible
          icon={Mountain}
          title="Follows the terrain"
          subtitle={`The ground rises and falls by ${formatHeight(mission.relief.maxM - mission.relief.minM, units)}.`}
        />
      )}
    </ListCard>
  );
}
