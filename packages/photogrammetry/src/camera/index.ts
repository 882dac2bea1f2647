export * from "./camera.ts";
export * from "./ground-projection.ts";
export * from "./lens.ts";
export * from "./rotation.ts";
