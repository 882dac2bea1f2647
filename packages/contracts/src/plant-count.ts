import { type Bounds, isInBounds, isInPolygon, type LatLng } from "@cropmap/geo";
import type { MultiPolygon } from "geojson";
import { type Coverage, type NoResult, parseResultFile } from "./analysis-result.ts";

export const PLANT_COUNT_VERSION = 1;
export const PLANT_EVIDENCE_VERSION = 1;

/** A grid square of a mapping flight, or one photo of a point-sampling flight, at its center. */
export interface PopulationCell extends LatLng {
  /** Names the cell's `PlantEvidence`. Matches `[\w-]+`. */
  id: string;
  /** Shares a row on the cell's edge with the ground beyond it, which `plantCount` does not. */
  plantsPerAcre: number;
  plantCount: number;
  /** The ground on which `plantCount` was counted. */
  examinedAreaM2: number;
  /** Index into `PlantCount.classes`. */
  classIndex: number;
  bounds: Bounds;
  /** Clipped to the field. */
  outline: MultiPolygon;
}

export interface PopulationClass {
  /** Inclusive; null for the lowest class. */
  minPlantsPerAcre: number | null;
  /** Exclusive; null for the highest class. */
  maxPlantsPerAcre: number | null;
  cellCount: number;
  /** For samples, the field's area in proportion to `cellCount`. */
  areaHa: number;
}

export interface PlantCount {
  version: number;
  status: "counted";
  layout: "grid" | "samples";
  plantsPerAcre: number;
  /** Half-width of the 95 % interval of the sampling error; null for a grid or a single sample. */
  marginPlantsPerAcre: number | null;
  plantCount: number;
  /** Null where the field has no seeding rate. */
  emergencePct: number | null;
  /** As the camera poses measure it, before any correction of scale. */
  measuredRowSpacingCm: number;
  /** `row_spacing_mismatch`: the field's row spacing contradicts the photos and was ignored. */
  scaleSource: "row_spacing" | "camera" | "row_spacing_mismatch";
  coverage: Coverage;
  /** Always five, lowest population first. */
  classes: PopulationClass[];
  /** A grid has about 2,500 cells at most. */
  cells: PopulationCell[];
}

export type PlantCountResult = PlantCount | NoResult;

/** Describes the JPEG behind "See the plants": an unmarked part of a photo of one cell. */
export interface PlantEvidence {
  version: number;
  cellId: string;
  photoId: string;
  widthPx: number;
  heightPx: number;
  gsdCm: number;
  /** Every counted plant, in pixels of the JPEG. */
  plants: { x: number; y: number }[];
}

export function parsePlantCountResult(json: string): PlantCountResult {
  return parseResultFile(json, PLANT_COUNT_VERSION);
}

export function parsePlantEvidence(json: string): PlantEvidence {
  return parseResultFile(json, PLANT_EVIDENCE_VERSION);
}

export function findPopulationCell({ cells }: PlantCount, position: LatLng): PopulationCell | null {
  const containsPosition = ({ bounds, outline }: PopulationCell): boolean =>
    isInBounds(position, bounds) &&
    outline.coordinates.some((coordinates) =>
      isInPolygon(position, { type: "Polygon", coordinates }),
    );
  return cells.find(containsPosition) ?? null;
}
