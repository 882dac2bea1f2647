export { groupPhotos, type PhotoSet } from "./group-photos.ts";
export * from "./map-stages.ts";
export { getPhotoSetStore, type PhotoSource, preparePhoto } from "./prepare-photo.ts";
