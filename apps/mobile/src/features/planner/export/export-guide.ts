import { formatHeight } from "@cropmap/contracts/formatting";
import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import type { Units } from "@cropmap/contracts/settings";
import {
  EXPOSURE_SECONDS,
  getDroneModel,
  getPlanCamera,
  getTimedShotIntervalSeconds,
} from "@cropmap/flight-planning";

export interface GuideStep {
  title: string;
  instruction: string;
}

const SHUTTER_SPEED = `1/${Math.round(1 / EXPOSURE_SECONDS)}`;

const IMPORT_STEP = {
  title: "Bring the photos back",
  instruction:
    "After the last flight, connect the drone's memory card to this phone and tap Import photos. They become this mission's maps.",
};

function listPilot2Steps(returnAltitude: string): GuideStep[] {
  return [
    {
      title: "Copy the files to the controller",
      instruction: "Share them to a memory card or USB drive, and put it in the controller.",
    },
    {
      title: "Import them in DJI Pilot 2",
      instruction: "Open Flight Route, tap +, choose Import Route (KMZ/KML) and select the files.",
    },
    {
      title: "Check the settings",
      instruction: `Set the return-to-home altitude to ${returnAltitude} or more, Signal Lost Action to Return to Home, and the shutter to ${SHUTTER_SPEED} or faster.`,
    },
    {
      title: "Fly the files in order",
      instruction:
        "Start each one at its take-off point, on a full battery. The drone takes the photos and comes home by itself.",
    },
  ];
}

function describeDjiFlyCamera(plan: MissionPlan): string {
  const { widthPx, heightPx } = getPlanCamera(plan);
  const aspectRatio = widthPx / heightPx > 1.4 ? "3:2" : "4:3";
  const format = `JPEG, ${Math.floor((widthPx * heightPx) / 1e6)} MP, ${aspectRatio} and 1× zoom`;
  if (plan.pattern === "point_sampling")
    return `Choose Photo, ${format}. The drone takes a photo at every stop.`;
  return `Choose Photo, Timed Shot every ${getTimedShotIntervalSeconds(plan)} s, ${format}, with the shutter at ${SHUTTER_SPEED} or faster.`;
}

function listDjiFlySteps(plan: MissionPlan, returnAltitude: string): GuideStep[] {
  const startTimer =
    plan.pattern === "mapping"
      ? " Press the shutter before the first line to start the timer: without it the drone takes no photos."
      : "";
  return [
    {
      title: "Save a placeholder in DJI Fly",
      instruction:
        "DJI Fly can't import a mission, but you can replace one. With the drone on, open Waypoint Flight, add two waypoints and save. Do this once for each file, then close DJI Fly.",
    },
    {
      title: "Find the placeholder's file",
      instruction:
        "Connect the controller or Android phone to a computer, and open the newest folder in Android/data/dji.go.v5/files/waypoint. On an iPhone, look in Files under DJI Fly, wayline_mission.",
    },
    {
      title: "Replace it",
      instruction:
        "Rename a shared file to exactly the placeholder's name and copy it over the placeholder. Don't edit or save it in DJI Fly afterwards: that bends the lines.",
    },
    { title: "Set the camera", instruction: describeDjiFlyCamera(plan) },
    {
      title: "Set the way home",
      instruction: `Under Safety, set Auto RTH Altitude to ${returnAltitude} or more, and Signal Lost to RTH.`,
    },
    {
      title: "Fly the files in order",
      instruction: `Start each one at its take-off point, on a full battery.${startTimer}`,
    },
  ];
}

export function listGuideSteps(
  plan: MissionPlan,
  returnAltitudeM: number,
  units: Units,
): GuideStep[] {
  const returnAltitude = formatHeight(returnAltitudeM, units);
  const isDjiFly = getDroneModel(plan.droneModelId).wpml?.dialect === "dji_fly";
  return [
    ...(isDjiFly ? listDjiFlySteps(plan, returnAltitude) : listPilot2Steps(returnAltitude)),
    IMPORT_STEP,
  ];
}
