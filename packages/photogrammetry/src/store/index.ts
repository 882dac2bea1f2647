export * from "./artifact-store.ts";
export * from "./artifact.ts";
export * from "./json.ts";
