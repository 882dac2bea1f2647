export * from "./band-image.ts";
export * from "./band-registration.ts";
export * from "./calibrated-mapping.ts";
export * from "./radiometry.ts";
