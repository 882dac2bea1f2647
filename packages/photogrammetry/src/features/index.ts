export * from "./extract-photo-features.ts";
export { type PhotoSummary, readThumbnail } from "./photo-artifacts.ts";
export type { Thumbnail } from "./thumbnail.ts";
