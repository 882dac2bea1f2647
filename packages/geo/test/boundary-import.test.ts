import { readFileSync } from "node:fs";
import { unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { importBoundaries } from "../src/boundary-import/index.ts";
import { createPolygon } from "../src/index.ts";
import { createRing, createSquare, createSquareRing } from "./shapes.ts";

const square = createSquare(40);

/** Written by GDAL in Iowa South State Plane feet: 20 ha with a 1 ha hole, and a 10 ha triangle. */
const shapefile = unzipSync(
  readFileSync(new URL("fixtures/state-plane-fields.zip", import.meta.url)),
);

function importFile(name, content) {
  return importBoundaries({ name, bytes: Buffer.from(content) }, { maxNameLength: 60 });
}

function createGeoJson(...entries) {
  const features = entries.map(([name, geometry]) => ({
    type: "Feature",
    properties: { name },
    geometry,
  }));
  return JSON.stringify({ type: "FeatureCollection", features }, null, 1);
}

function importFeatures(...entries) {
  return importFile("farm.geojson", createGeoJson(...entries));
}

function createKml(content) {
  return `<?xml version="1.0"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
}

const KML_COORDINATES = `<coordinates>${square.coordinates[0].map((position) => `${position},0`).join("\n")}</coordinates>`;
const KML_PLACEMARK = `<Placemark><name>Étang &amp; Co</name><Polygon><outerBoundaryIs><LinearRing>${KML_COORDINATES}</LinearRing></outerBoundaryIs></Polygon></Placemark>`;

function summarizeFields({ fields }) {
  return fields.map(({ name, areaHa }) => [name, Math.round(areaHa)]);
}

describe("shapefile", () => {
  const expected = [
    ["Prés Salés", 19],
    ["South", 10],
  ];

  test("names, holes and areas are read", async () => {
    expect(summarizeFields(await importFile("farm.zip", zipSync(shapefile)))).toEqual(expected);
  });

  test("projected coordinates become longitude and latitude", async () => {
    const { fields } = await importFile("farm.zip", zipSync(shapefile));

    expect(fields[0].boundary.coordinates[0][0]).toEqual([
      expect.closeTo(-93.623857, 5),
      expect.closeTo(41.586001, 5),
    ]);
  });

  test("upper-case names, a directory and macOS metadata change nothing", async () => {
    const entries = Object.entries(shapefile).map(([name, bytes]) => [
      `Export/${name.toUpperCase()}`,
      bytes,
    ]);
    const archive = zipSync({
      ...Object.fromEntries(entries),
      "__MACOSX/Export/._FIELDS.SHP": new Uint8Array(9),
    });

    expect(summarizeFields(await importFile("FARM.ZIP", archive))).toEqual(expected);
  });

  test("a Windows code page in the .cpg file is applied", async () => {
    const dbf = Buffer.from(shapefile["fields.dbf"]);
    dbf.write("Prés Salés  ", dbf.indexOf("Prés"), "latin1");
    const archive = zipSync({
      ...shapefile,
      "fields.dbf": dbf,
      "fields.cpg": Buffer.from("ANSI 1252\r\n"),
    });

    expect(summarizeFields(await importFile("farm.zip", archive))).toEqual(expected);
  });

  test("projected coordinates without a .prj file are rejected with that cause", async () => {
    const { "fields.prj": prj, ...otherFiles } = shapefile;

    const { rejectedFields } = await importFile("farm.zip", zipSync(otherFiles));

    expect(rejectedFields[0].reason).toContain(".prj");
  });
});

describe("KML", () => {
  test.each([
    ["plain", "farm.kml", createKml(KML_PLACEMARK)],
    [
      "with a byte order mark and CRLF",
      "FARM.KML",
      "\uFEFF" + createKml(KML_PLACEMARK).replaceAll("\n", "\r\n"),
    ],
    [
      "with an undeclared xsi prefix",
      "farm.kml",
      createKml(`<Folder xsi:schemaLocation="a b">${KML_PLACEMARK}</Folder>`),
    ],
    ["with spaces after the commas", "farm.kml", createKml(KML_PLACEMARK).replaceAll(",", ", ")],
    ["zipped", "farm.kmz", zipSync({ "doc.kml": Buffer.from(createKml(KML_PLACEMARK)) })],
  ])("a placemark is read %s", async (_variant, name, content) => {
    expect((await importFile(name, content)).fields).toMatchObject([
      { name: "Étang & Co", boundary: square },
    ]);
  });

  test("a closed path counts as an outline", async () => {
    const kml = createKml(`<Placemark><LineString>${KML_COORDINATES}</LineString></Placemark>`);

    expect(summarizeFields(await importFile("Back 40.kml", kml))).toEqual([["Back 40", 40]]);
  });

  test("an image overlay is not a field", async () => {
    const overlay =
      "<GroundOverlay><LatLonBox><north>42</north><south>41</south><east>-93</east><west>-94</west></LatLonBox></GroundOverlay>";

    expect((await importFile("farm.kml", createKml(overlay + KML_PLACEMARK))).fields).toHaveLength(
      1,
    );
  });
});

describe("GeoJSON", () => {
  test("a byte order mark is ignored", async () => {
    expect(
      summarizeFields(await importFile("farm.json", "\uFEFF" + createGeoJson(["Süd", square]))),
    ).toEqual([["Süd", 40]]);
  });

  test("a bare geometry in a named EPSG system is reprojected", async () => {
    const crs = { type: "name", properties: { name: "urn:ogc:def:crs:EPSG::26915" } };
    const coordinates = [
      [
        [448_000, 4_604_000],
        [448_400, 4_604_000],
        [448_400, 4_604_500],
      ],
    ];

    const { fields } = await importFile(
      "farm.json",
      JSON.stringify({ type: "Polygon", crs, coordinates }),
    );

    expect(fields[0].boundary.coordinates[0][0]).toEqual([
      expect.closeTo(-93.623857, 5),
      expect.closeTo(41.586001, 5),
    ]);
  });

  test("an unclosed ring with a repeated vertex is repaired", async () => {
    const [a, b, c, d] = square.coordinates[0];

    const { fields } = await importFeatures([
      "North",
      { type: "Polygon", coordinates: [[a, b, b, c, d]] },
    ]);

    expect(fields[0].boundary).toEqual(square);
  });

  test("a multipolygon becomes one field per part", async () => {
    const coordinates = [square.coordinates, createSquare(5, { lat: 42, lng: -93 }).coordinates];

    expect(
      summarizeFields(await importFeatures(["North", { type: "MultiPolygon", coordinates }])),
    ).toEqual([
      ["North", 40],
      ["North (2)", 5],
    ]);
  });

  test("a crop attribute is read in any letter case", async () => {
    const feature = { type: "Feature", properties: { CROP_TYPE: " Corn " }, geometry: square };

    const { fields } = await importFile("farm.json", JSON.stringify(feature));

    expect(fields[0].cropName).toBe("Corn");
  });

  test("a long name is shortened to the limit", async () => {
    expect((await importFeatures(["x".repeat(99), square])).fields[0].name).toHaveLength(60);
  });

  test.each([
    [
      "crosses itself",
      createPolygon(
        createRing([
          [0, 0],
          [500, 500],
          [500, 0],
          [0, 500],
        ]),
      ),
    ],
    ["larger than 0.1 ha", createSquare(0.05)],
    ["no closed outline", { type: "Point", coordinates: [0, 0] }],
    ["no closed outline", null],
    ["at least 3 corners", { type: "Polygon", coordinates: [[]] }],
    [
      "hole lies outside",
      createPolygon(createSquareRing(40), [createSquareRing(1, { lat: 42, lng: -93 })]),
    ],
  ])("a field is rejected with '%s' and the rest are read", async (reason, geometry) => {
    expect(await importFeatures(["Bad", geometry], ["Good", square])).toMatchObject({
      fields: [{ name: "Good" }],
      rejectedFields: [{ name: "Bad", reason: expect.stringContaining(reason) }],
    });
  });
});

test.each([
  ["farm.pdf", "isn't a zipped shapefile", "%PDF"],
  ["farm.shp", "in one ZIP", shapefile["fields.shp"]],
  ["farm.zip", "is damaged", zipSync(shapefile).slice(0, 300)],
  ["farm.kml", "is damaged", createKml(KML_PLACEMARK).slice(0, -40)],
  ["farm.json", "isn't UTF-8", Buffer.from(createGeoJson(["Süd", square]), "latin1")],
  ["farm.geojson", "no field boundaries", createGeoJson()],
  ["task.zip", "ISOXML", zipSync({ "TASKDATA.XML": new Uint8Array(1) })],
  ["TASKDATA.XML", "ISOXML", "<ISO11783_TaskData/>"],
  ["farm.kml", "is empty", ""],
  ["large.json", "larger than 20 MB", new Uint8Array(20_000_001)],
  ["many.json", "more than 5000 fields", createGeoJson(...Array(5001).fill(["Pin", null]))],
])("%s is refused with '%s'", async (name, expectedMessage, content) => {
  await expect(importFile(name, content)).rejects.toThrow(expectedMessage);
});
