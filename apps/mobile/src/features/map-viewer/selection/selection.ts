import type { ScoutNote } from "@cropmap/contracts/scout-note";
import type { LatLng } from "@cropmap/geo";
import { findNearest } from "../layers/geometry.ts";
import { type LayerData, listTargets, UNCLUSTERED_TARGET_COUNT } from "../layers/layer-data.ts";
import type { Target } from "../layers/targets.ts";

export interface Tap {
  position: LatLng;
  /** The ground distance that a fingertip covers at the zoom level of the tap. */
  radiusM: number;
}

export type Selection =
  ({ type: "point" } & Tap) | { type: "target"; target: Target } | { type: "note"; noteId: string };

export type TapResult = Selection | { type: "cluster" };

/** A marker takes the tap before the ground under it does. */
export function resolveTap(tap: Tap, layer: LayerData | undefined, notes: ScoutNote[]): TapResult {
  const { position, radiusM } = tap;
  const note = findNearest(notes, position, radiusM);
  if (note) return { type: "note", noteId: note.id };

  const targets = listTargets(layer);
  const largeTarget = findNearest(targets.slice(0, UNCLUSTERED_TARGET_COUNT), position, radiusM);
  if (largeTarget) return { type: "target", target: largeTarget };

  const target = findNearest(targets, position, radiusM);
  if (!target) return { type: "point", ...tap };
  const otherTargets = targets.filter((otherTarget) => otherTarget !== target);
  const hasNeighbor = findNearest(otherTargets, target, radiusM) !== null;
  return hasNeighbor ? { type: "cluster" } : { type: "target", target };
}

/** The position of a selected point or target. Null for a selected note. */
export function getSelectedPosition(selection: Selection | null): LatLng | null {
  if (selection?.type === "point") return selection.position;
  return selection?.type === "target" ? selection.target : null;
}
