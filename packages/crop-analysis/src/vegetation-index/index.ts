export * from "./formulas.ts";
export * from "./index-cells.ts";
export * from "./index-colors.ts";
export * from "./index-geotiff.ts";
export * from "./index-plan.ts";
export * from "./index-product.ts";
export * from "./index-reader.ts";
export type { IndexLevel } from "./index-tile.ts";
