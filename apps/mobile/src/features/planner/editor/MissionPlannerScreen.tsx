import type { ReactElement } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import {
  FIELD_SITE_TABLES,
  readFieldSite,
  readMissionSummary,
  readNewestPlan,
} from "../missions/mission-store.ts";
import { MissionPlanner } from "./MissionPlanner.tsx";

/** `missionId` reopens an unflown plan, or copies a flown one into a new mission. */
export function MissionPlannerScreen({ route }: ScreenProps<"MissionPlanner">): ReactElement {
  const { fieldId, missionId } = route.params;
  const query = useDatabaseQuery({
    queryKey: ["mission-planner", fieldId, missionId],
    // The plans only supply initial values, so a write to `missions` needs no refresh.
    tables: FIELD_SITE_TABLES,
    async read(database) {
      const site = await readFieldSite(database, fieldId);
      const mission = missionId ? await readMissionSummary(database, missionId) : undefined;
      return (
        site && {
          ...site,
          savedPlan: mission?.plan ?? null,
          newestPlan: await readNewestPlan(database),
        }
      );
    },
  });
  return (
    <RecordScreen query={query} recordName="field">
      {(inputs) => <MissionPlanner key={missionId} {...inputs} missionId={missionId} />}
    </RecordScreen>
  );
}
