import { fieldsFeature } from "../features/fields/feature.ts";
import { uploadsFeature } from "../features/uploads/feature.ts";
import { plannerFeature } from "../features/planner/feature.ts";
import { flightFeature } from "../features/flight/feature.ts";
import { scoutingFeature } from "../features/map-viewer/feature.ts";
import { exportsFeature } from "../features/exports/feature.ts";
import { settingsFeature } from "../features/settings/feature.ts";

export const FEATURES = [
  fieldsFeature,
  uploadsFeature,
  plannerFeature,
  flightFeature,
  scoutingFeature,
  exportsFeature,
  settingsFeature,
];
