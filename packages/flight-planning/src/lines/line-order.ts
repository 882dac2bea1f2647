import type { FramePoint } from "./heading-frame.ts";
import type { LineRow } from "./line-rows.ts";

/** A line that is flown from `entryM` to `exitM`. */
export interface DirectedLine {
  acrossM: number;
  entryM: number;
  exitM: number;
}

interface Candidate extends DirectedLine {
  rowIndex: number;
  lineIndex: number;
  squaredDistanceM2: number;
}

interface Tour {
  lines: DirectedLine[];
  transitM: number;
}

/** The starting end changes a tour by about one line's length, which is negligible on a long tour. */
const MAX_COMPARED_LINE_COUNT = 60;

/** Returns the line of a row whose end is nearest to `from`, or `best` if that is nearer. */
function findNearerLine(
  rows: LineRow[],
  rowIndex: number,
  from: FramePoint,
  best: Candidate | null,
): Candidate | null {
  const { acrossM, lines } = rows[rowIndex];
  let nearest = best;
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    const { startM, endM } = lines[lineIndex];
    const isForward = from.alongM <= (startM + endM) / 2;
    const entryM = isForward ? startM : endM;
    const alongOffsetM = entryM - from.alongM;
    const acrossOffsetM = acrossM - from.acrossM;
    const squaredDistanceM2 = alongOffsetM * alongOffsetM + acrossOffsetM * acrossOffsetM;
    if (!nearest || squaredDistanceM2 < nearest.squaredDistanceM2) {
      const exitM = isForward ? endM : startM;
      nearest = { acrossM, entryM, exitM, rowIndex, lineIndex, squaredDistanceM2 };
    }
  }
  return nearest;
}

/** Prefers the current and adjacent rows, so that a sweep never skips a line that it must return to. */
function findNextLine(rows: LineRow[], previous: Candidate): Candidate | null {
  const { rowIndex } = previous;
  const from = { alongM: previous.exitM, acrossM: previous.acrossM };
  let best = findNearerLine(rows, rowIndex, from, null);
  for (let offset = 1; offset < rows.length; offset++) {
    if (rowIndex >= offset) best = findNearerLine(rows, rowIndex - offset, from, best);
    if (rowIndex + offset < rows.length) best = findNearerLine(rows, rowIndex + offset, from, best);
    if (best) break;
  }
  return best;
}

/** The nearest-neighbor tour from `home` through `first`, and its distance between lines. */
function planTour(lineRows: LineRow[], first: Candidate, home: FramePoint): Tour {
  const rows = lineRows.map((row) => ({ acrossM: row.acrossM, lines: row.lines.slice() }));
  const lines: DirectedLine[] = [];
  let { alongM, acrossM } = home;
  let transitM = 0;
  for (let next: Candidate | null = first; next; next = findNextLine(rows, next)) {
    lines.push(next);
    rows[next.rowIndex].lines.splice(next.lineIndex, 1);
    transitM += Math.hypot(next.entryM - alongM, next.acrossM - acrossM);
    alongM = next.exitM;
    acrossM = next.acrossM;
  }
  return { lines, transitM: transitM + Math.hypot(home.alongM - alongM, home.acrossM - acrossM) };
}

/**
 * Orders lines by nearest neighbor, from the better end of the outer line that is nearest to `home`.
 * This gives a boustrophedon on a convex field, and one lobe after another on a concave field.
 */
export function orderLines(lineRows: LineRow[], home: FramePoint): DirectedLine[] {
  const rows = lineRows.filter((row) => row.lines.length > 0);
  const first = findNearerLine(rows, rows.length - 1, home, findNearerLine(rows, 0, home, null));
  if (!first) return [];
  const fromNearEnd = planTour(rows, first, home);
  if (fromNearEnd.lines.length > MAX_COMPARED_LINE_COUNT) return fromNearEnd.lines;
  const fromFarEnd = planTour(rows, { ...first, entryM: first.exitM, exitM: first.entryM }, home);
  return fromFarEnd.transitM < fromNearEnd.transitM ? fromFarEnd.lines : fromNearEnd.lines;
}
