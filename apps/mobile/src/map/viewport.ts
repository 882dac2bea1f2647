import { type Bounds, type LatLng, projectToWorldPixel, unprojectWorldPixel } from "@cropmap/geo";
import type { MapCamera } from "../services/map-view.ts";

/** Position in dp from the map view's top-left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface MapLayout {
  width: number;
  height: number;
  /** The margins that the header, the panel and the system bars cover. */
  insets: { top: number; right: number; bottom: number; left: number };
}

export interface Viewport extends MapLayout {
  camera: MapCamera;
}

const FIT_MARGIN_RATIO = 0.09;
const MIN_VISIBLE_SIZE = 80;
const MAX_FIT_ZOOM = 20;

export function projectToScreen(
  position: LatLng,
  { camera, width, height }: Viewport,
): ScreenPoint {
  const pixel = projectToWorldPixel(position, camera.zoom);
  const center = projectToWorldPixel(camera.center, camera.zoom);
  return { x: pixel.x - center.x + width / 2, y: pixel.y - center.y + height / 2 };
}

export function offsetByPixels(position: LatLng, offset: ScreenPoint, zoom: number): LatLng {
  const pixel = projectToWorldPixel(position, zoom);
  return unprojectWorldPixel({ x: pixel.x + offset.x, y: pixel.y + offset.y }, zoom);
}

export function isOnScreen({ x, y }: ScreenPoint, { width, height }: MapLayout): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** The camera that shows `position` at the center of the uncovered part of the map. */
export function calculateCenteredCamera(
  position: LatLng,
  zoom: number,
  { insets }: MapLayout,
): MapCamera {
  const offset = { x: (insets.right - insets.left) / 2, y: (insets.bottom - insets.top) / 2 };
  return { center: offsetByPixels(position, offset, zoom), zoom };
}

export function getVisibleCenter({ camera, insets }: Viewport): LatLng {
  const offset = { x: (insets.left - insets.right) / 2, y: (insets.top - insets.bottom) / 2 };
  return offsetByPixels(camera.center, offset, camera.zoom);
}

/** The camera that fits `bounds` into the uncovered part of the map. */
export function calculateFittedCamera(
  [west, south, east, north]: Bounds,
  layout: MapLayout,
): MapCamera {
  const { width, height, insets } = layout;
  const northWest = projectToWorldPixel({ lat: north, lng: west }, 0);
  const southEast = projectToWorldPixel({ lat: south, lng: east }, 0);
  const visibleWidth = Math.max(MIN_VISIBLE_SIZE, width - insets.left - insets.right);
  const visibleHeight = Math.max(MIN_VISIBLE_SIZE, height - insets.top - insets.bottom);
  const scale = Math.min(
    visibleWidth / (southEast.x - northWest.x),
    visibleHeight / (southEast.y - northWest.y),
  );
  const zoom = Math.min(MAX_FIT_ZOOM, Math.log2(scale * (1 - 2 * FIT_MARGIN_RATIO)));
  const center = unprojectWorldPixel(
    { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 },
    0,
  );
  return calculateCenteredCamera(center, zoom, layout);
}
