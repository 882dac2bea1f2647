// Flights with exact poses over flat ground whose color is a formula, to test rendering alone.
import { listTileEntries } from "@cropmap/contracts/tile-manifest";
import {
  createLocalProjection,
  createPolygon,
  projectToWorldPixel,
  toRadians,
  unprojectWorldPixel,
} from "@cropmap/geo";
import { memoize } from "es-toolkit/function";
import sharp from "sharp";
import { createPinholeLens, createRotation } from "../../src/camera/index.ts";
import { thumbnailArtifact } from "../../src/features/photo-artifacts.ts";
import { createThumbnail } from "../../src/features/thumbnail.ts";
import {
  buildTopOverviews,
  planMosaic,
  renderMosaicBlock,
  summarizeOrthomosaic,
} from "../../src/mosaic/index.ts";
import {
  decodeTile,
  mapTileReader,
  openPyramid,
  readRegionPixels,
  readTileManifest,
} from "../../src/pyramid/index.ts";
import { createFlatTerrain } from "../../src/terrain/index.ts";
import { createMemoryStore } from "../support/memory-store.ts";

export const PROJECTION = createLocalProjection({ lat: -33.9, lng: 18.4 });

/** Each photo covers 64 x 48 m. */
const GSD_M = 0.1;
const LENS = createPinholeLens(640, 480, 500);

/** Brightness has a period of 4 m on both axes. The hue is constant, as JPEG would blur it. */
export function getWaveColor({ eastM, northM }) {
  const green = 128 + 45 * (Math.sin((eastM * Math.PI) / 2) + Math.sin((northM * Math.PI) / 2));
  return [green + 20, green, green - 20];
}

export function createLocalRectangle(westM, southM, eastM, northM) {
  const corners = [
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
  ];
  return createPolygon(
    corners.map(([east, north]) => PROJECTION.toLatLng({ eastM: east, northM: north })),
  );
}

function renderPhoto({ eastM, northM = 0, yawDeg = 0, gain = 1, getColor = getWaveColor }) {
  const { widthPx, heightPx } = LENS;
  const sin = Math.sin(toRadians(yawDeg));
  const cos = Math.cos(toRadians(yawDeg));
  const rgb = new Uint8Array(widthPx * heightPx * 3);
  for (let index = 0; index < widthPx * heightPx; index++) {
    const rightM = ((index % widthPx) + 0.5 - widthPx / 2) * GSD_M;
    const forwardM = (heightPx / 2 - Math.floor(index / widthPx) - 0.5) * GSD_M;
    const color = getColor({
      eastM: eastM + rightM * cos + forwardM * sin,
      northM: northM - rightM * sin + forwardM * cos,
    });
    for (let channel = 0; channel < 3; channel++)
      rgb[index * 3 + channel] = color[channel] * gain + 0.5;
  }
  return { widthPx, heightPx, rgb };
}

const renderCachedPhoto = memoize(renderPhoto);

function createAlignedPhoto(
  { eastM, northM = 0, yawDeg = 0, placement = "matched", sharpness = 1 },
  index,
) {
  const center = { eastM, northM, upM: GSD_M * LENS.focalXPx };
  const camera = { lens: LENS, center, rotation: createRotation(yawDeg, -90) };
  return { photoId: String(index), camera, placement, sharpness };
}

/** Runs every rendering stage on one photo per element of `photos`. */
export async function renderFlight(photos, { workerCount = 1, boundary = null } = {}) {
  const [store, orthomosaicStore] = [createMemoryStore(), createMemoryStore()];
  const images = photos.map(renderCachedPhoto);
  for (const [index, image] of images.entries())
    await thumbnailArtifact.write(store, index, createThumbnail(image));
  const decodedPhotoIds = new Set();
  function readPhoto(photoId) {
    decodedPhotoIds.add(photoId);
    const raw = { width: LENS.widthPx, height: LENS.heightPx, channels: 3 };
    return sharp(images[photoId].rgb, { raw }).tiff({ compression: "none" }).toBuffer();
  }

  const alignment = {
    origin: PROJECTION.origin,
    terrain: createFlatTerrain(0),
    photos: photos.map(createAlignedPhoto),
  };
  const plan = await planMosaic({ alignment, source: { type: "rgb" }, workerCount, store });
  for (let blockIndex = 0; blockIndex < plan.blockCount; blockIndex++) {
    await renderMosaicBlock({ blockIndex, store, orthomosaicStore, readPhoto });
  }
  await buildTopOverviews(store, orthomosaicStore);
  const summary = await summarizeOrthomosaic(plan, boundary, orthomosaicStore);
  const tiles = listTileEntries(await readTileManifest(orthomosaicStore));
  return { plan, summary, tiles, orthomosaicStore, decodedPhotoIds };
}

/** `pixelCount` pixels eastward from `start`, each with its position on the ground. */
export async function readPixelRow(
  { orthomosaicStore, summary },
  start,
  pixelCount,
  z = summary.maxZoom,
) {
  const { x, y } = projectToWorldPixel(PROJECTION.toLatLng(start), z);
  const region = { z, left: Math.floor(x), top: Math.floor(y), width: pixelCount, height: 1 };
  const rgba = await readRegionPixels(
    mapTileReader(await openPyramid(orthomosaicStore), decodeTile),
    region,
  );
  return Array.from({ length: pixelCount }, (_, index) => ({
    point: PROJECTION.toLocal(
      unprojectWorldPixel({ x: region.left + index + 0.5, y: region.top + 0.5 }, z),
    ),
    color: [...rgba.subarray(index * 4, index * 4 + 3)],
    alpha: rgba[index * 4 + 3],
  }));
}
