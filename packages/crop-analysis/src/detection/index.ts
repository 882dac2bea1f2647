export * from "./image-files.ts";
export * from "./overlay.ts";
