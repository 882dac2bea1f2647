import {
  CAMERAS,
  createLandscape,
  createPhotoRenderer,
  createRectangle,
  FARM_CENTER,
  planCaptures,
  resizeCamera,
} from "@cropmap/farm-simulator";

const CAMERA = resizeCamera(CAMERAS["mini-4-pro"], 720);
const MINIMUM_OVERLAP = { type: "grid", frontOverlapPct: 60, sideOverlapPct: 60 };

/** The files of a flight over `widthM` by `lengthM` of the simulated farm, and its ground truth. */
export async function simulateFlight({
  widthM,
  lengthM,
  center = FARM_CENTER,
  landscape = createLandscape(),
  namePrefix = "photo",
  ...options
}) {
  const captures = planCaptures({
    landscape,
    camera: CAMERA,
    pattern: MINIMUM_OVERLAP,
    area: createRectangle(center, widthM, lengthM),
    ...options,
  });
  const photosById = new Map(
    captures.map((capture, index) => [`${namePrefix}-${index}`, { camera: CAMERA, capture }]),
  );
  const renderer = createPhotoRenderer(landscape);
  const files = await Array.fromAsync(photosById, async ([photoId, photo]) => ({
    photoId,
    bytes: await renderer.renderPhoto({ ...photo, band: "rgb" }),
  }));
  return { files, truth: { landscape, photosById } };
}
