import type { NoResultReason } from "@cropmap/contracts/analysis-result";
import type { ImagePoint } from "@cropmap/photogrammetry/camera";
import { rollups, sum } from "d3-array";
import { getTileIndex, type GroundPoint, listTileCorners } from "../numeric/point-grid.ts";
import { detectPlants } from "../plants/plant-detection.ts";
import { measureCanopyRatio } from "../rows/canopy-width.ts";
import { findRows, listRowGaps, type RowField } from "../rows/row-field.ts";
import { createRowScene, type RowScene } from "../rows/row-scene.ts";
import type { Blob } from "../vegetation/blobs.ts";
import { isBlurred } from "../vegetation/blur.ts";
import { calculateCover, findVegetation, type Vegetation } from "../vegetation/vegetation.ts";
import { classifyBlobs, listFallowWeedBlobs } from "../weeds/classification.ts";
import { detectWeeds } from "../weeds/weed-detection.ts";
import type { Calibration, ScaledImage } from "./calibration.ts";
import type { RowCalibration } from "./row-calibration.ts";

const SQUARE_CENTIMETERS_PER_SQUARE_METER = 10_000;
/** Under more weeds than this, the rows hold weeds that would be counted as crop. */
const MAX_COUNTABLE_WEED_COVER = 0.15;
/** With a wider canopy, the leaves of adjacent rows meet. */
const MAX_OPEN_CANOPY_RATIO = 0.2;
/** Twin rows are as wide, but cover less ground. */
const MIN_CLOSED_CANOPY_COVER = 0.3;

interface ImageWeed extends ImagePoint {
  areaM2: number;
}

/** Positions are in pixels of the analyzed image. */
export interface ImageAnalysis {
  plants: ImagePoint[];
  weeds: ImageWeed[];
  noCountReason: NoResultReason | null;
  noWeedMapReason: NoResultReason | null;
  /** Pairs of opposite points on adjacent rows. */
  rowGaps: ImagePoint[][];
  /** Outlines of the ground where weeds hide the crop. `plants` holds none from there. */
  overgrownAreas: ImagePoint[][];
}

function createEmptyAnalysis(reason: NoResultReason): ImageAnalysis {
  return {
    plants: [],
    weeds: [],
    noCountReason: reason,
    noWeedMapReason: reason,
    rowGaps: [],
    overgrownAreas: [],
  };
}

function toImagePoints(points: GroundPoint[], gsdCm: number): ImagePoint[] {
  return points.map(({ xCm, yCm }) => ({ x: xCm / gsdCm, y: yCm / gsdCm }));
}

function toImageWeeds(weeds: Blob[], gsdCm: number): ImageWeed[] {
  return toImagePoints(weeds, gsdCm).map((point, index) => ({
    ...point,
    areaM2: weeds[index].leafAreaCm2 / SQUARE_CENTIMETERS_PER_SQUARE_METER,
  }));
}

function findRowScene(vegetation: Vegetation, calibration: RowCalibration): RowScene {
  const rows = findRows(vegetation, calibration.rowSpacingCm);
  // Where the crop is larger than in the calibration sample, its leaves must not become weeds.
  const canopyRatio = Math.max(calibration.canopyRatio, measureCanopyRatio(vegetation, rows) ?? 0);
  return createRowScene(vegetation, rows, canopyRatio);
}

function isCanopyClosed({ vegetation, rows, canopySigmaCm }: RowScene): boolean {
  return (
    canopySigmaCm > MAX_OPEN_CANOPY_RATIO * rows.spacingCm &&
    calculateCover(vegetation) > MIN_CLOSED_CANOPY_COVER
  );
}

function findOvergrownTiles(weeds: Blob[], { grid }: RowField): Set<number> {
  const maxAreaCm2 = MAX_COUNTABLE_WEED_COVER * grid.tileWidthCm * grid.tileHeightCm;
  const tiles = rollups(
    weeds,
    (group) => sum(group, ({ leafAreaCm2 }) => leafAreaCm2),
    (weed) => getTileIndex(grid, weed),
  );
  return new Set(
    tiles.filter(([, areaCm2]) => areaCm2 > maxAreaCm2).map(([tileIndex]) => tileIndex),
  );
}

function analyzeRowCrop(
  vegetation: Vegetation,
  gsdCm: number,
  calibration: RowCalibration,
): ImageAnalysis {
  const scene = findRowScene(vegetation, calibration);
  const { grid } = scene.rows;
  const { cropBlobs, weedBlobs } = classifyBlobs(scene, calibration.appearance);
  const isClosed = isCanopyClosed(scene);
  const weeds = detectWeeds(weedBlobs, vegetation);
  const overgrownTiles = findOvergrownTiles(weeds, scene.rows);
  const plants = calibration.noCountReason ? [] : detectPlants(cropBlobs, scene, calibration);
  const visiblePlants = plants.filter((plant) => !overgrownTiles.has(getTileIndex(grid, plant)));
  return {
    plants: toImagePoints(visiblePlants, gsdCm),
    weeds: isClosed ? [] : toImageWeeds(weeds, gsdCm),
    noCountReason: calibration.noCountReason,
    noWeedMapReason: isClosed ? "closed_canopy" : null,
    rowGaps: listRowGaps(scene.rows).map((gap) => toImagePoints(gap, gsdCm)),
    overgrownAreas: Array.from(overgrownTiles, (index) =>
      toImagePoints(listTileCorners(grid, index), gsdCm),
    ),
  };
}

function analyzeFallow(vegetation: Vegetation, gsdCm: number): ImageAnalysis {
  const weeds = detectWeeds(listFallowWeedBlobs(vegetation), vegetation);
  return {
    ...createEmptyAnalysis("fallow"),
    weeds: toImageWeeds(weeds, gsdCm),
    noWeedMapReason: null,
  };
}

export function analyzeImage(
  { image, gsdCm }: ScaledImage,
  calibration: Calibration,
): ImageAnalysis {
  if (calibration.type === "unusable") return createEmptyAnalysis(calibration.reason);
  if (isBlurred(image, gsdCm)) return createEmptyAnalysis("blurred");
  const vegetation = findVegetation(image, gsdCm);
  return calibration.type === "fallow"
    ? analyzeFallow(vegetation, gsdCm)
    : analyzeRowCrop(vegetation, gsdCm, calibration);
}
