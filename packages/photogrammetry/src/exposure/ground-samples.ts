import { extent } from "d3-array";
import {
  calculateFootprint,
  type Camera,
  getTerrainPoint,
  type ImagePoint,
  isInsideImage,
  projectPoint,
  type WorldPoint,
} from "../camera/index.ts";
import type { Terrain } from "../terrain/index.ts";

/** A coarse grid of ground points at which photos are compared. Rows run from south to north. */
export interface SampleGrid {
  terrain: Terrain;
  westM: number;
  southM: number;
  spacingM: number;
  columnCount: number;
  rowCount: number;
  sampleCount: number;
}

/** One grid point, as one photo shows it. */
export interface GroundSample {
  sampleIndex: number;
  ground: WorldPoint;
  pixel: ImagePoint;
}

function calculateExtent(
  points: WorldPoint[],
): Record<"west" | "south" | "east" | "north", number> {
  const [west = 0, east = 0] = extent(points, (point) => point.eastM);
  const [south = 0, north = 0] = extent(points, (point) => point.northM);
  return { west, south, east, north };
}

export function createSampleGrid(
  cameras: Camera[],
  terrain: Terrain,
  spacingM: number,
): SampleGrid {
  const footprintPoints = cameras.flatMap((camera) => calculateFootprint(camera, terrain));
  const { west, south, east, north } = calculateExtent(footprintPoints);
  const columnCount = Math.floor((east - west) / spacingM) + 1;
  const rowCount = Math.floor((north - south) / spacingM) + 1;
  const sampleCount = columnCount * rowCount;
  return { terrain, westM: west, southM: south, spacingM, columnCount, rowCount, sampleCount };
}

/** The grid points that `camera` shows. */
export function listGroundSamples(grid: SampleGrid, camera: Camera): GroundSample[] {
  const { terrain, westM, southM, spacingM } = grid;
  const { west, south, east, north } = calculateExtent(calculateFootprint(camera, terrain));
  const firstColumn = Math.ceil((west - westM) / spacingM);
  const firstRow = Math.ceil((south - southM) / spacingM);
  const samples: GroundSample[] = [];
  for (let row = firstRow; row <= (north - southM) / spacingM; row++) {
    for (let column = firstColumn; column <= (east - westM) / spacingM; column++) {
      const point = { eastM: westM + column * spacingM, northM: southM + row * spacingM };
      const ground = getTerrainPoint(terrain, point);
      const pixel = projectPoint(camera, ground);
      if (!pixel || !isInsideImage(camera.lens, pixel)) continue;
      samples.push({ sampleIndex: row * grid.columnCount + column, ground, pixel });
    }
  }
  return samples;
}
