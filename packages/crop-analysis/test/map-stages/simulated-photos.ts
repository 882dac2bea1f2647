import { CAMERAS, createPhotoRenderer, resizeCamera } from "@cropmap/farm-simulator";
import { createMemoryStore } from "../../../photogrammetry/test/support/memory-store.ts";
import { groupPhotos, preparePhoto } from "../../src/map-stages/index.ts";

const RGB_CAMERA = resizeCamera(CAMERAS["mavic-3m"], 660);
export const BAND_CAMERA = resizeCamera(CAMERAS["mavic-3m-bands"], 648);

/** Returns the files' bytes by photo ID, such as "red-0". */
export async function renderPhotos(landscape, captures, bands) {
  const { renderPhoto } = createPhotoRenderer(landscape);
  const files = {};
  for (const [index, capture] of captures.entries()) {
    for (const band of bands) {
      const camera = band === "rgb" ? RGB_CAMERA : BAND_CAMERA;
      files[`${band}-${index}`] = await renderPhoto({ camera, capture, band });
    }
  }
  return files;
}

export async function prepareAndGroup(files) {
  const store = createMemoryStore();
  for (const [photoId, bytes] of Object.entries(files))
    await preparePhoto({ photoId, bytes, store });
  return { store, ...(await groupPhotos({ photoIds: Object.keys(files), store })) };
}
