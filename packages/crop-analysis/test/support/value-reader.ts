import { readIndexValue } from "@cropmap/contracts/index-raster";
import { openPyramid } from "@cropmap/photogrammetry/pyramid";

/** Returns a function that reads a value from the stored numeric tiles, as the phone does. */
export async function createValueReader(summary, indexStore) {
  const readTile = await openPyramid(indexStore);
  async function readBytes(tile, { offset, length }) {
    const bytes = await readTile(tile);
    return bytes && bytes.subarray(offset, offset + length);
  }
  return (position) => readIndexValue(position, summary.maxZoom, readBytes);
}
