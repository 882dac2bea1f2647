import { partition } from "es-toolkit";
import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { missions } from "../../../database/schema/missions.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Card } from "../../../ui/Card.tsx";
import { IconIllustration } from "../../../ui/EmptyState.tsx";
import { QueryFallback } from "../../../ui/QueryView.tsx";
import { isInProgress } from "../../planner/missions/mission-state.ts";
import { listMissionSummaries } from "../../planner/missions/mission-store.ts";
import { MissionList } from "../../planner/missions/MissionList.tsx";
import { useFlights } from "../useFlights.ts";
import { FlightHistory } from "./FlightHistory.tsx";

/** A field's missions in progress, then its maps, then its other missions. */
export function FieldActivity({ fieldId }: { fieldId: string }): ReactElement {
  const flightsQuery = useFlights(fieldId);
  const missionsQuery = useDatabaseQuery({
    queryKey: ["mission-summaries", fieldId],
    tables: [missions],
    read: (database) => listMissionSummaries(database, fieldId),
  });
  if (!flightsQuery.data || !missionsQuery.data) {
    return (
      <QueryFallback
        query={flightsQuery.data ? missionsQuery : flightsQuery}
        subject="the flights"
        skeletonHeights={[24, 150]}
      />
    );
  }

  const [activeMissions, otherMissions] = partition(missionsQuery.data, isInProgress);
  return (
    <>
      <MissionList title="In progress" missions={activeMissions} />
      <FlightHistory flights={flightsQuery.data} />
      <MissionList title="Missions" missions={otherMissions} />
      {flightsQuery.data.length === 0 && (
        <NoMapsCard hasActiveMission={activeMissions.length > 0} />
      )}
    </>
  );
}

function NoMapsCard({ hasActiveMission }: { hasActiveMission: boolean }): ReactElement {
  return (
    <Card style={styles.noMaps}>
      <IconIllustration icon={Layers} />
      <AppText variant="subtitle" color="textSecondary" isCentered>
        {hasActiveMission
          ? "Maps appear here once all of the flight's photos are uploaded."
          : "Maps appear here after you fly a mission, or import photos you already took."}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ noMaps: { alignItems: "center", padding: 20 } });
