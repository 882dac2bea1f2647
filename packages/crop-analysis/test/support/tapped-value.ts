import { readIndexValue } from "@cropmap/contracts/index-raster";
import { openPyramid } from "@cropmap/photogrammetry/pyramid";

/** Reads a value from the stored numeric tiles, as the phone does from its files. */
export async function readTappedValue({ summary, indexStore }, position) {
  const readTile = await openPyramid(indexStore);
  return readIndexValue(position, summary.maxZoom, async (tile, { offset, length }) => {
    const bytes = await readTile(tile);
    return bytes && bytes.subarray(offset, offset + length);
  });
}
