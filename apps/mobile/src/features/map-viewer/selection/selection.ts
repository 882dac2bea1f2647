import type { ScoutNote } from "@cropmap/contracts/scout-note";
import type { LatLng } from "@cropmap/geo";
import { findNearest } from "../layers/geometry.ts";
import { type LayerData, listTargets, NUMBERED_TARGET_COUNT } from "../layers/layer-data.ts";
import type { Target } from "../layers/targets.ts";

export interface Tap {
  position: LatLng;
  /** The radius of a touch target on the ground, at the zoom level of the tap. */
  radiusM: number;
}

export type Selection =
  ({ type: "point" } & Tap) | { type: "target"; target: Target } | { type: "note"; noteId: string };

/** A marker has priority over the ground under it. */
export function resolveTap(tap: Tap, layer: LayerData | undefined, notes: ScoutNote[]): Selection {
  const { position, radiusM } = tap;
  const note = findNearest(notes, position, radiusM);
  if (note) return { type: "note", noteId: note.id };

  const targets = listTargets(layer);
  // A dot has half the radius, so that the ground between many dots can still be tapped.
  const target =
    findNearest(targets.slice(0, NUMBERED_TARGET_COUNT), position, radiusM) ??
    findNearest(targets, position, radiusM / 2);
  return target ? { type: "target", target } : { type: "point", ...tap };
}

/** The position of a selected point or target. Null for a selected note. */
export function getSelectedPosition(selection: Selection | null): LatLng | null {
  if (selection?.type === "point") return selection.position;
  return selection?.type === "target" ? selection.target : null;
}
