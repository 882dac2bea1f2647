import type { LatLng } from "@cropmap/geo";
import type { MultiPolygon } from "geojson";
import { type Coverage, type NoResult, parseResultFile } from "./analysis-result.ts";

export const WEED_MAP_VERSION = 1;
export const MAX_WEED_POINT_COUNT = 20_000;
export const MAX_WEED_PATCH_COUNT = 2_000;

export interface WeedLocation extends LatLng {
  /** Ground covered by leaves. */
  areaM2: number;
}

export interface WeedPoint extends WeedLocation {
  id: string;
  productId: string;
}

/** Weeds that grow close together. The position is that of a weed near the middle. */
export interface WeedPatch extends LatLng {
  /** 1 for the largest patch. */
  rank: number;
  /** Of `outline`. */
  areaM2: number;
  leafAreaM2: number;
  weedCount: number;
  outline: MultiPolygon;
}

export interface WeedMap {
  version: number;
  status: "mapped";
  weedCount: number;
  leafAreaM2: number;
  /** Width of the smallest weed that these photos can show. */
  smallestWeedDiameterCm: number;
  coverage: Coverage;
  /** Largest first. Above `MAX_WEED_POINT_COUNT` weeds, neighbors share a point. */
  points: [lng: number, lat: number, areaM2: number][];
  /** The largest `MAX_WEED_PATCH_COUNT` patches, by rank. */
  patches: WeedPatch[];
  /** Of all patches, listed or not. */
  patchCount: number;
  patchAreaHa: number;
}

export type WeedMapResult = WeedMap | NoResult;

export function parseWeedMapResult(json: string): WeedMapResult {
  return parseResultFile(json, WEED_MAP_VERSION);
}

export function listWeedLocations({ points }: WeedMap): WeedLocation[] {
  return points.map((point) => ({ lng: point[0], lat: point[1], areaM2: point[2] }));
}
