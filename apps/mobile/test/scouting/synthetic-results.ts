import type { Coverage } from "@cropmap/contracts/analysis-result";
import { HISTOGRAM_BIN_COUNT, type IndexSummary } from "@cropmap/contracts/index-summary";
import type { PlantCount } from "@cropmap/contracts/plant-count";
import type { WeedMap } from "@cropmap/contracts/weeds";
import { createLocalProjection, createPolygon, getPolygonBounds, type LatLng } from "@cropmap/geo";
import { range } from "es-toolkit";
import type { MultiPolygon, Polygon } from "geojson";

/** A square field around the simulated phone's initial position. */
export interface FieldShape {
  sideM: number;
  cellsPerSide: number;
  patchCount: number;
  zoneCount: number;
  layout: PlantCount["layout"];
}

const WEEDS_PER_PATCH = 10;
export const FIELD_CENTER = { lat: 41.59, lng: -93.62 };

const OUTLINE_VERTEX_COUNT = 16;
const SAMPLE_SIDE_M = 8;

export function offsetPosition(origin: LatLng, eastM: number, northM: number): LatLng {
  const { lat, lng } = createLocalProjection(origin).toLatLng({ eastM, northM });
  return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)) };
}

function listCirclePoints(center: LatLng, radiusM: number, pointCount: number): LatLng[] {
  return range(pointCount).map((index) => {
    const angleRad = (2 * Math.PI * (index + 0.5)) / pointCount;
    return offsetPosition(center, radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad));
  });
}

export function createSquare(center: LatLng, sideM: number): Polygon {
  return createPolygon(listCirclePoints(center, sideM / Math.SQRT2, 4));
}

function createMultiPolygon(polygons: Polygon[]): MultiPolygon {
  return { type: "MultiPolygon", coordinates: polygons.map(({ coordinates }) => coordinates) };
}

/** A low-discrepancy sequence over the field. */
export function getScatteredPosition({ sideM }: FieldShape, index: number): LatLng {
  const getOffsetM = (step: number): number => ((((index + 1) * step) % 1) - 0.5) * sideM * 0.9;
  return offsetPosition(FIELD_CENTER, getOffsetM(0.7548777), getOffsetM(0.5698403));
}

function listCellSquares({ sideM, cellsPerSide, layout }: FieldShape) {
  const cellSideM = sideM / cellsPerSide;
  const getOffsetM = (index: number): number => (index + 0.5) * cellSideM - sideM / 2;
  return range(cellsPerSide ** 2).map((index) => {
    const [column, row] = [index % cellsPerSide, Math.floor(index / cellsPerSide)];
    const center = offsetPosition(FIELD_CENTER, getOffsetM(column), getOffsetM(row));
    return { center, square: createSquare(center, layout === "grid" ? cellSideM : SAMPLE_SIDE_M) };
  });
}

function createCoverage(shape: FieldShape): Coverage {
  const boundary = createSquare(FIELD_CENTER, shape.sideM);
  const samples = listCellSquares(shape).map(({ square }) => square);
  const holes = samples.map(({ coordinates }) => coordinates[0].toReversed());
  const isGrid = shape.layout === "grid";
  const examinedAreaM2 = isGrid ? shape.sideM ** 2 : samples.length * SAMPLE_SIDE_M ** 2;
  return {
    examinedAreaHa: examinedAreaM2 / 10_000,
    examinedPct: (100 * examinedAreaM2) / shape.sideM ** 2,
    examinedGround: createMultiPolygon(isGrid ? [boundary] : samples),
    unexaminedGround: createMultiPolygon(
      isGrid ? [] : [{ type: "Polygon", coordinates: [boundary.coordinates[0], ...holes] }],
    ),
    photoCount: samples.length,
    skippedPhotoCounts: {},
  };
}

/** Cell 0, in the south-west corner, has 18,000 plants per acre. */
export function createPlantCount(shape: FieldShape): PlantCount {
  const limits = [null, 20_000, 24_000, 28_000, 32_000, null];
  return {
    version: 1,
    status: "counted",
    layout: shape.layout,
    plantsPerAcre: 31_200,
    marginPlantsPerAcre: shape.layout === "samples" ? 800 : null,
    plantCount: 120_000,
    emergencePct: 92,
    measuredRowSpacingCm: 76.2,
    scaleSource: "row_spacing",
    coverage: createCoverage(shape),
    classes: range(5).map((index) => ({
      minPlantsPerAcre: limits[index],
      maxPlantsPerAcre: limits[index + 1],
      cellCount: 1,
      areaHa: ((index + 1) / 15) * (shape.sideM ** 2 / 10_000),
    })),
    cells: listCellSquares(shape).map(({ center, square }, index) => ({
      ...center,
      id: `cell-${index}`,
      plantsPerAcre: 18_000 + 4000 * (index % 5),
      plantCount: 480,
      examinedAreaM2: 64,
      classIndex: index % 5,
      bounds: getPolygonBounds(square),
      outline: createMultiPolygon([square]),
    })),
  };
}

export function createWeedMap(shape: FieldShape): WeedMap {
  const patches = range(shape.patchCount).map((index) => {
    const center = getScatteredPosition(shape, index);
    const outline = createPolygon(listCirclePoints(center, 8, OUTLINE_VERTEX_COUNT));
    return {
      ...center,
      rank: index + 1,
      areaM2: 200 / (index + 1),
      leafAreaM2: 0.1,
      weedCount: WEEDS_PER_PATCH,
      outline: createMultiPolygon([outline]),
    };
  });
  const weeds = patches.flatMap((patch) => listCirclePoints(patch, 5, WEEDS_PER_PATCH));
  return {
    version: 1,
    status: "mapped",
    weedCount: weeds.length,
    leafAreaM2: 0.01 * weeds.length,
    smallestWeedDiameterCm: 5,
    coverage: createCoverage(shape),
    points: weeds.map(({ lat, lng }) => [lng, lat, 0.01]),
    patches,
    patchCount: patches.length,
    patchAreaHa: 0.02 * patches.length,
  };
}

export function createIndexSummary(shape: FieldShape, zooms: number[]): IndexSummary {
  const areaM2 = shape.sideM ** 2;
  const getBinAreaM2 = (bin: number): number =>
    (areaM2 / 50.13) * Math.exp(-(((bin - 342) / 20) ** 2) / 2);
  return {
    version: 1,
    vegetationIndex: "ndvi",
    bounds: getPolygonBounds(createSquare(FIELD_CENTER, shape.sideM)),
    minZoom: Math.min(...zooms),
    maxZoom: Math.max(...zooms),
    cellSizeM: 0.9,
    statistics: {
      areaM2,
      mean: 0.71,
      median: 0.71,
      standardDeviation: 0.1,
      percentileRange: { min: 0.5, max: 0.9 },
      histogramAreasM2: range(HISTOGRAM_BIN_COUNT).map(getBinAreaM2),
    },
    lowZoneThreshold: 0.55,
    lowZones: range(shape.zoneCount).map((index) => {
      const position = getScatteredPosition(shape, index);
      const polygon = createPolygon(listCirclePoints(position, 12, 4 * OUTLINE_VERTEX_COUNT));
      return { position, polygon, areaM2: 450 / (index + 1), meanValue: 0.3 };
    }),
  };
}
