import {
  getDroneModel,
  isFlyable,
  type MissionRequest,
  planMission,
} from "@cropmap/flight-planning";
import { getBoundsCenter, getPolygonBounds } from "@cropmap/geo";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { MapHeader } from "../../../map/MapHeader.tsx";
import { useServices } from "../../../services/ServicesContext.ts";
import { ActionMenu } from "../../../ui/ActionMenu.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { getFlightOptions } from "../flight-options.ts";
import { type FieldSite, needsObstacleHeight } from "../missions/mission-store.ts";
import { CAPTURE_TYPE_NAMES } from "./CaptureSettings.tsx";
import { DronePicker } from "./DronePicker.tsx";
import { EstimatesPanel } from "./EstimatesPanel.tsx";
import { HomeNotice } from "./HomeNotice.tsx";
import { ObstacleQuestion } from "./ObstacleQuestion.tsx";
import { listPlannerActions } from "./planner-actions.ts";
import { PlannerMap } from "./PlannerMap.tsx";
import { PlannerPanel } from "./PlannerPanel.tsx";
import { UnflyableNotice } from "./UnflyableNotice.tsx";
import { useHomePoint } from "./useHomePoint.ts";
import { type PlanSources, usePlanDraft } from "./usePlanDraft.ts";
import { type FlightScreenName, usePlanSaving } from "./usePlanSaving.ts";

interface MissionPlannerProps extends FieldSite, PlanSources {
  missionId: string | undefined;
}

type Sheet = { name: "drone" } | { name: "obstacle"; nextScreen?: FlightScreenName };

export function MissionPlanner({
  missionId,
  elevationGrid,
  ...sources
}: MissionPlannerProps): ReactElement {
  const { field, savedPlan } = sources;
  const { boundary, obstacleHeightM } = field;
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const isLandscape = useIsLandscape();
  const home = useHomePoint(field, savedPlan?.homePoint ?? null);
  const draft = usePlanDraft(sources);
  const { settings } = draft;
  const { canFlyLive, exportAppName } = getFlightOptions(settings, useServices());

  const request = useMemo((): MissionRequest => {
    const homePoint = home.position ?? getBoundsCenter(getPolygonBounds(boundary));
    return { boundary, settings, homePoint, obstacleHeightM, elevationGrid };
  }, [boundary, settings, home.position, obstacleHeightM, elevationGrid]);
  // The controls update first, and a slow replan skips the intermediate values of a slider drag.
  const deferredRequest = useDeferredValue(request);
  const mission = useMemo(
    () => (isFlyable(deferredRequest.settings) ? planMission(deferredRequest) : null),
    [deferredRequest],
  );
  const { isSaving, saveAndOpen } = usePlanSaving({
    field,
    missionId,
    request,
    isHomeManual: home.status === "manual",
  });

  function continueToScreen(nextScreen: FlightScreenName): void {
    if (needsObstacleHeight(field, settings.altitudeM)) setSheet({ name: "obstacle", nextScreen });
    else saveAndOpen(nextScreen);
  }

  const [primaryAction, ...menuActions] = listPlannerActions({
    settings,
    home,
    canFlyLive,
    exportAppName,
    onPreflight: () => continueToScreen("Preflight"),
    onExport: () => continueToScreen("MissionExport"),
    onSave: () => saveAndOpen(null),
  });
  const droneName = getDroneModel(settings.droneModelId).name;
  const openDronePicker = (): void => setSheet({ name: "drone" });
  const closeSheet = (): void => setSheet(null);
  const pendingScreen = sheet?.name === "obstacle" ? sheet.nextScreen : undefined;

  return (
    <>
      <PlannerMap
        boundary={boundary}
        mission={mission}
        home={home}
        header={
          <MapHeader
            title={field.name}
            subtitle={
              isLandscape ? droneName : `${droneName} · ${CAPTURE_TYPE_NAMES[settings.captureType]}`
            }
            onTitlePress={openDronePicker}
            action={<ActionMenu title="Mission" actions={menuActions} />}
          />
        }
        estimates={<EstimatesPanel plan={mission?.plan} areaHa={field.areaHa} />}
        footer={
          isFlyable(settings) ? (
            <Button {...primaryAction} isLoading={isSaving} />
          ) : (
            <UnflyableNotice draft={draft} />
          )
        }
      >
        {!canFlyLive && !exportAppName && (
          <Banner
            tone="warning"
            title="This drone and controller can't fly a plan from this phone."
            onPress={openDronePicker}
          />
        )}
        <HomeNotice home={home} mission={mission} />
        <PlannerPanel
          field={field}
          elevationGrid={elevationGrid}
          draft={draft}
          mission={mission}
          homePoint={home.position}
          onDronePress={openDronePicker}
          onObstaclePress={() => setSheet({ name: "obstacle" })}
        />
      </PlannerMap>
      {sheet?.name === "drone" && (
        <DronePicker selected={settings} onSelect={draft.selectDrone} onClose={closeSheet} />
      )}
      {sheet?.name === "obstacle" && (
        <ObstacleQuestion
          field={field}
          altitudeM={settings.altitudeM}
          onCleared={pendingScreen && (() => saveAndOpen(pendingScreen))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
