import type { Band } from "@cropmap/contracts/photo";
import type { ProductType } from "@cropmap/contracts/product";
import { getPhotoSetStore, groupPhotos, type PhotoSet } from "@cropmap/crop-analysis/map-stages";
import { planAlignment } from "@cropmap/photogrammetry/alignment";
import { defineArtifact } from "@cropmap/photogrammetry/store";
import { countBy, difference } from "es-toolkit/array";
import { getPhotoKey } from "../../storage/object-keys.ts";
import type { ObjectStore } from "../../storage/object-store.ts";
import { getServerFaultReason, NO_USABLE_PHOTOS_REASON } from "../failure-reasons.ts";
import type { GroupingTask, Step, StepOutcome } from "../task.ts";
import { getRunStore } from "./artifact-stores.ts";

/** More failed extractions than this indicate a fault of the server, not of single files. */
const MAX_FAILED_PHOTO_COUNT = 3;

export interface Grouping {
  photoSets: PhotoSet[];
  objectKeysByPhotoId: Record<string, string>;
  /** Including unusable photos. */
  photoCountsByBand: Partial<Record<Band, number>>;
}

export const GROUPING_ID = "flight";
export const groupingArtifact = defineArtifact<Grouping>("grouping", 1);

function isProductSource(photoSet: PhotoSet, type: ProductType): boolean {
  if (type === "orthomosaic") return photoSet.hasOrthomosaic;
  return type === "ndvi" ? photoSet.vegetationIndex !== null : photoSet.source === "rgb";
}

/** Sorts the photos by camera, and starts the alignment of each camera that a product needs. */
export async function groupRunPhotos(
  task: GroupingTask,
  objectStore: ObjectStore,
): Promise<StepOutcome> {
  const photoIds = task.photos.filter(({ isPrepared }) => isPrepared).map(({ id }) => id);
  if (task.photos.length - photoIds.length > MAX_FAILED_PHOTO_COUNT) {
    return {
      failure: { productTypes: task.productTypes, reason: getServerFaultReason("features") },
    };
  }

  const store = getRunStore(objectStore, task);
  const { photoSets, rejectedPhotos } = await groupPhotos({ photoIds, store });
  await groupingArtifact.write(store, GROUPING_ID, {
    photoSets,
    objectKeysByPhotoId: Object.fromEntries(
      task.photos.map((photo) => [photo.id, getPhotoKey(photo)]),
    ),
    photoCountsByBand: countBy(task.photos, ({ band }) => band),
  });

  const nextSteps: Step[] = [];
  for (const photoSet of photoSets) {
    const { source } = photoSet;
    const productTypes = task.productTypes.filter((type) => isProductSource(photoSet, type));
    if (productTypes.length === 0) continue;
    const { blockCount } = await planAlignment({
      photoIds: photoSet.photoIds,
      workerCount: task.concurrency,
      store: getPhotoSetStore(store, source),
    });
    // Without a block, the adjustment only reports why each photo is unusable.
    nextSteps.push(
      blockCount > 0
        ? { stage: "matching", source, productTypes, taskCount: blockCount }
        : { stage: "adjustment", source, productTypes, taskCount: 1 },
    );
  }

  const startedTypes = nextSteps.flatMap(({ productTypes }) => productTypes);
  const productTypes = difference(task.productTypes, startedTypes);
  return { nextSteps, rejectedPhotos, failure: { productTypes, reason: NO_USABLE_PHOTOS_REASON } };
}
