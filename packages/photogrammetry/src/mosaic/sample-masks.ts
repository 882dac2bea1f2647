import {
  createLocalProjection,
  type LatLng,
  projectToWorldPixel,
  type WorldPixel,
} from "@cropmap/geo";
import type { Polygon } from "geojson";
import type { SampleGrid } from "../exposure/index.ts";
import { traceContours } from "../pyramid/index.ts";

function getSamplePosition(origin: LatLng, grid: SampleGrid, column: number, row: number): LatLng {
  return createLocalProjection(origin).toLatLng({
    eastM: grid.westM + column * grid.spacingM,
    northM: grid.southM + row * grid.spacingM,
  });
}

/** The Web Mercator pixel of each grid point that is set in `mask`. */
export function listMaskPixels(
  origin: LatLng,
  grid: SampleGrid,
  mask: Uint8Array,
  zoom: number,
): WorldPixel[] {
  const pixels: WorldPixel[] = [];
  mask.forEach((isSet, index) => {
    if (!isSet) return;
    const row = Math.floor(index / grid.columnCount);
    pixels.push(
      projectToWorldPixel(getSamplePosition(origin, grid, index % grid.columnCount, row), zoom),
    );
  });
  return pixels;
}

export function traceMaskOutlines(origin: LatLng, grid: SampleGrid, mask: Uint8Array): Polygon[] {
  const toLatLng = (x: number, y: number): LatLng =>
    getSamplePosition(origin, grid, x - 0.5, y - 0.5);
  return traceContours({ ...grid, values: mask, toLatLng }, 0.5);
}
