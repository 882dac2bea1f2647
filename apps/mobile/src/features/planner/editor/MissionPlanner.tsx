import {
  getDroneModel,
  isFlyable,
  type MissionRequest,
  planMission,
} from "@cropmap/flight-planning";
import { getBoundsCenter, getPolygonBounds } from "@cropmap/geo";
import ListChecks from "lucide-react-native/icons/list-checks";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Save from "lucide-react-native/icons/save";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { MapHeader } from "../../../map/MapHeader.tsx";
import { useServices } from "../../../services/ServicesContext.ts";
import { ActionMenu, type MenuAction } from "../../../ui/ActionMenu.tsx";
import { Button } from "../../../ui/Button.tsx";
import { getFlightOptions } from "../flight-options.ts";
import { type FieldSite, needsObstacleHeight } from "../missions/mission-store.ts";
import { AircraftPicker } from "./AircraftPicker.tsx";
import { CAPTURE_TYPE_NAMES } from "./CaptureSettings.tsx";
import { HomeNotice } from "./HomeNotice.tsx";
import { ObstacleQuestion } from "./ObstacleQuestion.tsx";
import { PlannerMap } from "./PlannerMap.tsx";
import { PlannerPanel } from "./PlannerPanel.tsx";
import { UnflyableNotice } from "./UnflyableNotice.tsx";
import { type HomePoint, useHomePoint } from "./useHomePoint.ts";
import { type PlanDraft, type PlanSources, usePlanDraft } from "./usePlanDraft.ts";
import { type FlightScreenName, usePlanSaving } from "./usePlanSaving.ts";

interface MissionPlannerProps extends FieldSite, PlanSources {
  missionId: string | undefined;
}

type Sheet = { name: "aircraft" } | { name: "obstacle"; nextScreen?: FlightScreenName };

function findSaveBlocker({ settings }: PlanDraft, home: HomePoint): string | null {
  if (!isFlyable(settings)) return "The camera can't keep up with these settings.";
  if (home.status === "locating") return "Finding your location. Or tap the map to place home.";
  return home.position ? null : "Place the home point first.";
}

export function MissionPlanner({
  missionId,
  elevationGrid,
  ...sources
}: MissionPlannerProps): ReactElement {
  const { field, savedPlan } = sources;
  const { boundary, obstacleHeightM } = field;
  const [sheet, setSheet] = useState<Sheet | null>(null);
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

  function continueTo(nextScreen: FlightScreenName): void {
    if (needsObstacleHeight(field, settings.altitudeM)) setSheet({ name: "obstacle", nextScreen });
    else saveAndOpen(nextScreen);
  }

  const saveBlocker = findSaveBlocker(draft, home);
  const preflightAction: MenuAction = {
    label: "Preflight",
    icon: ListChecks,
    disabledReason: canFlyLive
      ? saveBlocker
      : "This aircraft and controller can't fly a plan from this phone.",
    onPress: () => continueTo("Preflight"),
  };
  const exportAction: MenuAction = {
    label: `Export for ${exportAppName}`,
    icon: Share,
    disabledReason: saveBlocker,
    onPress: () => continueTo("MissionExport"),
  };
  const primaryAction = !canFlyLive && exportAppName ? exportAction : preflightAction;
  const menuActions: MenuAction[] = [
    {
      label: "Save for later",
      icon: Save,
      disabledReason: saveBlocker,
      onPress: () => saveAndOpen(null),
    },
    ...(canFlyLive && exportAppName ? [exportAction] : []),
    {
      label: "Move home to my location",
      icon: LocateFixed,
      disabledReason: home.isLocationDenied ? "Location is off in your phone's settings." : null,
      onPress: home.moveToPhone,
    },
  ];
  // `HomeNotice` then says why the primary action is disabled.
  const isAskingForHome = home.status === "denied" || home.status === "no_fix";
  const openAircraftPicker = (): void => setSheet({ name: "aircraft" });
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
            subtitle={`${getDroneModel(settings.droneModelId).name} · ${CAPTURE_TYPE_NAMES[settings.captureType]}`}
            onTitlePress={openAircraftPicker}
            action={<ActionMenu title="Mission" actions={menuActions} />}
          />
        }
        footer={
          isFlyable(settings) ? (
            <>
              <HomeNotice home={home} mission={mission} />
              <Button
                {...primaryAction}
                isLoading={isSaving}
                isDisabled={Boolean(primaryAction.disabledReason)}
                disabledReason={isAskingForHome ? null : primaryAction.disabledReason}
              />
            </>
          ) : (
            <UnflyableNotice draft={draft} />
          )
        }
      >
        <PlannerPanel
          field={field}
          elevationGrid={elevationGrid}
          draft={draft}
          mission={mission}
          homePoint={home.position}
          onAircraftPress={openAircraftPicker}
          onObstaclePress={() => setSheet({ name: "obstacle" })}
        />
      </PlannerMap>
      {sheet?.name === "aircraft" && (
        <AircraftPicker selected={settings} onSelect={draft.selectAircraft} onClose={closeSheet} />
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
