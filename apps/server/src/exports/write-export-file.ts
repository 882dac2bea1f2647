import { writeFile } from "node:fs/promises";
import type { ExportSource } from "./export-source.ts";
import { formatBaseName } from "./file-name.ts";
import { type ReportProgress, writeRasterExport } from "./raster-export.ts";
import { createReport } from "./report/create-report.ts";
import { typesetReport } from "./report/typeset-report.ts";
import { encodeGeoJson } from "./vector/geojson.ts";
import { readLayer } from "./vector/layer-readers.ts";
import { encodeShapefileArchive } from "./vector/shapefile.ts";

export async function writeExportFile(
  source: ExportSource,
  filePath: string,
  reportProgress: ReportProgress,
): Promise<void> {
  switch (source.request.format) {
    case "geotiff":
      return writeRasterExport(source, filePath, reportProgress);
    case "geojson":
      return writeFile(filePath, encodeGeoJson(await readLayer(source)));
    case "shapefile":
      return writeFile(
        filePath,
        encodeShapefileArchive(await readLayer(source), formatBaseName(source)),
      );
    case "pdf":
      return writeFile(filePath, typesetReport(await createReport(source)));
  }
}
