import { type LocalPoint, toRadians } from "@cropmap/geo";

/** Position along a heading, and across it to the right. */
export interface FramePoint {
  alongM: number;
  acrossM: number;
}

export interface HeadingFrame {
  toFrame: (point: LocalPoint) => FramePoint;
  toLocal: (alongM: number, acrossM: number) => LocalPoint;
}

export function createHeadingFrame(headingDeg: number): HeadingFrame {
  const sin = Math.sin(toRadians(headingDeg));
  const cos = Math.cos(toRadians(headingDeg));
  return {
    toFrame: ({ eastM, northM }) => ({
      alongM: eastM * sin + northM * cos,
      acrossM: eastM * cos - northM * sin,
    }),
    toLocal: (alongM, acrossM) => ({
      eastM: alongM * sin + acrossM * cos,
      northM: alongM * cos - acrossM * sin,
    }),
  };
}
