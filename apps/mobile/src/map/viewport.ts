import { type Bounds, type LatLng, projectToWorldPixel, unprojectWorldPixel } from "@cropmap/geo";
import { clamp, maxBy } from "es-toolkit";
import type { MapCamera } from "../services/map-view.ts";

/** Position in dp from the map view's top-left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Controls that cover a bottom corner of the visible map. The size is measured from that corner. */
export interface CornerOverlay {
  width: number;
  height: number;
}

export interface MapLayout {
  width: number;
  height: number;
  /** The margins that the header, the panel and the system bars cover. */
  insets: { top: number; right: number; bottom: number; left: number };
  cornerOverlays?: readonly CornerOverlay[];
}

export interface Viewport extends MapLayout {
  camera: MapCamera;
}

/** Centered horizontally in the visible map. */
interface Rectangle {
  width: number;
  top: number;
  bottom: number;
}

const FIT_MARGIN_RATIO = 0.09;
/** Keeps a marker on the edge of the bounds clear of the header and the panel. */
const MIN_VERTICAL_MARGIN = 18;
const MIN_FIT_SIZE = 64;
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

/** Whether a view from `top` to `bottom` extends into the row of the corner overlays. */
export function overlapsCornerOverlays(
  top: number,
  bottom: number,
  { height, insets, cornerOverlays = [] }: MapLayout,
): boolean {
  const visibleBottom = height - insets.bottom;
  return (
    top < visibleBottom && cornerOverlays.some((overlay) => bottom > visibleBottom - overlay.height)
  );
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

/** The rectangles that no overlay covers. Each passes above some overlays and beside the others. */
function listFreeRectangles({
  width,
  height,
  insets,
  cornerOverlays = [],
}: MapLayout): Rectangle[] {
  const visibleWidth = width - insets.left - insets.right;
  const marginX = FIT_MARGIN_RATIO * visibleWidth;
  const marginY = Math.max(
    MIN_VERTICAL_MARGIN,
    FIT_MARGIN_RATIO * (height - insets.top - insets.bottom),
  );
  const bottomMargins = [
    marginY,
    ...cornerOverlays.map((overlay) => Math.max(marginY, overlay.height)),
  ];

  function getSideMargin(bottomMargin: number): number {
    const adjacentOverlays = cornerOverlays.filter((overlay) => overlay.height > bottomMargin);
    return Math.max(marginX, ...adjacentOverlays.map((overlay) => overlay.width));
  }

  // The top margin gives up to half of its height to a larger bottom margin.
  return bottomMargins.map((bottomMargin) => ({
    width: visibleWidth - 2 * getSideMargin(bottomMargin),
    top: insets.top + Math.max(MIN_VERTICAL_MARGIN, marginY / 2, 2 * marginY - bottomMargin),
    bottom: height - insets.bottom - bottomMargin,
  }));
}

/** The camera that shows `bounds` as large and as central as the insets and overlays allow. */
export function calculateFittedCamera(
  [west, south, east, north]: Bounds,
  layout: MapLayout,
): MapCamera {
  const { width, height, insets } = layout;
  const northWest = projectToWorldPixel({ lat: north, lng: west }, 0);
  const southEast = projectToWorldPixel({ lat: south, lng: east }, 0);
  const size = { x: southEast.x - northWest.x, y: southEast.y - northWest.y };

  function calculateScale(rectangle: Rectangle): number {
    return Math.min(
      Math.max(MIN_FIT_SIZE, rectangle.width) / size.x,
      Math.max(MIN_FIT_SIZE, rectangle.bottom - rectangle.top) / size.y,
      2 ** MAX_FIT_ZOOM,
    );
  }

  const rectangle = maxBy(listFreeRectangles(layout), calculateScale)!;
  const scale = calculateScale(rectangle);
  const left = (width + insets.left - insets.right - size.x * scale) / 2;
  const centeredTop = (height + insets.top - insets.bottom - size.y * scale) / 2;
  const top = clamp(centeredTop, rectangle.top, rectangle.bottom - size.y * scale);
  const zoom = Math.log2(scale);
  const offset = { x: width / 2 - left, y: height / 2 - top };
  return { center: offsetByPixels({ lat: north, lng: west }, offset, zoom), zoom };
}
