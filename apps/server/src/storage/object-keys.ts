import { getPhotoExtension, type Photo } from "@cropmap/contracts/photo";

/** Every object of a mission has this prefix, so that one deletion removes them all. */
export function getMissionPrefix(missionId: string): string {
  return `missions/${missionId}/`;
}

export function getPhotoKey(photo: Pick<Photo, "id" | "missionId" | "fileName">): string {
  return `${getMissionPrefix(photo.missionId)}${photo.id}.${getPhotoExtension(photo.fileName)}`;
}

/** Holds the chunks of an unfinished tus upload. */
export function getChunkPrefix(photo: Pick<Photo, "id" | "missionId">): string {
  return `${getMissionPrefix(photo.missionId)}chunks/${photo.id}/`;
}

/** Holds the features of a photo. */
export function getFeaturePrefix(photo: Pick<Photo, "id" | "missionId">): string {
  return `${getMissionPrefix(photo.missionId)}features/${photo.id}/`;
}

/** Holds the intermediate results of a processing run. */
export function getRunPrefix(run: { id: string; missionId: string }): string {
  return `${getMissionPrefix(run.missionId)}runs/${run.id}/`;
}

export function getProductPrefix(product: { id: string; missionId: string }): string {
  return `${getMissionPrefix(product.missionId)}products/${product.id}/`;
}

export function getNotePrefix(noteId: string): string {
  return `notes/${noteId}/`;
}

export function getNotePhotoKey(noteId: string, photoId: string): string {
  return `${getNotePrefix(noteId)}${photoId}.jpg`;
}

export function getExportKey(exportId: string): string {
  return `exports/${exportId}`;
}
