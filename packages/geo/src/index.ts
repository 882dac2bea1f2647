export * from "./boundary-validation.ts";
export * from "./bounds.ts";
export * from "./coordinate-parsing.ts";
export * from "./coordinates.ts";
export * from "./local-projection.ts";
export * from "./measurement.ts";
export * from "./polygon.ts";
export * from "./tiles.ts";
