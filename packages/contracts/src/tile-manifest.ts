import type { TileCoordinate } from "@cropmap/geo";
import { z } from "zod";

const TILE_MANIFEST_VERSION = 1;

/** Horizontally adjacent tiles, starting at column `firstX`. */
const tileRunSchema = z.object({
  z: z.int(),
  y: z.int(),
  firstX: z.int(),
  byteCounts: z.array(z.int()),
});
type TileRun = z.infer<typeof tileRunSchema>;

/** Every tile of a pyramid, run-length encoded, from the lowest zoom level to the highest. */
export const tileManifestSchema = z.object({
  version: z.literal(TILE_MANIFEST_VERSION),
  runs: z.array(tileRunSchema),
});
export type TileManifest = z.infer<typeof tileManifestSchema>;

export interface TileEntry extends TileCoordinate {
  byteCount: number;
}

/** Tile files have no extension, because one pyramid mixes image formats. */
export function formatTilePath({ z, x, y }: TileCoordinate): string {
  return `${z}/${x}/${y}`;
}

export function createTileManifest(entries: TileEntry[]): TileManifest {
  const sortedEntries = [...entries].sort((a, b) => a.z - b.z || a.y - b.y || a.x - b.x);
  const runs: TileRun[] = [];
  for (const { z, x, y, byteCount } of sortedEntries) {
    const run = runs.at(-1);
    if (run?.z === z && run.y === y && run.firstX + run.byteCounts.length === x) {
      run.byteCounts.push(byteCount);
    } else {
      runs.push({ z, y, firstX: x, byteCounts: [byteCount] });
    }
  }
  return { version: TILE_MANIFEST_VERSION, runs };
}

/** Overviews come first, which is the order in which to download them. */
export function listTileEntries({ runs }: TileManifest): TileEntry[] {
  return runs.flatMap(({ z, y, firstX, byteCounts }) =>
    byteCounts.map((byteCount, index) => ({ z, x: firstX + index, y, byteCount })),
  );
}

export function sumTileByteCounts({ runs }: TileManifest): number {
  return runs.flatMap((run) => run.byteCounts).reduce((total, byteCount) => total + byteCount, 0);
}
