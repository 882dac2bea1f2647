export * from "./analyze-batch.ts";
export type * from "./crop-flight.ts";
export * from "./plan-analysis.ts";
export * from "./summarize-analysis.ts";
