import { projectToWorldPixel, toLatLng, type WorldPixel } from "@cropmap/geo";
import type { Polygon } from "geojson";
import type { PixelRegion } from "./pixel-region.ts";

/** In each row that the edge crosses, toggles the first pixel whose center is right of it. */
function markCrossings(
  mask: Uint8Array,
  { left, top, width, height }: PixelRegion,
  start: WorldPixel,
  end: WorldPixel,
): void {
  const firstRow = Math.max(0, Math.ceil(Math.min(start.y, end.y) - top - 0.5));
  const endRow = Math.min(height, Math.ceil(Math.max(start.y, end.y) - top - 0.5));
  const slope = (end.x - start.x) / (end.y - start.y);
  for (let row = firstRow; row < endRow; row++) {
    const crossingX = start.x + (top + row + 0.5 - start.y) * slope;
    const column = Math.max(0, Math.ceil(crossingX - left - 0.5));
    if (column < width) mask[row * width + column] ^= 1;
  }
}

/** Even-odd scanline fill: 1 for each pixel of `region` whose center is inside `polygon`. */
export function createPolygonMask(polygon: Polygon, region: PixelRegion): Uint8Array {
  const mask = new Uint8Array(region.width * region.height);
  for (const ring of polygon.coordinates) {
    const vertices = ring.map((position) => projectToWorldPixel(toLatLng(position), region.z));
    vertices.slice(1).forEach((end, index) => markCrossings(mask, region, vertices[index], end));
  }
  for (let rowStart = 0; rowStart < mask.length; rowStart += region.width) {
    for (let index = rowStart + 1; index < rowStart + region.width; index++) {
      mask[index] ^= mask[index - 1];
    }
  }
  return mask;
}
