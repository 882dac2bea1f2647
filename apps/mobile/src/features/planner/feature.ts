import type { Feature } from "../../app/feature.ts";
import { BoundaryImportScreen } from "../boundary-import/BoundaryImportScreen.tsx";
import { MissionPlannerScreen } from "./editor/MissionPlannerScreen.tsx";
import { ElevationDownloader } from "./elevation/ElevationDownloader.tsx";
import { MissionExportScreen } from "./export/MissionExportScreen.tsx";

export const plannerFeature: Feature = {
  screens: {
    MissionPlanner: MissionPlannerScreen,
    MissionExport: MissionExportScreen,
    BoundaryImport: BoundaryImportScreen,
  },
  Provider: ElevationDownloader,
};
