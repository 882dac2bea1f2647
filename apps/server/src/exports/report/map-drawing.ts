/** SVG elements of the report's maps, on a canvas that is 1,000 units wide. */
import { type LatLng, toPosition } from "@cropmap/geo";
import type { MultiPolygon, Polygon } from "geojson";
import { type Canvas, formatPathData } from "../../products/vector-image.ts";

export const LINE_COLOR = "#10201A";
/** Equal to the fill of a map's frame in the template. */
export const BACKGROUND_COLOR = "#F5F6F1";

function formatPolygonPath(canvas: Canvas, { coordinates }: Polygon): string {
  return formatPathData(canvas, { type: "MultiPolygon", coordinates: [coordinates] });
}

export function drawBoundary(canvas: Canvas, boundary: Polygon): string {
  const pathData = formatPolygonPath(canvas, boundary);
  return `<g fill="none" stroke-linejoin="round">
    <path d="${pathData}" stroke="white" stroke-width="6"/>
    <path d="${pathData}" stroke="${LINE_COLOR}" stroke-width="2.5"/></g>`;
}

export function drawFieldFill(canvas: Canvas, boundary: Polygon): string {
  return `<path d="${formatPolygonPath(canvas, boundary)}" fill="${LINE_COLOR}" fill-opacity="0.06"/>`;
}

export function drawDashedOutline(canvas: Canvas, polygon: Polygon): string {
  const pathData = formatPolygonPath(canvas, polygon);
  return `<g fill="none" stroke-width="2">
    <path d="${pathData}" stroke="white"/>
    <path d="${pathData}" stroke="${LINE_COLOR}" stroke-dasharray="6 4"/></g>`;
}

export function drawHatching(canvas: Canvas, area: MultiPolygon): string {
  return `<pattern id="hatching" width="10" height="10" patternUnits="userSpaceOnUse"
      patternTransform="rotate(45)">
      <rect width="2" height="10" fill="${LINE_COLOR}" fill-opacity="0.35"/>
    </pattern>
    <path d="${formatPathData(canvas, area)}" fill="url(#hatching)"/>`;
}

export function drawDot(canvas: Canvas, position: LatLng, radius: number, color: string): string {
  const { x, y } = canvas.project(toPosition(position));
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" stroke="${LINE_COLOR}"/>`;
}

/** Lightens the orthomosaic, so that a product's colors stand out from it. */
export function drawScrim({ width, height }: Canvas): string {
  return `<rect width="${width}" height="${height}" fill="${BACKGROUND_COLOR}" fill-opacity="0.55"/>`;
}
