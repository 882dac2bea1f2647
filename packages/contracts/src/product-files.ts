/**
 * A ready product is a tree of files. Each has a relative path, under which the server serves it
 * and a device can store it.
 */
import { z } from "zod";
import { type ColorRamp, colorRampSchema } from "./color-ramps.ts";
import type { IndexScale } from "./index-legend.ts";
import { formatTilePath, listTileEntries, tileManifestSchema } from "./tile-manifest.ts";

export const PRODUCT_MANIFEST_VERSION = 1;

/** A `ProductManifest`. */
export const PRODUCT_MANIFEST_PATH = "files.json";
/** By product type: `OrthomosaicSummary`, `IndexSummary`, `PlantCountResult` or `WeedMapResult`. */
export const RESULT_PATH = "summary.json";
export const ORTHOMOSAIC_TILE_DIRECTORY = "tiles";
/** The numeric tiles of an index, which `readIndexValue` reads. */
export const INDEX_VALUE_DIRECTORY = "values";
export const EVIDENCE_DIRECTORY = "evidence";

export function getIndexTileDirectory(ramp: ColorRamp, scale: IndexScale): string {
  return `colors/${ramp}/${scale}`;
}

export function getTileTemplatePath(tileDirectory: string): string {
  return `${tileDirectory}/{z}/{x}/{y}`;
}

/** A `PlantEvidence`, or the JPEG that it describes. */
export function getEvidencePath(cellId: string, extension: "json" | "jpg"): string {
  return `${EVIDENCE_DIRECTORY}/${cellId}.${extension}`;
}

/** Relative to the server's address. */
export function getProductFileUrl(productId: string, path: string): string {
  return `/products/${productId}/${path}`;
}

const productFileSchema = z.object({ path: z.string(), byteCount: z.int() });
export type ProductFile = z.infer<typeof productFileSchema>;

const tileSetSchema = z.object({
  directory: z.string(),
  /** Null where the tiles are the same in every ramp. */
  ramp: colorRampSchema.nullable(),
  tiles: tileManifestSchema,
});
export type TileSet = z.infer<typeof tileSetSchema>;

/** Everything that a device needs to show the product offline. */
export const productManifestSchema = z.object({
  version: z.literal(PRODUCT_MANIFEST_VERSION),
  /** Null for an index without data. */
  result: productFileSchema.nullable(),
  tileSets: z.array(tileSetSchema),
  evidence: z.array(productFileSchema),
});
export type ProductManifest = z.infer<typeof productManifestSchema>;

export interface ProductDownload extends ProductFile {
  /** Null for a file that is not a tile. */
  zoom: number | null;
}

/** The files for one ramp in download order: the result, tiles by rising zoom level, evidence. */
export function listProductDownloads(
  { result, tileSets, evidence }: ProductManifest,
  ramp: ColorRamp,
): ProductDownload[] {
  const tileDownloads = tileSets
    .filter((tileSet) => tileSet.ramp === null || tileSet.ramp === ramp)
    .flatMap(({ directory, tiles }) =>
      listTileEntries(tiles).map((tile) => ({
        path: `${directory}/${formatTilePath(tile)}`,
        byteCount: tile.byteCount,
        zoom: tile.z,
      })),
    )
    .sort((a, b) => a.zoom - b.zoom);
  return [
    ...(result ? [{ ...result, zoom: null }] : []),
    ...tileDownloads,
    ...evidence.map((file) => ({ ...file, zoom: null })),
  ];
}
