import { preparePhoto } from "@cropmap/crop-analysis/map-stages";
import type { ProgressListener } from "@cropmap/photogrammetry/alignment";
import { getPhotoKey } from "../../storage/object-keys.ts";
import type { ObjectStore } from "../../storage/object-store.ts";
import type { PhotoSetStageName, StepOutcome, Task } from "../task.ts";
import { adjustFlight, matchBlock } from "./alignment-stages.ts";
import { getFeatureStore } from "./artifact-stores.ts";
import { analyzeCropBatch, packageCropProducts, planCropBatches } from "./crop-stages.ts";
import { groupRunPhotos } from "./grouping-stage.ts";
import { colorIndexTiles, mergeIndexRaster, packageIndex } from "./index-stages.ts";
import { packageOrthomosaic, planMapBlocks, renderBlock } from "./map-stages.ts";
import { createStageContext, type StageContext } from "./stage-context.ts";

const STAGES: Record<PhotoSetStageName, (context: StageContext) => Promise<StepOutcome>> = {
  matching: matchBlock,
  adjustment: adjustFlight,
  "map-planning": planMapBlocks,
  "map-rendering": renderBlock,
  "orthomosaic-packaging": packageOrthomosaic,
  "index-merging": mergeIndexRaster,
  "index-coloring": colorIndexTiles,
  "index-packaging": packageIndex,
  "crop-planning": planCropBatches,
  "crop-analysis": analyzeCropBatch,
  "crop-packaging": packageCropProducts,
};

export async function runTask(
  task: Task,
  objectStore: ObjectStore,
  onProgress: ProgressListener,
): Promise<StepOutcome> {
  switch (task.stage) {
    case "features":
      await preparePhoto({
        photoId: task.photo.id,
        bytes: await objectStore.readObject(getPhotoKey(task.photo)),
        store: getFeatureStore(objectStore, task.photo.missionId),
      });
      return {};
    case "grouping":
      return groupRunPhotos(task, objectStore);
    default:
      return STAGES[task.stage](await createStageContext(task, objectStore, onProgress));
  }
}
