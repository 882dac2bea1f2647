export { BAND_SUM_STRIDE } from "./compositor.ts";
export { type MosaicPlan, type MosaicSource, readMosaicPlan } from "./mosaic-plan.ts";
export * from "./orthomosaic-geotiff.ts";
export * from "./orthomosaic-product.ts";
export * from "./plan-mosaic.ts";
export * from "./render-block.ts";
export * from "./top-overviews.ts";
