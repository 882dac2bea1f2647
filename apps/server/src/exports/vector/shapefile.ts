/** The ESRI shapefile format. Offsets and lengths in its files count 16-bit words. */
import { type Bounds, getBounds, toLatLng } from "@cropmap/geo";
import { zipSync } from "fflate";
import type { Position } from "geojson";
import { encodeDbaseTable } from "./dbase-table.ts";
import { type Layer, type LayerGeometry, orientRings } from "./layer.ts";

const FILE_CODE = 9994;
const FORMAT_VERSION = 1000;
const FILE_HEADER_BYTE_COUNT = 100;
const WORD_BYTE_COUNT = 2;
const SHAPE_TYPE_CODES = { point: 1, polygon: 5 };

const WGS_84_PROJECTION =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],' +
  'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

function encodeIntegers(values: number[]): Buffer {
  return Buffer.from(Int32Array.from(values).buffer);
}

function encodeBigEndianIntegers(values: number[]): Buffer {
  return encodeIntegers(values).swap32();
}

function encodeDoubles(values: number[]): Buffer {
  return Buffer.from(Float64Array.from(values).buffer);
}

function getPositionBounds(positions: Position[]): Bounds {
  return positions.length === 0 ? [0, 0, 0, 0] : getBounds(positions.map(toLatLng));
}

function listParts(geometry: LayerGeometry): Position[][] {
  if (geometry.type === "Point") return [[geometry.coordinates]];
  const polygons = geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
  return polygons.flatMap((rings) => orientRings(rings, "clockwise"));
}

function encodeShape(geometry: LayerGeometry): Buffer {
  const parts = listParts(geometry);
  const positions = parts.flat();
  const coordinates = encodeDoubles(positions.flatMap(([lng, lat]) => [lng, lat]));
  if (geometry.type === "Point") {
    return Buffer.concat([encodeIntegers([SHAPE_TYPE_CODES.point]), coordinates]);
  }

  const partStartIndexes: number[] = [];
  let positionCount = 0;
  for (const part of parts) {
    partStartIndexes.push(positionCount);
    positionCount += part.length;
  }
  return Buffer.concat([
    encodeIntegers([SHAPE_TYPE_CODES.polygon]),
    encodeDoubles(getPositionBounds(positions)),
    encodeIntegers([parts.length, positionCount, ...partStartIndexes]),
    coordinates,
  ]);
}

/** The main file and its index, which have the same header. */
function encodeGeometryFiles({ shapeType, features }: Layer): { shp: Buffer; shx: Buffer } {
  const bounds = getPositionBounds(features.flatMap(({ geometry }) => listParts(geometry).flat()));
  function encodeFile(records: Buffer[]): Buffer {
    const body = Buffer.concat(records);
    const wordCount = (FILE_HEADER_BYTE_COUNT + body.length) / WORD_BYTE_COUNT;
    const headerFields = [
      encodeBigEndianIntegers([FILE_CODE, 0, 0, 0, 0, 0, wordCount]),
      encodeIntegers([FORMAT_VERSION, SHAPE_TYPE_CODES[shapeType]]),
      encodeDoubles(bounds),
    ];
    return Buffer.concat([Buffer.concat(headerFields, FILE_HEADER_BYTE_COUNT), body]);
  }

  const shapeRecords: Buffer[] = [];
  const indexRecords: Buffer[] = [];
  let wordOffset = FILE_HEADER_BYTE_COUNT / WORD_BYTE_COUNT;
  for (const [index, { geometry }] of features.entries()) {
    const shape = encodeShape(geometry);
    const wordCount = shape.length / WORD_BYTE_COUNT;
    const record = Buffer.concat([encodeBigEndianIntegers([index + 1, wordCount]), shape]);
    shapeRecords.push(record);
    indexRecords.push(encodeBigEndianIntegers([wordOffset, wordCount]));
    wordOffset += record.length / WORD_BYTE_COUNT;
  }
  return { shp: encodeFile(shapeRecords), shx: encodeFile(indexRecords) };
}

export function encodeShapefileArchive(layer: Layer, baseName: string): Uint8Array {
  const { shp, shx } = encodeGeometryFiles(layer);
  return zipSync({
    [`${baseName}.shp`]: shp,
    [`${baseName}.shx`]: shx,
    [`${baseName}.dbf`]: encodeDbaseTable(layer),
    [`${baseName}.prj`]: Buffer.from(WGS_84_PROJECTION),
    [`${baseName}.cpg`]: Buffer.from("UTF-8"),
  });
}
