import type { Field } from "@cropmap/contracts/field";
import { type MissionSettings, missionSettingsSchema } from "@cropmap/contracts/mission-plan";
import type { Settings } from "@cropmap/contracts/settings";
import {
  applyPurpose,
  createDefaultSettings,
  DRONE_MODELS,
  type DroneModel,
  findDroneModel,
  getDroneModel,
  getMinAltitudeM,
  inferPurpose,
  type MissionPurpose,
} from "@cropmap/flight-planning";
import { useMemo, useState } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import type { DroneSelection } from "../flight-options.ts";
import type { PlanSummary } from "../missions/mission-store.ts";
import { useConnectedModel } from "./useConnectedModel.ts";

export interface PlanSources {
  field: Field;
  /** The plan that is reopened or flown again. */
  savedPlan: PlanSummary | null;
  /** Supplies the drone of a new plan, unless another one is connected. */
  newestPlan: PlanSummary | null;
}

interface DraftState {
  purpose: MissionPurpose;
  settings: MissionSettings;
}

export interface PlanDraft extends DraftState {
  minAltitudeM: number;
  changeSettings: (changes: Partial<MissionSettings>) => void;
  selectPurpose: (purpose: MissionPurpose) => void;
  selectDrone: (drone: DroneSelection) => void;
}

/** A newer release on another device may have saved a plan for a drone that this one lacks. */
function hasKnownDrone(plan: PlanSummary | null): plan is PlanSummary {
  return plan !== null && findDroneModel(plan.droneModelId) !== undefined;
}

function createInitialState(
  { field, savedPlan, newestPlan }: PlanSources,
  preferences: Settings,
  connectedModel: DroneModel | undefined,
): DraftState {
  if (hasKnownDrone(savedPlan)) {
    const headingDeg = savedPlan.isHeadingAutomatic ? null : savedPlan.headingDeg;
    const settings = missionSettingsSchema.parse({ ...savedPlan, headingDeg });
    return { settings, purpose: inferPurpose(settings, field.crop) };
  }
  const defaults = createDefaultSettings(connectedModel ?? DRONE_MODELS[0]);
  const usesLastDrone =
    hasKnownDrone(newestPlan) && (!connectedModel || connectedModel.id === newestPlan.droneModelId);
  const { droneModelId, controllerId } = usesLastDrone ? newestPlan : defaults;
  const purpose = getDroneModel(droneModelId).cameras.multispectral ? "crop_health" : "field_map";
  const settings = {
    ...defaults,
    droneModelId,
    controllerId,
    frontOverlapPct: preferences.defaultFrontOverlapPct,
    sideOverlapPct: preferences.defaultSideOverlapPct,
  };
  return { purpose, settings: applyPurpose(settings, purpose, field) };
}

/** The settings being edited. Both altitudes always clear the field's tallest obstacle. */
export function usePlanDraft(sources: PlanSources): PlanDraft {
  const { field } = sources;
  const preferences = useSettings();
  const connectedModel = useConnectedModel();
  const [state, setState] = useState(() =>
    createInitialState(sources, preferences, connectedModel),
  );
  const minAltitudeM = getMinAltitudeM(field.obstacleHeightM);
  const settings = useMemo(
    () => ({
      ...state.settings,
      altitudeM: Math.max(state.settings.altitudeM, minAltitudeM),
      returnAltitudeM: Math.max(state.settings.returnAltitudeM, minAltitudeM),
    }),
    [state.settings, minAltitudeM],
  );

  function changeSettings(changes: Partial<MissionSettings>): void {
    setState((current) => {
      const changed = { ...current.settings, ...changes };
      const isNewPattern = changed.pattern !== current.settings.pattern;
      return {
        settings: changed,
        purpose: isNewPattern ? inferPurpose(changed, field.crop) : current.purpose,
      };
    });
  }

  function selectDrone(drone: DroneSelection): void {
    const isSameCamera = drone.droneModelId === settings.droneModelId;
    changeSettings(
      isSameCamera ? drone : applyPurpose({ ...settings, ...drone }, state.purpose, field),
    );
  }

  return {
    purpose: state.purpose,
    settings,
    minAltitudeM,
    changeSettings,
    selectDrone,
    selectPurpose: (purpose) =>
      setState({ purpose, settings: applyPurpose(settings, purpose, field) }),
  };
}
