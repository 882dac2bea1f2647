export * from "./align-block.ts";
export * from "./alignment.ts";
export * from "./merge-blocks.ts";
export * from "./plan-alignment.ts";
export type { ProgressListener } from "./progress.ts";
export { readAlignment } from "./stage-artifacts.ts";
