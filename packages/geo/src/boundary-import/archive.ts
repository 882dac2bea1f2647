import { TextDecoder } from "@kayahr/text-encoding";
import { unzipSync } from "fflate";
// The package's main entry requires Node's fs module; this is its published standalone build.
import { read as readShapefileBytes } from "shapefile/dist/shapefile.js";
import {
  type BoundaryFile,
  BoundaryFileError,
  createIsoXmlError,
  getExtension,
  isIsoXmlPath,
  removeExtension,
  type SourceLayer,
} from "./source-layer.ts";
import { decodeText, readGeoJson, readKml } from "./text-formats.ts";

// The shapefile parser uses the global TextDecoder, which Hermes lacks.
if (!("TextDecoder" in globalThis)) Object.assign(globalThis, { TextDecoder });

const MAX_EXTRACTED_BYTE_COUNT = 50e6;
const EXTRACTED_EXTENSIONS = ["shp", "dbf", "prj", "cpg", "kml", "geojson"];
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

function extractFiles(archive: BoundaryFile): BoundaryFile[] {
  let extractedByteCount = 0;
  let hasIsoXml = false;
  const entries = unzipSync(archive.bytes, {
    filter: ({ name, originalSize }) => {
      hasIsoXml ||= isIsoXmlPath(name);
      if (!EXTRACTED_EXTENSIONS.includes(getExtension(name))) return false;
      extractedByteCount += originalSize;
      if (extractedByteCount > MAX_EXTRACTED_BYTE_COUNT) {
        throw new BoundaryFileError(
          `${archive.name} unpacks to more than ${MAX_EXTRACTED_BYTE_COUNT / 1e6} MB. Export only your own fields.`,
        );
      }
      return !MACOS_METADATA_PATTERN.test(name);
    },
  });
  const files = Object.entries(entries).map(([name, bytes]) => ({ name, bytes }));
  if (files.length === 0 && hasIsoXml) throw createIsoXmlError(archive.name);
  return files;
}

/** Translates the code page names of a .cpg file, such as "ANSI 1252" and "88591". */
function toEncodingLabel(codePage: string): string {
  return codePage
    .replace(/^65001$/, "utf-8")
    .replace(/^(?:ANSI )?(125\d)$/i, "windows-$1")
    .replace(/^(?:ISO )?8859-?(\d+)$/i, "iso-8859-$1");
}

async function readShapefile(shp: BoundaryFile, files: BoundaryFile[]): Promise<SourceLayer> {
  const [dbf, prj, cpg] = ["dbf", "prj", "cpg"].map((extension) => {
    const name = `${removeExtension(shp.name)}.${extension}`.toLowerCase();
    return files.find((file) => file.name.toLowerCase() === name && file.bytes.length > 0);
  });
  const encoding = cpg && toEncodingLabel(decodeText(cpg));
  const { features } = await readShapefileBytes(shp.bytes, dbf?.bytes, { encoding });
  return { fileName: shp.name, features, projection: prj ? decodeText(prj) : null };
}

/** Reads every shapefile, KML and GeoJSON file of a ZIP or KMZ archive. */
export async function readArchive(archive: BoundaryFile): Promise<SourceLayer[]> {
  const files = extractFiles(archive);
  const layers: SourceLayer[] = [];
  for (const file of files) {
    const extension = getExtension(file.name);
    if (extension === "shp") layers.push(await readShapefile(file, files));
    if (extension === "geojson") layers.push(readGeoJson(file));
    // The document of a KMZ is always named doc.kml.
    if (extension === "kml") layers.push({ ...readKml(file), fileName: archive.name });
  }
  return layers;
}
