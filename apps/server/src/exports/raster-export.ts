import { listTileEntries, sumTileByteCounts } from "@cropmap/contracts/tile-manifest";
import { writeIndexGeoTiff } from "@cropmap/crop-analysis/vegetation-index";
import { writeOrthomosaicGeoTiff } from "@cropmap/photogrammetry/mosaic";
import { readTileManifest } from "@cropmap/photogrammetry/pyramid";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";
import { type ExportSource, requireProductStore } from "./export-source.ts";

/** The rest of the progress is for storing the file. */
const MAX_WRITE_PROGRESS_PCT = 90;

/** A rejection stops the export. */
export type ReportProgress = (progressPct: number) => Promise<void>;

/** Measures progress by counting reads, since a writer reads each tile about once. */
async function trackTileReads(
  store: ArtifactStore,
  reportProgress: ReportProgress,
): Promise<ArtifactStore> {
  const tileCount = listTileEntries(await readTileManifest(store)).length;
  let readCount = 0;
  let reportedPct = 0;
  return {
    ...store,
    async read(key) {
      readCount++;
      const progressPct = Math.floor(MAX_WRITE_PROGRESS_PCT * Math.min(1, readCount / tileCount));
      if (progressPct > reportedPct) {
        reportedPct = progressPct;
        await reportProgress(progressPct);
      }
      return store.read(key);
    },
  };
}

export async function writeRasterExport(
  source: ExportSource,
  filePath: string,
  reportProgress: ReportProgress,
): Promise<void> {
  const isIndex = source.request.content === "index";
  const store = requireProductStore(source, isIndex ? "ndvi" : "orthomosaic");
  const writeGeoTiff = isIndex ? writeIndexGeoTiff : writeOrthomosaicGeoTiff;
  await writeGeoTiff(await trackTileReads(store, reportProgress), filePath);
}

/** Lets a device check its free space before it waits. 0 for anything but an orthomosaic. */
export async function estimateByteCount(source: ExportSource): Promise<number> {
  if (source.request.content !== "orthomosaic") return 0;
  return sumTileByteCounts(await readTileManifest(requireProductStore(source, "orthomosaic")));
}
