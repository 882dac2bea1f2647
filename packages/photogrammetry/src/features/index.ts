export * from "./extract-photo-features.ts";
