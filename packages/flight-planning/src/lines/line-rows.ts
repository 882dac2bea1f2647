import type { CaptureGeometry } from "../capture-geometry.ts";
import type { FramePoint } from "./heading-frame.ts";
import { type Interval, mergeIntervals, subtractIntervals } from "./intervals.ts";
import { cutIntoStrips } from "./strips.ts";

/** Undirected collinear lines, each a whole number of photo intervals long. */
export interface LineRow {
  acrossM: number;
  lines: Interval[];
}

/** Alignment needs neighboring photos in both directions, even on the smallest field. */
const MIN_MAPPING_ROW_COUNT = 2;
const MIN_PHOTOS_PER_MAPPING_LINE = 3;

/** Stopping and restarting takes longer than photographing a gap of this many photo intervals. */
const MAX_BRIDGED_INTERVAL_COUNT = 2;

/** Distance between a sample's footprint and the boundary, which keeps headland rows out. */
const SAMPLING_EDGE_MARGIN_M = 10;

function resizeInterval({ startM, endM }: Interval, lengthM: number): Interval {
  return { startM: (startM + endM - lengthM) / 2, endM: (startM + endM + lengthM) / 2 };
}

/** The extension at each edge that puts the edge into the second photo too. Zero from 67 % overlap. */
function calculateEdgePaddingM(stepM: number, footprintM: number): number {
  return Math.max(0, 1.5 * stepM - footprintM / 2);
}

/** Every point of the polygon is within half a line spacing and half a photo interval of a photo. */
export function createMappingRows(rings: FramePoint[][], geometry: CaptureGeometry): LineRow[] {
  const { lineSpacingM, photoIntervalM, footprint } = geometry;
  const acrossPaddingM = calculateEdgePaddingM(lineSpacingM, footprint.widthM);
  const alongPaddingM = calculateEdgePaddingM(photoIntervalM, footprint.heightM);
  const maxGapM = MAX_BRIDGED_INTERVAL_COUNT * photoIntervalM;

  function roundUpToPhotos(interval: Interval): Interval {
    const lengthM = interval.endM - interval.startM + 2 * alongPaddingM;
    const photoCount = Math.max(MIN_PHOTOS_PER_MAPPING_LINE, Math.ceil(lengthM / photoIntervalM));
    return resizeInterval(interval, photoCount * photoIntervalM);
  }

  return cutIntoStrips(rings, {
    spacingM: lineSpacingM,
    halfWidthM: lineSpacingM / 2,
    countStrips: (widthM) =>
      Math.max(MIN_MAPPING_ROW_COUNT, Math.ceil((widthM + 2 * acrossPaddingM) / lineSpacingM)),
  }).map(({ acrossM, interior, edges }) => ({
    acrossM,
    lines: mergeIntervals(interior.concat(edges), maxGapM).map(roundUpToPhotos),
  }));
}

/** `scale` shrinks the clearance from the boundary and the row spacing. */
function placeSamples(rings: FramePoint[][], geometry: CaptureGeometry, scale: number): LineRow[] {
  const { lineSpacingM, photoIntervalM, footprint } = geometry;
  const acrossClearanceM = (footprint.widthM / 2 + SAMPLING_EDGE_MARGIN_M) * scale;
  const alongClearanceM = (footprint.heightM / 2 + SAMPLING_EDGE_MARGIN_M) * scale;
  const spacingM = lineSpacingM * scale;

  function addClearance({ startM, endM }: Interval): Interval {
    return { startM: startM - alongClearanceM, endM: endM + alongClearanceM };
  }

  function fitSamples(interval: Interval): Interval {
    const sampleCount = Math.floor((interval.endM - interval.startM) / photoIntervalM) + 1;
    return resizeInterval(interval, sampleCount * photoIntervalM);
  }

  return cutIntoStrips(rings, {
    spacingM,
    halfWidthM: acrossClearanceM,
    countStrips: (widthM) => Math.ceil((widthM - 2 * acrossClearanceM) / spacingM),
  }).map(({ acrossM, interior, edges }) => {
    const excluded = mergeIntervals(edges.map(addClearance), 0);
    const allowed = interior.flatMap((interval) => subtractIntervals(interval, excluded));
    return { acrossM, lines: allowed.map(fitSamples) };
  });
}

/** Drops empty rows, and rows closer than `minSpacingM` to the previous one. */
function thinRows(rows: LineRow[], minSpacingM: number): LineRow[] {
  const toleranceM = 0.001;
  let previousAcrossM = -Infinity;
  return rows.filter(({ acrossM, lines }) => {
    if (lines.length === 0 || acrossM - previousAcrossM < minSpacingM - toleranceM) return false;
    previousAcrossM = acrossM;
    return true;
  });
}

/** A field that is too narrow for the edge margin is sampled with the largest margin that fits. */
export function createSamplingRows(rings: FramePoint[][], geometry: CaptureGeometry): LineRow[] {
  for (let scale = 1; scale > 0.001; scale /= 2) {
    const rows = thinRows(placeSamples(rings, geometry, scale), geometry.lineSpacingM);
    if (rows.length > 0) return rows;
  }
  throw new RangeError("boundary has no interior to sample");
}
