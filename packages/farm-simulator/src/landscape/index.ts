export * from "./landscape.ts";
export type { LandscapeOptions } from "./options.ts";
export { createRectangle, FARM_CENTER } from "./plane.ts";
export { createRandom, type Random } from "./random.ts";
