import { createLocalProjection, createPolygon, getOpenRings, type LatLng } from "@cropmap/geo";
import type { Polygon } from "geojson";

export interface VertexAddress {
  /** 0 is the outer ring; the others are holes. */
  ringIndex: number;
  vertexIndex: number;
}

/** A boundary being edited. It may be incomplete or invalid. */
export interface BoundaryDraft {
  rings: LatLng[][];
  selection: VertexAddress | null;
  /** The state that undo restores; null while the boundary is unchanged. */
  previous: BoundaryDraft | null;
}

export type BoundaryAction =
  | { type: "add"; position: LatLng }
  | { type: "insert"; address: VertexAddress; position: LatLng }
  | { type: "select"; address: VertexAddress }
  | { type: "startMove"; address: VertexAddress }
  | { type: "moveSelected"; position: LatLng }
  | { type: "removeSelected" }
  | { type: "undo" };

export function createBoundaryDraft(boundary: Polygon | undefined): BoundaryDraft {
  return { rings: boundary ? getOpenRings(boundary) : [[]], selection: null, previous: null };
}

export function getDraftPolygon([outerRing, ...holes]: LatLng[][]): Polygon {
  return createPolygon(outerRing, holes);
}

function spliceRing(
  rings: LatLng[][],
  { ringIndex, vertexIndex }: VertexAddress,
  deleteCount: number,
  insertedVertices: LatLng[],
): LatLng[][] {
  return rings.map((ring, index) =>
    index === ringIndex
      ? [
          ...ring.slice(0, vertexIndex),
          ...insertedVertices,
          ...ring.slice(vertexIndex + deleteCount),
        ]
      : ring,
  );
}

/** The index at which inserting `position` lengthens the ring least. */
function findCheapestInsertionIndex(ring: LatLng[], position: LatLng): number {
  const offsets = ring.map(createLocalProjection(position).toLocal);
  const addedLengthsM = offsets.map((start, index) => {
    const end = offsets[(index + 1) % offsets.length];
    const edgeLengthM = Math.hypot(end.eastM - start.eastM, end.northM - start.northM);
    return Math.hypot(start.eastM, start.northM) + Math.hypot(end.eastM, end.northM) - edgeLengthM;
  });
  return addedLengthsM.indexOf(Math.min(...addedLengthsM)) + 1;
}

/** Drawing continues from the last vertex while it is selected; otherwise the nearest edge is split. */
function getAdditionIndex(
  { rings: [outerRing], selection }: BoundaryDraft,
  position: LatLng,
): number {
  const isDrawing = selection?.ringIndex === 0 && selection.vertexIndex === outerRing.length - 1;
  return isDrawing || outerRing.length < 3
    ? outerRing.length
    : findCheapestInsertionIndex(outerRing, position);
}

function insertVertex(
  draft: BoundaryDraft,
  address: VertexAddress,
  position: LatLng,
): BoundaryDraft {
  return {
    rings: spliceRing(draft.rings, address, 0, [position]),
    selection: address,
    previous: draft,
  };
}

/** A hole that is left with fewer than 3 vertices is removed. */
function removeVertex(draft: BoundaryDraft, address: VertexAddress): BoundaryDraft {
  const rings = spliceRing(draft.rings, address, 1, []).filter(
    (ring, index) => index === 0 || ring.length >= 3,
  );
  return { rings, selection: null, previous: draft };
}

export function reduceBoundaryDraft(draft: BoundaryDraft, action: BoundaryAction): BoundaryDraft {
  const { rings, selection } = draft;
  switch (action.type) {
    case "add":
      return insertVertex(
        draft,
        { ringIndex: 0, vertexIndex: getAdditionIndex(draft, action.position) },
        action.position,
      );
    case "insert":
      return insertVertex(draft, action.address, action.position);
    case "select":
      return { ...draft, selection: action.address };
    case "startMove":
      return { rings, selection: action.address, previous: draft };
    case "moveSelected":
      return selection
        ? { ...draft, rings: spliceRing(rings, selection, 1, [action.position]) }
        : draft;
    case "removeSelected":
      return selection ? removeVertex(draft, selection) : draft;
    case "undo":
      return draft.previous ?? draft;
  }
}
