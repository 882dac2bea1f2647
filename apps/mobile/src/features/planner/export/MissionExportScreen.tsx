import { formatCount } from "@cropmap/contracts/formatting";
import { findDroneModel, getMinAltitudeM } from "@cropmap/flight-planning";
import { useNavigation } from "@react-navigation/native";
import { eq } from "drizzle-orm";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import type { ScreenProps } from "../../../app/routes.ts";
import type { Executor } from "../../../database/database.ts";
import { missions } from "../../../database/schema/missions.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { useServices } from "../../../services/ServicesContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Button, ButtonRow } from "../../../ui/Button.tsx";
import { QueryFallback } from "../../../ui/QueryView.tsx";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { TerrainWarning } from "../elevation/TerrainWarning.tsx";
import { getFlightOptions } from "../flight-options.ts";
import { FIELD_SITE_TABLES, readFieldSite } from "../missions/mission-store.ts";
import { listGuideSteps } from "./export-guide.ts";
import { ExportFlightList } from "./ExportFlightList.tsx";
import { ExportGuide } from "./ExportGuide.tsx";
import { type MissionExport, useExportFlights, useFlightSharing } from "./useExportFlights.ts";

async function readMissionExport(
  executor: Executor,
  missionId: string,
): Promise<MissionExport | null> {
  const mission = await executor.select().from(missions).where(eq(missions.id, missionId)).get();
  const site = mission && (await readFieldSite(executor, mission.fieldId));
  if (!site || !mission.plan) return null;
  return {
    missionId,
    fieldId: mission.fieldId,
    fieldName: site.field.name,
    plan: mission.plan,
    homePoint: mission.plan.homePoint,
    obstacleHeightM: site.field.obstacleHeightM,
    elevationGrid: site.elevationGrid,
  };
}

export function MissionExportScreen({ route }: ScreenProps<"MissionExport">): ReactElement {
  const { missionId } = route.params;
  const query = useDatabaseQuery({
    queryKey: ["mission-export", missionId],
    tables: [missions, ...FIELD_SITE_TABLES],
    read: (database) => readMissionExport(database, missionId),
  });
  return (
    <RecordScreen query={query} recordName="mission">
      {(missionExport) => <MissionExportView missionExport={missionExport} />}
    </RecordScreen>
  );
}

function MissionExportView({ missionExport }: { missionExport: MissionExport }): ReactElement {
  const { missionId, fieldId, fieldName, plan, homePoint, elevationGrid, obstacleHeightM } =
    missionExport;
  const navigation = useNavigation();
  const { units } = useSettings();
  const { exportAppName } = getFlightOptions(plan, useServices());
  const flightsQuery = useExportFlights(missionExport);
  const sharing = useFlightSharing(missionExport);
  // The obstacle height can have been raised since the plan was saved.
  const isTooLow = plan.altitudeM < getMinAltitudeM(obstacleHeightM);
  const flights = isTooLow ? undefined : flightsQuery.data;

  const footer = flights && (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Import photos"
        icon={HardDriveDownload}
        onPress={() => navigation.navigate("ImportPhotos", { fieldId, missionId })}
      />
      <Button
        label={`Share ${formatCount(flights.length, "file")}`}
        icon={Share}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate(flights)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={`Fly with ${exportAppName ?? "DJI's app"}`}
      subtitle={`${fieldName} · ${findDroneModel(plan.droneModelId)?.name ?? plan.droneModelId}`}
      hasBackButton
      footer={footer}
    >
      {isTooLow && (
        <Banner
          tone="danger"
          title="This plan doesn't clear the field's tallest obstacle"
          message="Open the plan to raise it, then export it again."
          onPress={() => navigation.navigate("MissionPlanner", { fieldId, missionId })}
        />
      )}
      {!flightsQuery.data && (
        <QueryFallback
          query={flightsQuery}
          subject="the flights"
          skeletonHeights={[76, 120, 320]}
        />
      )}
      {flights && (
        <>
          <TerrainWarning elevationGrid={elevationGrid} homePoint={homePoint} />
          <ExportFlightList
            flights={flights}
            homePoint={homePoint}
            onShare={(flight) => sharing.mutate([flight])}
          />
          {flightsQuery.hasNextPage && (
            <Banner
              tone="warning"
              title={`These ${flights.length} flights cover only part of the field`}
              message={
                flightsQuery.isFetchingNextPage ? "Preparing more…" : "Tap to add the next ones."
              }
              onPress={flightsQuery.fetchNextPage}
            />
          )}
          <AppText role="heading" variant="heading">
            How to fly it
          </AppText>
          <ExportGuide
            steps={listGuideSteps(
              plan,
              Math.max(...flights.map(({ route }) => route.returnAltitudeM)),
              units,
            )}
          />
        </>
      )}
    </Screen>
  );
}
