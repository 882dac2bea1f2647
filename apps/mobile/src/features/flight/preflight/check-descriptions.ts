import { formatByteCount, formatDistance, formatHeight } from "@cropmap/contracts/formatting";
import type { Units } from "@cropmap/contracts/settings";
import { findDroneModelBySdkTypes, getMinAltitudeM } from "@cropmap/flight-planning";
import { lowerCase } from "es-toolkit";
import {
  CHECK_IDS,
  type CheckId,
  MIN_SATELLITE_COUNT,
  type PreflightInput,
  type PreflightProblem,
  runPreflightChecks,
} from "../../../drone/preflight-checks.ts";

export interface CheckDescription {
  id: CheckId;
  label: string;
  outcome: "pass" | "pending" | "fail";
  value: string;
  /** How to fix a failing check. */
  advice?: string;
  /** Why a failing check disables take-off, in a few words. */
  blocker?: string;
}

interface DescriptionContext {
  units: Units;
  isOnline: boolean;
  registrationErrorCode: string | null;
}

const LABELS: Record<CheckId, string> = {
  connection: "Drone",
  model: "Model",
  firmware: "Firmware",
  satellites: "GPS satellites",
  battery: "Battery",
  storage: "Storage free",
  camera: "Camera",
  homePoint: "Home point",
  returnSettings: "Return height",
  limits: "Flight limits",
};

type ProblemText = Required<Pick<CheckDescription, "advice" | "blocker">> & { value?: string };

function listValues({ status, setup }: PreflightInput, units: Units): Record<CheckId, string> {
  return {
    connection: "Connected",
    model: "Supported",
    firmware: setup?.firmwareVersion ?? "",
    satellites: String(status?.gpsSats),
    battery: `${status?.batteryPct}%`,
    storage: formatByteCount(status?.freeStorageBytes ?? 0),
    camera: "Configured",
    homePoint: "Set",
    // A drone that is already higher returns at its current height.
    returnSettings: `At least ${formatHeight(setup?.settings?.goHomeHeight ?? 0, units)}`,
    limits: "Plan fits",
  };
}

function describeRegistration({ isOnline, registrationErrorCode }: DescriptionContext): string {
  if (!isOnline)
    return "Connect to the internet once, so that DJI can activate the app on this device.";
  if (registrationErrorCode === null) return "DJI is activating the app. This takes a few seconds.";
  return `DJI didn't activate the app: ${lowerCase(registrationErrorCode)}. The app keeps trying. If this goes on, tell whoever set it up.`;
}

function listProblemTexts(
  { mission, status, takeoffPlan }: PreflightInput,
  context: DescriptionContext,
): Record<PreflightProblem, ProblemText> {
  const { units } = context;
  const connectedModel = status?.model ? findDroneModelBySdkTypes(status.model) : undefined;
  const {
    requiredBatteryPct = 0,
    requiredStorageBytes = 0,
    requiredDistanceLimitM = 0,
  } = takeoffPlan ?? {};
  const requiredHeight = formatHeight(Math.ceil(takeoffPlan?.route.maxHeightM ?? 0), units);
  const waitingForDrone = { value: "Not connected", blocker: "Waiting for the drone" };
  const cardProblem = { blocker: "Check the memory card" };
  const limitProblem = { blocker: "The plan exceeds the drone's limits" };
  return {
    unregistered: {
      value: "App not activated",
      blocker: "Waiting for DJI",
      advice: describeRegistration(context),
    },
    no_controller: {
      ...waitingForDrone,
      advice:
        "Switch on the controller and plug it in. If DJI's own app is running, force-stop it.",
    },
    no_drone: {
      ...waitingForDrone,
      advice: "Switch on the drone, and wait for it to link to the controller.",
    },
    airborne: {
      value: "In the air",
      blocker: "Land the drone first",
      advice: "Land the drone and stop its motors. A mission starts from the ground.",
    },
    unsupported_model: {
      value: "Unsupported",
      blocker: "Connect a supported drone",
      advice: `This model isn't supported. Connect the ${mission.model.name}, or fly with another app and import the photos.`,
    },
    other_model: {
      value: connectedModel?.name,
      blocker: "The plan is for another drone",
      advice: `This plan is for the ${mission.model.name}. Connect that drone, or choose this one in the planner.`,
    },
    firmware_unreadable: {
      value: "No answer",
      blocker: "Waiting for the drone",
      advice: "Restart the drone. If that doesn't help, update its firmware in DJI's app.",
    },
    few_satellites: {
      value: `${status?.gpsSats} of ${MIN_SATELLITE_COUNT}`,
      blocker: "Waiting for GPS",
      advice: "Move the drone away from trees and buildings, then wait a minute.",
    },
    battery_low: {
      blocker: "Waiting for a fresh battery",
      advice: `Put in a battery with at least ${requiredBatteryPct}%.`,
    },
    no_card: { ...cardProblem, value: "No card", advice: "Put a memory card in the drone." },
    card_full: {
      ...cardProblem,
      advice: `This battery's photos need ${formatByteCount(requiredStorageBytes)}. Put in a card with more room.`,
    },
    card_unreadable: {
      ...cardProblem,
      value: "Unreadable",
      advice: "Take the memory card out and put it back, or try another one.",
    },
    camera_failed: {
      value: "Not configured",
      blocker: "Waiting for the camera",
      advice:
        "Remove the gimbal cover and stop any recording. If that doesn't help, restart the drone.",
    },
    home_not_set: {
      value: "Not set",
      blocker: "Waiting for the home point",
      advice: "Leave the drone in the open until it records its home point.",
    },
    home_far: {
      value: "Too far",
      blocker: "The drone is too far from the field",
      advice:
        "Carry the drone closer to the part of the field that is left to fly, then restart it.",
    },
    return_settings_failed: {
      value: "Not set",
      blocker: "The return height isn't set",
      advice: "The drone didn't accept its return settings. Check its height limit, or restart it.",
    },
    obstacle_clearance: {
      value: "Flight too low",
      blocker: "The plan doesn't clear the tallest obstacle",
      advice: `This field's tallest obstacle needs at least ${formatHeight(getMinAltitudeM(mission.obstacleHeightM), units)}. Plan a higher flight.`,
    },
    height_limit: {
      ...limitProblem,
      value: "Plan too high",
      advice: `Raise the max altitude to ${requiredHeight} in DJI's app, or plan a lower flight.`,
    },
    distance_limit: {
      ...limitProblem,
      value: "Plan too far",
      advice: `Raise the max distance above ${formatDistance(requiredDistanceLimitM, units)} in DJI's app, or take off closer to the field.`,
    },
  };
}

export function describeChecks(
  input: PreflightInput,
  context: DescriptionContext,
): CheckDescription[] {
  const results = runPreflightChecks(input);
  const values = listValues(input, context.units);
  return CHECK_IDS.map((id): CheckDescription => {
    const result = results[id];
    const check = { id, label: LABELS[id], value: values[id] };
    if (result === "pass") return { ...check, outcome: "pass" };
    if (result === "pending") return { ...check, outcome: "pending", value: "Waiting" };
    const { value = check.value, advice, blocker } = listProblemTexts(input, context)[result];
    return { ...check, outcome: "fail", value, advice, blocker };
  });
}
