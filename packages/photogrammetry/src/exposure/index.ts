export * from "./balance-exposure.ts";
export { type GainGrid, interpolateGain } from "./gain-grid.ts";
export * from "./ground-samples.ts";
