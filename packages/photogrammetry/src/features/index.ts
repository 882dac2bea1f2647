export * from "./extract-photo-features.ts";
export { type PhotoSummary, readPhotoSummary, readThumbnail } from "./photo-artifacts.ts";
export type { Thumbnail } from "./thumbnail.ts";
