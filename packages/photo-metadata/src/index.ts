export * from "./byte-source.ts";
export type * from "./photo-metadata.ts";
export * from "./read-photo-metadata.ts";
export * from "./rejection.ts";
