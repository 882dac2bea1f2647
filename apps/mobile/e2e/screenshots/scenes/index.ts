import type { Scene } from "../support/scene.ts";
import { captureErrorBoundary } from "./app-error.ts";
import { capturePasswordReset, captureSession, captureSignIn, captureSignUp } from "./auth.ts";
import { captureBoundaryImport } from "./boundary-import.ts";
import { captureExports } from "./exports.ts";
import {
  captureFieldDetail,
  captureFlightHistory,
  captureMissionStatuses,
} from "./field-detail.ts";
import { captureFieldEditor, captureNewField } from "./field-editor.ts";
import { captureEmptyFieldList, captureFieldList } from "./field-list.ts";
import { FLIGHT_SCENES } from "./flight/index.ts";
import { captureGuidance } from "./guidance.ts";
import {
  captureApproximateMaps,
  captureColorCameraMaps,
  captureCropHealth,
  captureMapViewer,
  captureSamplePointMaps,
  captureSenecaMosaic,
} from "./map-viewer.ts";
import { captureNoteEditor, captureNotes } from "./notes.ts";
import { captureOfflineDownload, captureUnsavedMaps } from "./offline-maps.ts";
import { captureCardScan, captureImportReview } from "./photo-import.ts";
import { captureMissionExport } from "./mission-export.ts";
import {
  captureDistantHome,
  captureHomePoint,
  captureManualHome,
  capturePlannerWarnings,
} from "./planner-notices.ts";
import { captureLargePlan, capturePlanner, captureSamplingPlan } from "./planner.ts";
import { captureQueryStates } from "./query-states.ts";
import { captureSettings, captureStorageStates, captureSyncProblems } from "./settings.ts";
import { captureIncompleteImport, captureUploadQueue } from "./upload-problems.ts";
import { captureUnfinishedMaps } from "./unfinished-maps.ts";
import { captureUploads } from "./uploads.ts";
import { captureWholeWorkflow } from "./whole-workflow.ts";

export const SCENES: Record<string, Scene> = {
  "sign-in": captureSignIn,
  "sign-up": captureSignUp,
  "password-reset": capturePasswordReset,
  session: captureSession,
  "empty-field-list": captureEmptyFieldList,
  "field-list": captureFieldList,
  "new-field": captureNewField,
  "field-editor": captureFieldEditor,
  "field-detail": captureFieldDetail,
  "flight-history": captureFlightHistory,
  "mission-statuses": captureMissionStatuses,
  "boundary-import": captureBoundaryImport,
  planner: capturePlanner,
  "sampling-plan": captureSamplingPlan,
  "large-plan": captureLargePlan,
  "home-point": captureHomePoint,
  "manual-home": captureManualHome,
  "distant-home": captureDistantHome,
  "planner-warnings": capturePlannerWarnings,
  "mission-export": captureMissionExport,
  ...FLIGHT_SCENES,
  "card-scan": captureCardScan,
  "import-review": captureImportReview,
  "incomplete-import": captureIncompleteImport,
  uploads: captureUploads,
  "upload-queue": captureUploadQueue,
  "unfinished-maps": captureUnfinishedMaps,
  notes: captureNotes,
  "note-editor": captureNoteEditor,
  settings: captureSettings,
  storage: captureStorageStates,
  "sync-problems": captureSyncProblems,
  "query-states": captureQueryStates,
  "app-error": captureErrorBoundary,
  "whole-workflow": captureWholeWorkflow,
  "crop-health": captureCropHealth,
  "map-viewer": captureMapViewer,
  guidance: captureGuidance,
  "color-camera": captureColorCameraMaps,
  "sample-points": captureSamplePointMaps,
  "approximate-maps": captureApproximateMaps,
  "offline-download": captureOfflineDownload,
  "unsaved-maps": captureUnsavedMaps,
  exports: captureExports,
  ...(process.env.DATASET_DIRECTORY && { seneca: captureSenecaMosaic }),
};
