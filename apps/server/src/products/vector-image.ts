import type { ColorRamp } from "@cropmap/contracts/color-ramps";
import type { PlantCount } from "@cropmap/contracts/plant-count";
import { getPopulationClassColor, WEED_COLOR } from "@cropmap/contracts/product-colors";
import type { WeedMap } from "@cropmap/contracts/weeds";
import { type Bounds, projectToWorldPixel, type WorldPixel } from "@cropmap/geo";
import type { MultiPolygon, Position } from "geojson";
import sharp from "sharp";

export const EXAMINED_GROUND_COLOR = "#DCE5CF";
const CELL_BORDER_COLOR = "#10201A";
/** Length of the drawing's longer side, in SVG units. */
const VIEW_SIZE = 1000;
const WEED_POINT_RADIUS = 4;

/** A Web Mercator drawing area. */
export interface Canvas {
  width: number;
  height: number;
  project: (position: Position) => WorldPixel;
}

export function createCanvas([west, south, east, north]: Bounds): Canvas {
  const northWest = projectToWorldPixel({ lat: north, lng: west }, 0);
  const southEast = projectToWorldPixel({ lat: south, lng: east }, 0);
  const scale = VIEW_SIZE / Math.max(southEast.x - northWest.x, southEast.y - northWest.y);
  const project: Canvas["project"] = ([lng, lat]) => {
    const { x, y } = projectToWorldPixel({ lat, lng }, 0);
    return { x: (x - northWest.x) * scale, y: (y - northWest.y) * scale };
  };
  const { x: width, y: height } = project([east, south]);
  return { width, height, project };
}

export function formatPathData({ project }: Canvas, { coordinates }: MultiPolygon): string {
  const formatPoint = ({ x, y }: WorldPixel): string => `${x.toFixed(1)},${y.toFixed(1)}`;
  return coordinates
    .flat()
    .map((ring) => `M${ring.map(project).map(formatPoint).join(" ")}Z`)
    .join("");
}

export function drawPlantCount(canvas: Canvas, { cells }: PlantCount, ramp: ColorRamp): string[] {
  return cells.map(
    ({ outline, classIndex }) =>
      `<path d="${formatPathData(canvas, outline)}"
        fill="${getPopulationClassColor(classIndex, ramp)}"
        stroke="${CELL_BORDER_COLOR}" stroke-opacity="0.35" stroke-width="2"/>`,
  );
}

/** Only examined ground is filled, so that the rest does not look weed-free. */
export function drawWeedMap(canvas: Canvas, { coverage, patches, points }: WeedMap): string[] {
  return [
    `<path d="${formatPathData(canvas, coverage.examinedGround)}" fill="${EXAMINED_GROUND_COLOR}"/>`,
    ...patches.map(
      ({ outline }) =>
        `<path d="${formatPathData(canvas, outline)}" fill="${WEED_COLOR}" fill-opacity="0.35"/>`,
    ),
    ...points
      .map(canvas.project)
      .map(
        ({ x, y }) =>
          `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${WEED_POINT_RADIUS}" fill="${WEED_COLOR}"/>`,
      ),
  ];
}

/** Rasterizes SVG `elements` as a PNG with a transparent background. */
export function renderCanvas(
  { width, height }: Canvas,
  elements: string[],
  maxSizePx: number,
): Promise<Uint8Array> {
  const convertToPixels = (length: number): number =>
    Math.max(1, Math.round((length * maxSizePx) / VIEW_SIZE));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" fill-rule="evenodd"
    width="${convertToPixels(width)}" height="${convertToPixels(height)}"
    viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">${elements.join("")}</svg>`;
  return sharp(Buffer.from(svg), { unlimited: true }).png().toBuffer();
}
