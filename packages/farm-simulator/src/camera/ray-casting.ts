import { type LatLng, toRadians } from "@cropmap/geo";
import type { Landscape } from "../landscape/landscape.ts";
import {
  calculateGroundScale,
  type Point,
  projectToPlane,
  unprojectFromPlane,
} from "../landscape/plane.ts";
import { calculateElevationM } from "../landscape/terrain.ts";
import { type Camera, getFocalLengthPx, type Pixel } from "./cameras.ts";
import type { CameraPose } from "./capture.ts";

const UNDISTORTION_ITERATION_COUNT = 6;
const MAX_TERRAIN_ITERATION_COUNT = 12;
const TERRAIN_TOLERANCE_M = 0.0005;

/** Returns a function that intersects a pixel's ray with the terrain, by fixed-point iteration. */
export function createRayCaster(
  { options }: Landscape,
  camera: Camera,
  pose: CameraPose,
): (pixel: Pixel) => Point {
  const origin = projectToPlane(pose.position);
  const groundScale = calculateGroundScale(origin);
  const nadirDepthM = pose.elevationM - calculateElevationM(options, origin.x, origin.y);
  const [rightTilt, forwardTilt, yaw] = [pose.rightTiltDeg, pose.forwardTiltDeg, pose.yawDeg]
    .map(toRadians)
    .map((angleRad) => ({ cos: Math.cos(angleRad), sin: Math.sin(angleRad) }));

  return (pixel) => {
    const ray = undistortPixel(camera, pixel);
    const right = ray.x * rightTilt.cos + rightTilt.sin;
    const axial = rightTilt.cos - ray.x * rightTilt.sin;
    const forward = axial * forwardTilt.sin - ray.y * forwardTilt.cos;
    const down = axial * forwardTilt.cos + ray.y * forwardTilt.sin;
    const slopeX = (right * yaw.cos + forward * yaw.sin) / down / groundScale.x;
    const slopeY = (right * yaw.sin - forward * yaw.cos) / down / groundScale.y;

    let depthM = nadirDepthM;
    for (let iteration = 0; iteration < MAX_TERRAIN_ITERATION_COUNT; iteration++) {
      const previousDepthM = depthM;
      depthM =
        pose.elevationM -
        calculateElevationM(options, origin.x + slopeX * depthM, origin.y + slopeY * depthM);
      if (Math.abs(depthM - previousDepthM) < TERRAIN_TOLERANCE_M) break;
    }
    return { x: origin.x + slopeX * depthM, y: origin.y + slopeY * depthM };
  };
}

/** The true ground position that `pixel` shows. */
export function projectToGround(
  landscape: Landscape,
  camera: Camera,
  pose: CameraPose,
  pixel: Pixel,
): LatLng {
  return unprojectFromPlane(createRayCaster(landscape, camera, pose)(pixel));
}

/** Normalized pinhole coordinates of `pixel`. */
function undistortPixel(camera: Camera, pixel: Pixel): Point {
  const focalLengthPx = getFocalLengthPx(camera);
  const x = (pixel.x - camera.widthPx / 2) / focalLengthPx;
  const y = (pixel.y - camera.heightPx / 2) / focalLengthPx;
  let scale = 1;
  for (let iteration = 0; iteration < UNDISTORTION_ITERATION_COUNT; iteration++) {
    const radiusSquared = (x * x + y * y) * scale * scale;
    scale = 1 / (1 + radiusSquared * (camera.k1 + camera.k2 * radiusSquared));
  }
  return { x: x * scale, y: y * scale };
}
