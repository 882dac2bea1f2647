import type { FramePoint } from "./heading-frame.ts";
import type { Interval } from "./intervals.ts";

/** The intersection of a polygon with a band that is parallel to the heading. */
export interface Strip {
  acrossM: number;
  /** Where the band's center line is inside the polygon. */
  interior: Interval[];
  /** The extent of each polygon edge within the band. */
  edges: Interval[];
}

export interface StripLayout {
  spacingM: number;
  halfWidthM: number;
  /** The number of strips for a polygon that is `widthM` wide across the heading. */
  countStrips: (widthM: number) => number;
}

/** `low.acrossM` must not exceed `high.acrossM`. */
function intersectEdge(low: FramePoint, high: FramePoint, acrossM: number): number {
  if (acrossM <= low.acrossM) return low.alongM;
  if (acrossM >= high.acrossM) return high.alongM;
  const fraction = (acrossM - low.acrossM) / (high.acrossM - low.acrossM);
  return low.alongM + (high.alongM - low.alongM) * fraction;
}

/** Applies the even-odd rule. */
function pairCrossings(crossingsM: number[]): Interval[] {
  crossingsM.sort((a, b) => a - b);
  const intervals: Interval[] = [];
  for (let index = 1; index < crossingsM.length; index += 2) {
    intervals.push({ startM: crossingsM[index - 1], endM: crossingsM[index] });
  }
  return intervals;
}

function measureAcrossExtent(ring: FramePoint[]): { centerM: number; widthM: number } {
  let minM = Infinity;
  let maxM = -Infinity;
  for (const { acrossM } of ring) {
    if (acrossM < minM) minM = acrossM;
    if (acrossM > maxM) maxM = acrossM;
  }
  return { centerM: (minM + maxM) / 2, widthM: maxM - minM };
}

/**
 * Cuts a polygon with closed `rings` into evenly spaced strips, centered on it.
 * Each edge visits only the strips that it touches.
 */
export function cutIntoStrips(rings: FramePoint[][], layout: StripLayout): Strip[] {
  const { spacingM, halfWidthM } = layout;
  const { centerM, widthM } = measureAcrossExtent(rings[0]);
  const stripCount = layout.countStrips(widthM);
  const firstAcrossM = centerM - ((stripCount - 1) * spacingM) / 2;
  const bands: { acrossM: number; crossingsM: number[]; edges: Interval[] }[] = [];
  for (let index = 0; index < stripCount; index++) {
    bands.push({ acrossM: firstAcrossM + index * spacingM, crossingsM: [], edges: [] });
  }

  function addEdge(low: FramePoint, high: FramePoint): void {
    const firstIndex = Math.max(0, Math.ceil((low.acrossM - halfWidthM - firstAcrossM) / spacingM));
    for (let index = firstIndex; index < stripCount; index++) {
      const { acrossM, crossingsM, edges } = bands[index];
      if (acrossM - halfWidthM > high.acrossM) break;
      const entryM = intersectEdge(low, high, acrossM - halfWidthM);
      const exitM = intersectEdge(low, high, acrossM + halfWidthM);
      edges.push(
        entryM < exitM ? { startM: entryM, endM: exitM } : { startM: exitM, endM: entryM },
      );
      if (low.acrossM <= acrossM && acrossM < high.acrossM) {
        crossingsM.push(intersectEdge(low, high, acrossM));
      }
    }
  }

  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      if (start.acrossM < end.acrossM) addEdge(start, end);
      else addEdge(end, start);
    }
  }
  return bands.map(({ acrossM, crossingsM, edges }) => ({
    acrossM,
    interior: pairCrossings(crossingsM),
    edges,
  }));
}
