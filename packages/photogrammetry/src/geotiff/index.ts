export * from "./image-encodings.ts";
export { BIG_TIFF, CLASSIC_TIFF } from "./tiff-directory.ts";
export * from "./write-geotiff.ts";
