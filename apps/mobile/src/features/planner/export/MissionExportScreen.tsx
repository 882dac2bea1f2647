import { formatCount } from "@cropmap/contracts/formatting";
import { findDroneModel, getMinAltitudeM } from "@cropmap/flight-planning";
import { StackActions, useNavigation } from "@react-navigation/native";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import Route from "lucide-react-native/icons/route";
import Share from "lucide-react-native/icons/share";
import TreePine from "lucide-react-native/icons/tree-pine";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import type { ScreenProps } from "../../../app/routes.ts";
import { missions } from "../../../database/schema/missions.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { useServices } from "../../../services/ServicesContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Button, ButtonRow } from "../../../ui/Button.tsx";
import { EmptyState, IconIllustration } from "../../../ui/EmptyState.tsx";
import { QueryFallback } from "../../../ui/QueryView.tsx";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { TerrainWarning } from "../elevation/TerrainWarning.tsx";
import { getFlightOptions } from "../flight-options.ts";
import { FIELD_SITE_TABLES } from "../missions/mission-store.ts";
import { listGuideSteps } from "./export-guide.ts";
import { ExportFlightList } from "./ExportFlightList.tsx";
import { ExportGuide } from "./ExportGuide.tsx";
import { type MissionExport, readMissionExport } from "./mission-export.ts";
import { TakeoffCard } from "./TakeoffCard.tsx";
import { useExportFlights, useFlightSharing } from "./useExportFlights.ts";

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
      subtitle={`${findDroneModel(plan.droneModelId)?.name ?? plan.droneModelId} · ${fieldName}`}
      hasBackButton
      footer={footer}
    >
      {isTooLow && (
        <EmptyState
          illustration={<IconIllustration icon={TreePine} tone="warning" />}
          title="This plan is too low"
          message="It doesn't clear the field's tallest obstacle. Open the plan to raise it, then export it again."
        >
          <Button
            label="Open plan"
            icon={Route}
            onPress={() =>
              navigation.dispatch(StackActions.popTo("MissionPlanner", { fieldId, missionId }))
            }
          />
        </EmptyState>
      )}
      {!isTooLow && !flights && (
        <QueryFallback
          query={flightsQuery}
          subject="the flights"
          skeletonHeights={[134, 60, 320]}
        />
      )}
      {flights && (
        <>
          <TerrainWarning elevationGrid={elevationGrid} homePoint={homePoint} />
          <TakeoffCard boundary={missionExport.boundary} homePoint={homePoint} />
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
