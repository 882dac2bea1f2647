import {
  type Bounds,
  getBounds,
  getTileBounds,
  type LatLng,
  listTilesInBounds,
  type TileCoordinate,
  toLatLng,
} from "@cropmap/geo";
import type { Polygon, Position } from "geojson";
import {
  calculateFittedCamera,
  offsetByPixels,
  projectToScreen,
  type Viewport,
} from "../../map/viewport.ts";

/** Edge length of a thumbnail's coordinate system, and the least resolution of its imagery. */
export const THUMBNAIL_SIZE = 200;

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface ThumbnailLayout {
  viewport: Viewport;
  boundaryPath: string;
  basemapTiles: { tile: TileCoordinate; rectangle: Rectangle }[];
}

const LAYOUT = {
  width: THUMBNAIL_SIZE,
  height: THUMBNAIL_SIZE,
  insets: { top: 4, right: 4, bottom: 4, left: 4 },
};

export function createThumbnailViewport(bounds: Bounds): Viewport {
  return { ...LAYOUT, camera: calculateFittedCamera(bounds, LAYOUT) };
}

export function projectBounds([west, south, east, north]: Bounds, viewport: Viewport): Rectangle {
  const { x, y } = projectToScreen({ lat: north, lng: west }, viewport);
  const southEast = projectToScreen({ lat: south, lng: east }, viewport);
  return { x, y, width: southEast.x - x, height: southEast.y - y };
}

function createRingPath(ring: Position[], viewport: Viewport): string {
  const points = ring.map((position) => projectToScreen(toLatLng(position), viewport));
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}Z`;
}

/** The view includes `homePoint`, which may lie outside `boundary`. */
export function calculateThumbnailLayout(boundary: Polygon, homePoint?: LatLng): ThumbnailLayout {
  const bounds = getBounds(boundary.coordinates[0].map(toLatLng).concat(homePoint ?? []));
  const viewport = createThumbnailViewport(bounds);
  const { camera } = viewport;
  const halfSize = THUMBNAIL_SIZE / 2;
  const northWest = offsetByPixels(camera.center, { x: -halfSize, y: -halfSize }, camera.zoom);
  const southEast = offsetByPixels(camera.center, { x: halfSize, y: halfSize }, camera.zoom);
  const tiles = listTilesInBounds(
    [northWest.lng, southEast.lat, southEast.lng, northWest.lat],
    Math.ceil(camera.zoom),
  );
  return {
    viewport,
    boundaryPath: boundary.coordinates.map((ring) => createRingPath(ring, viewport)).join(""),
    basemapTiles: tiles.map((tile) => ({
      tile,
      rectangle: projectBounds(getTileBounds(tile), viewport),
    })),
  };
}
