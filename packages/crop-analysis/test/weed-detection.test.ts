import {
  CAMERAS,
  createLandscape,
  createPhotoRenderer,
  getFocalLengthPx,
  planCaptures,
  resizeCamera,
} from "@cropmap/farm-simulator";
import { range, sum } from "d3-array";
import { expect, test } from "vitest";
import { calculateSmallestWeedDiameterCm } from "../src/weeds/weed-detection.ts";
import {
  analyzeField,
  analyzeJpeg,
  createPlant,
  createRows,
  createWeed,
} from "./support/drawn-field.ts";
import { matchPoints } from "./support/scoring.ts";

const MATCH_RADIUS_CM = 4;

function createWeedsBetweenRows(radius) {
  return range(24).map((index) => createWeed(40 + 22.3 * index, 90 + 60 * (index % 8), radius));
}

test("finds a weed between the rows, with its leaf area", async () => {
  const { weeds } = await analyzeField([...createRows(), createWeed(250, 330, 8)]);

  expect(weeds).toEqual([
    { x: expect.closeTo(250, 0), y: expect.closeTo(330, 0), areaM2: expect.closeTo(0.02, 2) },
  ]);
});

test("reports a volunteer that looks like the crop", async () => {
  const { weeds } = await analyzeField([...createRows(), createPlant(250, 330)]);

  expect(weeds).toHaveLength(1);
});

test("finds a weed in the row that looks like those between the rows", async () => {
  const inRowWeed = createWeed(340, 300);

  const { weeds } = await analyzeField([...createRows(), ...createWeedsBetweenRows(4), inRowWeed]);

  expect(matchPoints([inRowWeed], weeds, MATCH_RADIUS_CM).size).toBe(1);
});

test("measures a solid mat of weeds across the rows within 20 %", async () => {
  const radiusM = 1.1;

  const { weeds } = await analyzeField([...createRows(), createWeed(300, 300, 100 * radiusM)]);

  const ratio = sum(weeds, ({ areaM2 }) => areaM2) / (Math.PI * radiusM ** 2);
  expect(Math.abs(ratio - 1)).toBeLessThan(0.2);
});

test("reports all vegetation of a fallow field, even in rows", async () => {
  const { weeds } = await analyzeField(createRows(), { crop: "fallow" });

  expect(weeds).toHaveLength(createRows().length);
});

test.each([
  ["straw", [214, 196, 132]],
  ["gray stones", [168, 170, 168]],
])("does not report %s on red soil", async (_, color) => {
  const debris = createWeedsBetweenRows(6).map((weed) => ({ ...weed, color }));

  const analysis = await analyzeField([...createRows(), ...debris], { soilColor: [150, 84, 62] });

  expect(analysis).toMatchObject({ weeds: [], noWeedMapReason: null });
});

test("does not report JPEG ringing beside the leaves of corn at 0.96 cm/px", async () => {
  const landscape = createLandscape({ hasWeeds: false });
  const camera = resizeCamera(CAMERAS["mavic-3m"], 2400);
  const gsdCm = 0.96;
  const altitudeM = (gsdCm / 100) * getFocalLengthPx(camera);
  const pattern = { type: "point_sampling", spacingM: 100 };
  const [capture] = planCaptures({ landscape, camera, altitudeM, pattern });
  const jpeg = await createPhotoRenderer(landscape).renderPhoto({ camera, capture, band: "rgb" });

  const analysis = await analyzeJpeg(jpeg, gsdCm, { crop: "corn", rowSpacingCm: null });

  expect(analysis).toMatchObject({ weeds: [], noWeedMapReason: null });
});

test.each([0.55, 0.72, 1.5, 3])(
  "finds weeds of the stated smallest size at %s cm/px",
  async (gsdCm) => {
    const smallestWeeds = createWeedsBetweenRows(calculateSmallestWeedDiameterCm(gsdCm) / 2);

    const { weeds } = await analyzeField(smallestWeeds, { crop: "fallow", gsdCm });

    expect(matchPoints(smallestWeeds, weeds, MATCH_RADIUS_CM).size).toBe(smallestWeeds.length);
  },
);
