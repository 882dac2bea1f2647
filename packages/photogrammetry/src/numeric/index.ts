export * from "./disjoint-sets.ts";
export * from "./peak-interpolation.ts";
export * from "./statistics.ts";
