import { createLocalProjection, createPolygon } from "../src/index.ts";

export const IOWA = { lat: 41.59, lng: -93.62 };

export function createRing(offsetsM: number[][], origin = IOWA) {
  const projection = createLocalProjection(origin);
  return offsetsM.map(([eastM, northM]) => projection.toLatLng({ eastM, northM }));
}

export function createSquareRing(areaHa: number, center = IOWA) {
  const halfM = Math.sqrt(areaHa * 10_000) / 2;
  return createRing(
    [
      [-halfM, -halfM],
      [halfM, -halfM],
      [halfM, halfM],
      [-halfM, halfM],
    ],
    center,
  );
}

export function createSquare(areaHa: number, center = IOWA) {
  return createPolygon(createSquareRing(areaHa, center));
}
