export { getBandPose } from "./camera/band-photo.ts";
export {
  type Camera,
  CAMERAS,
  getFocalLengthPx,
  type Pixel,
  resizeCamera,
} from "./camera/cameras.ts";
export {
  type AircraftState,
  type CameraPose,
  type Capture,
  type CaptureErrors,
  type CaptureTags,
  createCapture,
  NO_CAPTURE_ERRORS,
} from "./camera/capture.ts";
export * from "./camera/photo-renderer.ts";
export { projectToGround } from "./camera/ray-casting.ts";
export { addJpegTags } from "./camera/rgb-photo.ts";
export { MIN_CAMERA_HEIGHT_M } from "./camera/view-mesh.ts";
export * from "./flight.ts";
export * from "./landscape/index.ts";
export * from "./map-tiles.ts";
