import type { ProductType } from "@cropmap/contracts/product";
import { getPhotoSetStore, type PhotoSet } from "@cropmap/crop-analysis/map-stages";
import type { ProgressListener } from "@cropmap/photogrammetry/alignment";
import type { ArtifactStore, ReadPhoto } from "@cropmap/photogrammetry/store";
import { getProductStore } from "../../products/product-store.ts";
import type { ObjectStore } from "../../storage/object-store.ts";
import type { PhotoSetStageName, PhotoSetTask, Step } from "../task.ts";
import { getRunStore } from "./artifact-stores.ts";
import { GROUPING_ID, groupingArtifact } from "./grouping-stage.ts";

export interface StageContext extends PhotoSetTask {
  photoSet: PhotoSet;
  /** Those of all cameras. */
  photoSets: PhotoSet[];
  /** The camera's uploaded photos or captures, including unusable ones. */
  photoCount: number;
  /** Holds the artifacts of `photoSet`. */
  store: ArtifactStore;
  readPhoto: ReadPhoto;
  onProgress: ProgressListener;
  getOutputStore: (type: ProductType) => ArtifactStore;
  /** Defaults to a single task for the products of the current step. */
  createStep: (
    stage: PhotoSetStageName,
    options?: Partial<Pick<Step, "productTypes" | "taskCount">>,
  ) => Step;
}

export async function createStageContext(
  task: PhotoSetTask,
  objectStore: ObjectStore,
  onProgress: ProgressListener,
): Promise<StageContext> {
  const { missionId, source, productTypes, productIds } = task;
  const runStore = getRunStore(objectStore, task);
  const { photoSets, objectKeysByPhotoId, photoCountsByBand } = await groupingArtifact.read(
    runStore,
    GROUPING_ID,
  );
  return {
    ...task,
    photoSet: photoSets.find((photoSet) => photoSet.source === source)!,
    photoSets,
    photoCount: photoCountsByBand[source === "rgb" ? "rgb" : "nir"] ?? 0,
    store: getPhotoSetStore(runStore, source),
    readPhoto: (photoId) => objectStore.readObject(objectKeysByPhotoId[photoId]),
    onProgress,
    getOutputStore(type) {
      const id = productIds[type];
      if (!id) throw new Error(`Run ${task.runId} has no product of type=${type}`);
      return getProductStore(objectStore, { id, missionId });
    },
    createStep: (stage, options) => ({ stage, source, productTypes, taskCount: 1, ...options }),
  };
}
