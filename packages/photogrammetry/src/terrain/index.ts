export * from "./terrain.ts";
