import type { LocalPoint } from "@cropmap/geo";
import { getTerrainHeightM, type Terrain } from "../terrain/terrain.ts";
import { calculateViewRay, type Camera, projectPoint, type WorldPoint } from "./camera.ts";
import type { ImagePoint } from "./lens.ts";

const MAX_INTERSECTION_ITERATION_COUNT = 12;
const INTERSECTION_TOLERANCE_M = 0.001;
/** The descent of a ray near the horizon is raised to this, so that it intersects the terrain. */
const MIN_RAY_DESCENT = 0.1;
/** Bounds the secant step where the terrain runs almost parallel to the ray. */
const MIN_CLEARANCE_SLOPE = 0.5;

/** Returns the terrain point that `pixel` shows, by the secant method on the ray's clearance. */
export function backProjectPixel(camera: Camera, terrain: Terrain, pixel: ImagePoint): WorldPoint {
  const { center } = camera;
  const ray = calculateViewRay(camera, pixel);
  const descent = Math.max(-ray.upM, MIN_RAY_DESCENT);
  const point = { eastM: 0, northM: 0, upM: getTerrainHeightM(terrain, center) };
  let previousClearanceM = 0;
  let stepM = 0;
  for (let iteration = 0; iteration < MAX_INTERSECTION_ITERATION_COUNT; iteration++) {
    point.upM += stepM;
    const depthM = (center.upM - point.upM) / descent;
    point.eastM = center.eastM + ray.eastM * depthM;
    point.northM = center.northM + ray.northM * depthM;
    const clearanceM = point.upM - getTerrainHeightM(terrain, point);
    if (Math.abs(clearanceM) < INTERSECTION_TOLERANCE_M) break;
    const slope = iteration === 0 ? 1 : (clearanceM - previousClearanceM) / stepM;
    stepM = -clearanceM / Math.max(slope, MIN_CLEARANCE_SLOPE);
    previousClearanceM = clearanceM;
  }
  return point;
}

/** The inverse of `backProjectPixel`. Null where `projectPoint` is. */
export function projectGroundPoint(
  camera: Camera,
  terrain: Terrain,
  point: LocalPoint,
): ImagePoint | null {
  return projectPoint(camera, getTerrainPoint(terrain, point));
}

export function getTerrainPoint(terrain: Terrain, point: LocalPoint): WorldPoint {
  return { eastM: point.eastM, northM: point.northM, upM: getTerrainHeightM(terrain, point) };
}

/** The ground outline of a photo: its corners and edge midpoints, clockwise from the top left. */
export function calculateFootprint(camera: Camera, terrain: Terrain): WorldPoint[] {
  const { widthPx, heightPx } = camera.lens;
  const columns = [0, 0.5, 1, 1, 1, 0.5, 0, 0];
  const rows = [0, 0, 0, 0.5, 1, 1, 1, 0.5];
  return columns.map((column, index) =>
    backProjectPixel(camera, terrain, { x: column * widthPx, y: rows[index] * heightPx }),
  );
}

export function calculateFlyingHeightM({ center }: Camera, terrain: Terrain): number {
  return center.upM - getTerrainHeightM(terrain, center);
}

/** Ground sampling distance straight below the camera, in meters per pixel. */
export function calculateGsdM(camera: Camera, terrain: Terrain): number {
  return calculateFlyingHeightM(camera, terrain) / camera.lens.focalXPx;
}

export function calculateFootprintShortSideM(camera: Camera, terrain: Terrain): number {
  return calculateGsdM(camera, terrain) * Math.min(camera.lens.widthPx, camera.lens.heightPx);
}
