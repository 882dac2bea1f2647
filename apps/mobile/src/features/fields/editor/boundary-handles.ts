import type { LatLng } from "@cropmap/geo";
import {
  isOnScreen,
  projectToScreen,
  type ScreenPoint,
  type Viewport,
} from "../../../map/viewport.ts";
import type { BoundaryDraft, VertexAddress } from "./boundary-draft.ts";

export interface BoundaryHandle {
  kind: "selected" | "vertex" | "midpoint";
  /** For a midpoint, the address of the vertex that dragging it inserts. */
  address: VertexAddress;
  position: LatLng;
}

/** A midpoint needs more room, or it would take the tap that is meant to add the next corner. */
const MIN_HANDLE_SPACING = { selected: 24, vertex: 24, midpoint: 44 };

/** Vertices first, then edge midpoints. */
export function listHandles({ rings, selection }: BoundaryDraft): BoundaryHandle[] {
  const vertices: BoundaryHandle[] = [];
  const midpoints: BoundaryHandle[] = [];
  rings.forEach((ring, ringIndex) => {
    ring.forEach((position, vertexIndex) => {
      const isSelected =
        selection?.ringIndex === ringIndex && selection.vertexIndex === vertexIndex;
      vertices.push({
        kind: isSelected ? "selected" : "vertex",
        address: { ringIndex, vertexIndex },
        position,
      });
      if (ring.length < 3) return;
      const next = ring[(vertexIndex + 1) % ring.length];
      midpoints.push({
        kind: "midpoint",
        address: { ringIndex, vertexIndex: vertexIndex + 1 },
        position: { lat: (position.lat + next.lat) / 2, lng: (position.lng + next.lng) / 2 },
      });
    });
  });
  return [...vertices, ...midpoints];
}

/** The visible handles that are `MIN_HANDLE_SPACING` apart. Zooming in selects more of them. */
export function selectTouchableHandles(
  handles: BoundaryHandle[],
  viewport: Viewport,
): BoundaryHandle[] {
  const touchableHandles: BoundaryHandle[] = [];
  const occupiedPoints: ScreenPoint[] = [];
  for (const handle of handles) {
    const point = projectToScreen(handle.position, viewport);
    if (!isOnScreen(point, viewport)) continue;
    if (
      occupiedPoints.some(
        ({ x, y }) => Math.hypot(x - point.x, y - point.y) < MIN_HANDLE_SPACING[handle.kind],
      )
    )
      continue;
    touchableHandles.push(handle);
    occupiedPoints.unshift(point);
  }
  return touchableHandles;
}
