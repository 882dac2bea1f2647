import { basename, dirname } from "node:path/posix";
import { idSchema } from "@cropmap/contracts/primitives";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";
import { getFeaturePrefix, getRunPrefix } from "../../storage/object-keys.ts";
import type { ObjectStore } from "../../storage/object-store.ts";
import type { RunTask } from "../task.ts";

/** Holds the artifacts of single photos, whose keys are `<kind>/<photoId>`, by photo. */
export function getFeatureStore(objectStore: ObjectStore, missionId: string): ArtifactStore {
  const getObjectKey = (key: string): string =>
    getFeaturePrefix({ id: basename(key), missionId }) + dirname(key);
  return {
    read: (key) => objectStore.readObject(getObjectKey(key)),
    write: (key, bytes) => objectStore.writeObject(getObjectKey(key), bytes),
  };
}

/** Runs share the artifacts of single photos. Every other artifact is private to its run. */
export function getRunStore(
  objectStore: ObjectStore,
  { missionId, runId }: RunTask,
): ArtifactStore {
  const prefix = getRunPrefix({ id: runId, missionId });
  const featureStore = getFeatureStore(objectStore, missionId);
  const isPhotoArtifact = (key: string): boolean => idSchema.safeParse(basename(key)).success;
  return {
    read: (key) =>
      isPhotoArtifact(key) ? featureStore.read(key) : objectStore.readObject(prefix + key),
    write: (key, bytes) => objectStore.writeObject(prefix + key, bytes),
  };
}
