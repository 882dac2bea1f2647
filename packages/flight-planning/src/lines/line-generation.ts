import type { FlightPattern } from "@cropmap/contracts/mission-plan";
import type { LocalPoint } from "@cropmap/geo";
import type { CaptureGeometry } from "../capture-geometry.ts";
import type { FlightLine } from "./flight-line.ts";
import { createHeadingFrame } from "./heading-frame.ts";
import { orderLines } from "./line-order.ts";
import { createMappingRows, createSamplingRows } from "./line-rows.ts";

export interface Survey {
  /** Closed rings: the outer boundary, then the holes. */
  rings: LocalPoint[][];
  home: LocalPoint;
  pattern: FlightPattern;
  geometry: CaptureGeometry;
}

const ROW_FACTORIES = { mapping: createMappingRows, point_sampling: createSamplingRows };

/** Returns the lines in flight order. They are parallel or antiparallel to `headingDeg`. */
export function generateLines(survey: Survey, headingDeg: number): FlightLine[] {
  const { toFrame, toLocal } = createHeadingFrame(headingDeg);
  const rings = survey.rings.map((ring) => ring.map(toFrame));
  const rows = ROW_FACTORIES[survey.pattern](rings, survey.geometry);
  return orderLines(rows, toFrame(survey.home)).map(({ acrossM, entryM, exitM }) => ({
    start: toLocal(entryM, acrossM),
    end: toLocal(exitM, acrossM),
    photoCount: Math.round(Math.abs(exitM - entryM) / survey.geometry.photoIntervalM),
  }));
}
