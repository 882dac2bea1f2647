import type { Scene } from "../support/scene.ts";
import { captureSignIn } from "./auth.ts";
import { captureBoundaryImport } from "./boundary-import.ts";
import { captureExports } from "./exports.ts";
import { captureFieldEditor, captureFieldStatuses } from "./fields.ts";
import { captureAbortedFlight, captureSteeredFlight, captureWaypointFlight } from "./flight.ts";
import {
  captureCropHealth,
  captureMapViewer,
  captureSenecaMosaic,
  captureUnfinishedMaps,
} from "./map-viewer.ts";
import { captureNotes } from "./notes.ts";
import { captureMissionExport, capturePlanner } from "./planner.ts";
import { captureQueryStates } from "./query-states.ts";
import { captureSettings, captureSyncProblems } from "./settings.ts";
import { captureUploads } from "./uploads.ts";

export const SCENES: Record<string, Scene> = {
  "sign-in": captureSignIn,
  "field-editor": captureFieldEditor,
  "field-statuses": captureFieldStatuses,
  "boundary-import": captureBoundaryImport,
  planner: capturePlanner,
  "mission-export": captureMissionExport,
  "waypoint-flight": captureWaypointFlight,
  "aborted-flight": captureAbortedFlight,
  "steered-flight": captureSteeredFlight,
  uploads: captureUploads,
  "unfinished-maps": captureUnfinishedMaps,
  notes: captureNotes,
  settings: captureSettings,
  "sync-problems": captureSyncProblems,
  "query-states": captureQueryStates,
  "crop-health": captureCropHealth,
  "map-viewer": captureMapViewer,
  exports: captureExports,
  ...(process.env.DATASET_DIRECTORY && { seneca: captureSenecaMosaic }),
};
