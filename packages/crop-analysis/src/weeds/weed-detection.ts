import { sort } from "d3-array";
import { createTileGrid, indexPoints } from "../numeric/point-grid.ts";
import { type Blob, createBlob } from "../vegetation/blobs.ts";
import { measureGreenSaturation, type Vegetation } from "../vegetation/vegetation.ts";

/** Blobs this close to a larger one are leaves of the same weed. */
const LEAF_RADIUS_CM = 8;
/** Of a weed of `MIN_WEED_DIAMETER_CM`: about 5 cm² of leaf. */
const MIN_WEED_MASS = 200;
/** Excludes yellow straw. A crop plant may be fainter, because its row is evidence too. */
const MIN_WEED_SATURATION = 0.07;
const INDEX_TILE_SIZE_CM = 50;
const MIN_WEED_DIAMETER_CM = 4;
const MIN_WEED_DIAMETER_PX = 6;

function uniteBlobs(blobs: Blob[], vegetation: Vegetation): Blob {
  return createBlob(vegetation, new Int32Array(blobs.flatMap(({ cells }) => [...cells])));
}

function mergeLeaves(blobs: Blob[], vegetation: Vegetation): Blob[] {
  const findBlobs = indexPoints(createTileGrid(vegetation, INDEX_TILE_SIZE_CM), blobs);
  const unmergedBlobs = new Set(sort(blobs, ({ mass }) => -mass));
  const weeds: Blob[] = [];
  for (const blob of unmergedBlobs) {
    const leaves = findBlobs(blob, LEAF_RADIUS_CM).filter((leaf) => unmergedBlobs.has(leaf));
    for (const leaf of leaves) unmergedBlobs.delete(leaf);
    weeds.push(leaves.length === 1 ? blob : uniteBlobs(leaves, vegetation));
  }
  return weeds;
}

/** JPEG ringing beside crop leaves makes green blobs, whose mass grows with the pixel area too. */
function calculateMinWeedMass({ cellSizeCm, cellSizePx }: Vegetation): number {
  const diameterCm = calculateSmallestWeedDiameterCm(cellSizeCm / cellSizePx);
  return MIN_WEED_MASS * (diameterCm / MIN_WEED_DIAMETER_CM) ** 2;
}

export function detectWeeds(weedBlobs: Blob[], vegetation: Vegetation): Blob[] {
  const greenBlobs = weedBlobs.filter(
    (blob) => measureGreenSaturation(blob, vegetation) >= MIN_WEED_SATURATION,
  );
  const minMass = calculateMinWeedMass(vegetation);
  return mergeLeaves(greenBlobs, vegetation).filter(({ mass }) => mass >= minMass);
}

export function calculateSmallestWeedDiameterCm(gsdCm: number): number {
  return Math.max(MIN_WEED_DIAMETER_CM, Math.ceil(MIN_WEED_DIAMETER_PX * gsdCm));
}
