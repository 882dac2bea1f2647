/** One capture mode of a camera. The image's width lies across the flight line. */
export interface Camera {
  sensorWidthMm: number;
  sensorHeightMm: number;
  /** The physical focal length, not the 35 mm equivalent. */
  focalLengthMm: number;
  widthPx: number;
  heightPx: number;
  minIntervalSeconds: number;
  /** All files that one capture writes to the memory card. */
  bytesPerCapture: number;
}

/** The ground that one nadir photo covers. */
export interface Footprint {
  widthM: number;
  heightM: number;
}

export function calculateFootprint(camera: Camera, altitudeM: number): Footprint {
  return {
    widthM: (camera.sensorWidthMm * altitudeM) / camera.focalLengthMm,
    heightM: (camera.sensorHeightMm * altitudeM) / camera.focalLengthMm,
  };
}

export function calculateGsdCm(camera: Camera, altitudeM: number): number {
  return (calculateFootprint(camera, altitudeM).widthM * 100) / camera.widthPx;
}
