import { TextDecoder } from "@kayahr/text-encoding";
import { kml } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import epsgDefinitions from "proj4js-definitions";
import { z } from "zod";
import { type BoundaryFile, BoundaryFileError, type SourceLayer } from "./source-layer.ts";

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullable().catch(null),
  geometry: z.unknown().optional(),
});

const geoJsonSchema = z.looseObject({
  type: z.string(),
  features: z.array(featureSchema.catch({ properties: null })).optional(),
  /** Defined by the 2008 GeoJSON specification, and still written by GDAL. */
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
});

/** Prefixes that ArcGIS and some KML editors use without declaring them. */
const IMPLIED_NAMESPACES = {
  xsi: "http://www.w3.org/2001/XMLSchema-instance",
  gx: "http://www.google.com/kml/ext/2.2",
};

export function decodeText({ name, bytes }: BoundaryFile): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes).trim();
  } catch {
    throw new BoundaryFileError(`${name} isn't UTF-8 text. Save it again as UTF-8.`);
  }
}

function findProjection(crsName: string): string | null {
  if (/(CRS84|\b4326)$/.test(crsName)) return null;
  const epsgCode = `EPSG:${/EPSG\b.*\b(\d+)$/i.exec(crsName)?.[1]}`;
  const definition = epsgDefinitions.find(([code]) => code === epsgCode)?.[1];
  if (definition) return definition;
  throw new BoundaryFileError(
    `The coordinate system ${crsName} isn't supported. Export the file as WGS 84.`,
  );
}

export function readGeoJson(file: BoundaryFile): SourceLayer {
  const root = geoJsonSchema.parse(JSON.parse(decodeText(file)));
  const rootFeature = root.type === "Feature" ? featureSchema.parse(root) : { geometry: root };
  return {
    fileName: file.name,
    features: root.features ?? [rootFeature],
    projection: root.crs ? findProjection(root.crs.properties.name) : null,
  };
}

export function readKml(file: BoundaryFile): SourceLayer {
  // The parser throws on a fatal error; without `onError` it would also log to the console.
  const parser = new DOMParser({ xmlns: IMPLIED_NAMESPACES, onError: () => undefined });
  const document = parser.parseFromString(decodeText(file), "text/xml");
  // Whitespace separates KML's tuples, but typed files also have it after the commas within one.
  for (const element of Array.from(document.getElementsByTagName("coordinates"))) {
    element.textContent = (element.textContent ?? "").replace(/,[ \t]+/g, ",");
  }
  const { features } = kml(document);
  return {
    fileName: file.name,
    // Image overlays and network links are converted to their bounding rectangles.
    features: features.filter((feature) => !feature.properties?.["@geometry-type"]),
    projection: null,
  };
}
