import { expect, test } from "vitest";
import { encodeGeoJson } from "../../src/exports/vector/geojson.ts";
import { encodeShapefileArchive } from "../../src/exports/vector/shapefile.ts";
import { readShapefileArchive, unzipByExtension } from "./export-client.ts";

function createClockwiseSquare(min, max) {
  return [
    [min, min],
    [min, max],
    [max, max],
    [max, min],
    [min, min],
  ];
}

function createPolygonLayer(geometry) {
  return {
    shapeType: "polygon",
    columns: { rank: 0 },
    features: [{ geometry, properties: { rank: 1 } }],
  };
}

function createPointLayer(columns, rows) {
  const geometry = { type: "Point", coordinates: [-93.6, 41.5] };
  return {
    shapeType: "point",
    columns,
    features: rows.map((properties) => ({ geometry, properties })),
  };
}

function roundTripShapefile(layer) {
  return readShapefileArchive(encodeShapefileArchive(layer, "layer"));
}

const OUTER_RING = createClockwiseSquare(0, 3);
const HOLE = createClockwiseSquare(1, 2);

test("a shapefile declares WGS 84", () => {
  const archive = encodeShapefileArchive(createPointLayer({ rank: 0 }, []), "layer");

  expect(new TextDecoder().decode(unzipByExtension(archive).prj)).toContain("GCS_WGS_1984");
});

test("a shapefile keeps the holes and parts of a multipolygon, whatever their winding", async () => {
  const secondPart = createClockwiseSquare(5, 6);
  const coordinates = [[OUTER_RING, HOLE], [secondPart.toReversed()]];

  const [feature] = await roundTripShapefile(
    createPolygonLayer({ type: "MultiPolygon", coordinates }),
  );

  expect(feature.geometry.coordinates).toEqual([[OUTER_RING, HOLE.toReversed()], [secondPart]]);
});

test("a shapefile holds numbers of any size and sign", async () => {
  const rows = [{ value: -0.25 }, { value: 20_000_000.5 }];

  const features = await roundTripShapefile(createPointLayer({ value: 2 }, rows));

  expect(features.map(({ properties }) => properties)).toEqual(rows);
});

test.each([
  ["short words", "ab ".repeat(166) + "ab"],
  ["accents", "xé".repeat(250)],
  ["emoji", `a${"🌽".repeat(249)}b`],
  ["Chinese", "玉米".repeat(250)],
  ["line breaks", "line\n".repeat(99) + "final"],
])("the text columns of a shapefile join to 500 characters with %s", async (_name, text) => {
  const [feature] = await roundTripShapefile(createPointLayer({ text: "text" }, [{ text }]));

  expect(Object.values(feature.properties).join("")).toBe(text);
});

test("a shapefile keeps every space of a text that has only one-letter words", async () => {
  const text = `${"1 ".repeat(249)}1`;

  const [feature] = await roundTripShapefile(createPointLayer({ text: "text" }, [{ text }]));

  expect(Object.values(feature.properties).join("").replaceAll("\u2060", "")).toBe(text);
});

test("a layer without features is a valid shapefile", async () => {
  expect(await roundTripShapefile(createPointLayer({ text: "text" }, []))).toEqual([]);
});

test("GeoJSON winds outer rings counterclockwise and holes clockwise", () => {
  const layer = createPolygonLayer({ type: "Polygon", coordinates: [OUTER_RING, HOLE] });

  const [feature] = JSON.parse(encodeGeoJson(layer)).features;

  expect(feature.geometry.coordinates).toEqual([OUTER_RING.toReversed(), HOLE]);
});
