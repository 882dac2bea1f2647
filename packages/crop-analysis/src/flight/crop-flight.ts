import type { NoResultReason } from "@cropmap/contracts/analysis-result";
import type { Planting } from "@cropmap/contracts/field";
import type { FlightPattern } from "@cropmap/contracts/mission-plan";
import type { PlantEvidence } from "@cropmap/contracts/plant-count";
import type { LatLng, LocalPoint } from "@cropmap/geo";
import type { AlignedPhoto, Alignment } from "@cropmap/photogrammetry/alignment";
import type { ReadPhoto } from "@cropmap/photogrammetry/store";
import type { Terrain } from "@cropmap/photogrammetry/terrain";
import type { Polygon } from "geojson";
import type { Calibration } from "../detection/calibration.ts";
import type { PopulationGrid } from "./population-grid.ts";
import type { Region } from "./region.ts";

// The data that the stages exchange. All of it is JSON-serializable.

export interface CropFlight {
  pattern: FlightPattern;
  boundary: Polygon;
  planting: Planting;
  /** Of the RGB photos. */
  alignment: Pick<Alignment, "origin" | "photos" | "terrain">;
}

export interface BatchStorage {
  readPhoto: ReadPhoto;
  /** Must replace earlier evidence with the same `cellId`. */
  writeEvidence: (evidence: PlantEvidence, jpeg: Uint8Array) => Promise<void>;
}

export interface CropAnalysisPlan {
  planting: Planting;
  origin: LatLng;
  terrain: Terrain;
  field: Region;
  /** Null where each photo is a sample, and where there are no rows to count. */
  grid: PopulationGrid | null;
  gsdCm: number;
  calibration: Calibration;
}

export interface PhotoTask extends AlignedPhoto {
  /** The ground that this photo, and no other, is analyzed for. */
  ground: Region;
}

export interface PhotoBatch {
  index: number;
  photos: PhotoTask[];
}

/** One photo's part of a grid cell, or one sample. */
export interface CellCount {
  cellKey: string;
  plantCount: number;
  /** Counts each plant by the share of its strip, one row spacing wide, that lies on this ground. */
  weightedPlantCount: number;
  areaM2: number;
  center: LocalPoint;
  evidenceId: string;
}

export interface PhotoCount {
  ground: Region;
  cells: CellCount[];
  /** Measured through the camera pose; null where the photo shows too few rows. */
  rowSpacingCm: number | null;
  placement: AlignedPhoto["placement"];
}

/** One weed, or several at the position of the largest. */
export interface WeedGroup extends LocalPoint {
  areaM2: number;
  weedCount: number;
}

interface PhotoWeeds {
  ground: Region;
  weeds: WeedGroup[];
}

export interface SkippedPhoto {
  reason: NoResultReason;
}

export interface PhotoResult {
  count: PhotoCount | SkippedPhoto;
  weeds: PhotoWeeds | SkippedPhoto;
}

export interface BatchResult {
  photos: PhotoResult[];
}
