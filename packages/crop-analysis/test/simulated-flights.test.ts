import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { findPopulationCell } from "@cropmap/contracts/plant-count";
import { listWeedLocations } from "@cropmap/contracts/weeds";
import {
  CAMERAS,
  createLandscape,
  createRectangle,
  DEFAULT_FIELD,
  FARM_CENTER,
  resizeCamera,
} from "@cropmap/farm-simulator";
import {
  calculateAreaHa,
  calculateDistanceM,
  createLocalProjection,
  isInPolygon,
} from "@cropmap/geo";
import { min, sum } from "d3-array";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import {
  analyzeFlight,
  calculateTruePopulation,
  createPhotoReader,
  simulateAlignedFlight,
  listPolygons,
} from "./support/simulated-flight.ts";

const PLANTING = { crop: "corn", rowSpacingCm: 76.2, seedingRatePerAcre: 32_000 };
const MAX_POPULATION_ERROR = 0.03;
const MAX_SAMPLE_ERROR = 0.05;
const GPS_ERROR_M = 2;

// The middle of a Mini 4 Pro's sensor: its 0.72 cm/px at 20 m, in a sixth of the pixels.
const MINI = CAMERAS["mini-4-pro"];
const CAMERA = {
  ...resizeCamera(MINI, 1680),
  model: "Test",
  sensorWidthMm: (MINI.sensorWidthMm * 1680) / MINI.widthPx,
};

const directory = await mkdtemp(join(tmpdir(), "crop-flights-"));
afterAll(() => rm(directory, { recursive: true }));

/** Returns a function that analyzes the flight, with any of its inputs replaced. */
async function prepareFlight(pattern, fieldBoundary, options) {
  const flightDirectory = join(directory, pattern);
  const alignment = await simulateAlignedFlight(flightDirectory, {
    camera: CAMERA,
    altitudeM: 20,
    area: fieldBoundary,
    ...options,
  });
  const readPhoto = createPhotoReader(flightDirectory);
  return ({ boundary = fieldBoundary, planting = {}, editPhoto = (bytes) => bytes } = {}) =>
    analyzeFlight(
      { pattern, boundary, planting: { ...PLANTING, ...planting }, alignment },
      async (photoId) => editPhoto(await readPhoto(photoId), photoId),
    );
}

/** Adds bytes after the first quantization table of a JPEG, which libjpeg skips with a warning. */
function insertExtraneousBytes(jpeg) {
  const tableOffset = jpeg.indexOf(Buffer.of(0xff, 0xdb, 0x00, 0x43));
  const offset = tableOffset + 2 + jpeg.readUInt16BE(tableOffset + 2);
  return Buffer.concat([jpeg.subarray(0, offset), Buffer.alloc(3), jpeg.subarray(offset)]);
}

function calculatePopulationError({ plantsPerAcre, coverage }, landscape) {
  return Math.abs(
    plantsPerAcre / calculateTruePopulation(landscape, listPolygons(coverage.examinedGround)) - 1,
  );
}

describe("a mapping flight over a weed patch", () => {
  const landscape = createLandscape();
  const [weedPatch] = DEFAULT_FIELD.weedPatches;
  const area = createRectangle(weedPatch.center, 20, 16);
  let analyze, plantCount, weeds, evidenceByCellId;

  beforeAll(async () => {
    const pattern = { type: "grid", frontOverlapPct: 60, sideOverlapPct: 60 };
    // The footprints of these 3 × 3 photos cover the field.
    const flownArea = createRectangle(weedPatch.center, 10, 8);
    analyze = await prepareFlight("mapping", area, { landscape, area: flownArea, pattern });
    ({ plantCount, weeds, evidenceByCellId } = await analyze());
  });

  test("gives the population within 3 %", () => {
    expect(calculatePopulationError(plantCount, landscape)).toBeLessThan(MAX_POPULATION_ERROR);
  });

  test("examines each piece of ground once, up to 2 m from the boundary", () => {
    expect(weeds.coverage.examinedAreaHa).toBeCloseTo((16 * 12) / 10_000, 4);
  });

  test("divides the whole field among the population classes", () => {
    expect(sum(plantCount.classes, ({ areaHa }) => areaHa)).toBeCloseTo(calculateAreaHa(area), 3);
  });

  test("finds the cell at a tapped position", () => {
    expect(plantCount.cells.map((cell) => findPopulationCell(plantCount, cell))).toEqual(
      plantCount.cells,
    );
  });

  test("marks leaves in the evidence of every cell", async () => {
    expect(plantCount.cells).toHaveLength(2);
    for (const { id } of plantCount.cells) {
      const { evidence, jpeg } = evidenceByCellId.get(id);
      const pixels = await sharp(jpeg).blur(4).raw().toBuffer();
      const offsets = evidence.plants.map(({ x, y }) => 3 * (y * evidence.widthPx + x));
      const greenOffsets = offsets.filter((offset) => pixels[offset + 1] > pixels[offset]);
      expect(greenOffsets.length / offsets.length).toBeGreaterThan(0.95);
    }
  });

  test("reports weeds only where weeds grow", () => {
    const trueWeeds = landscape.listWeeds(area);
    const distancesM = listWeedLocations(weeds).map((weed) =>
      min(trueWeeds, (position) => calculateDistanceM(weed, position)),
    );

    expect(distancesM.length).toBeGreaterThan(0);
    expect(Math.max(...distancesM)).toBeLessThan(GPS_ERROR_M);
  });

  test("ranks the true weed patch first", () => {
    expect(calculateDistanceM(weeds.patches[0], weedPatch.center)).toBeLessThan(weedPatch.radiusM);
  });

  test("reports no weed in a hole of the boundary", async () => {
    const hole = createRectangle(weedPatch.center, 6, 4);
    const boundary = { type: "Polygon", coordinates: [...area.coordinates, ...hole.coordinates] };
    const countInHole = (weedMap) =>
      listWeedLocations(weedMap).filter((weed) => isInPolygon(weed, hole)).length;

    const result = await analyze({ boundary });

    expect(countInHole(weeds)).toBeGreaterThan(0);
    expect(countInHole(result.weeds)).toBe(0);
  });

  test("gives a reason for a field that the photos do not show", async () => {
    const result = await analyze({ boundary: createRectangle({ lat: 41.6, lng: -93.6 }, 50, 50) });

    const noResult = { status: "no_result", reason: "outside_boundary" };
    expect(result).toMatchObject({ plantCount: noResult, weeds: noResult });
  });
});

describe("a point-sampling flight over a clean field on a slope", () => {
  const landscape = createLandscape({ hasWeeds: false, reliefM: 8 });
  const { toLatLng } = createLocalProjection(FARM_CENTER);
  const area = createRectangle(toLatLng({ eastM: 0, northM: -150 }), 300, 200);
  const firstSampleArea = createRectangle(toLatLng({ eastM: -100, northM: -200 }), 100, 100);
  const firstLineArea = createRectangle(toLatLng({ eastM: -100, northM: -150 }), 100, 200);
  let analyze, plantCount, weeds;

  beforeAll(async () => {
    // The barometer reads 1.5 m low.
    const editCapture = (capture) => ({
      ...capture,
      pose: { ...capture.pose, elevationM: capture.pose.elevationM + 1.5 },
    });
    const pattern = { type: "point_sampling", spacingM: 100 };
    analyze = await prepareFlight("point_sampling", area, { landscape, pattern, editCapture });
    ({ plantCount, weeds } = await analyze());
  });

  test("gives the population within 3 %", () => {
    expect(calculatePopulationError(plantCount, landscape)).toBeLessThan(MAX_POPULATION_ERROR);
  });

  test("corrects each sample for its own height", () => {
    const errors = plantCount.cells.map(({ plantsPerAcre, lat, lng }) =>
      Math.abs(
        plantsPerAcre /
          calculateTruePopulation(landscape, [createRectangle({ lat, lng }, 14 * 0.762, 8)]) -
          1,
      ),
    );

    expect(errors).toHaveLength(6);
    expect(Math.max(...errors)).toBeLessThan(MAX_SAMPLE_ERROR);
  });

  test("reports no weeds", () => {
    expect(weeds).toMatchObject({ status: "mapped", weedCount: 0, points: [], patches: [] });
  });

  test("marks the ground between the samples as not examined", () => {
    const unexaminedHa = sum(listPolygons(weeds.coverage.unexaminedGround), (polygon) =>
      calculateAreaHa(polygon),
    );

    expect(weeds.coverage.examinedPct).toBeLessThan(1);
    expect(unexaminedHa + weeds.coverage.examinedAreaHa).toBeCloseTo(calculateAreaHa(area), 2);
  });

  describe("its first sample", () => {
    let expectedPopulation;
    async function countFirstSample(options) {
      return (await analyze({ boundary: firstSampleArea, ...options })).plantCount.plantsPerAcre;
    }

    beforeAll(async () => {
      expectedPopulation = await countFirstSample({});
      expect(expectedPopulation).toBeGreaterThan(0);
    });

    test("gives the same population for another seeding rate", async () => {
      const planting = { seedingRatePerAcre: 64_000 };

      expect(await countFirstSample({ planting })).toBe(expectedPopulation);
    });

    test("gives the same population from a JPEG that makes the decoder warn", async () => {
      expect(await countFirstSample({ editPhoto: insertExtraneousBytes })).toBe(expectedPopulation);
    });
  });

  test("skips a blurred photo, and counts it as skipped", async () => {
    const editPhoto = (bytes, photoId) =>
      photoId.includes("_0002_") ? sharp(bytes).blur(4).toBuffer() : bytes;

    const result = await analyze({ boundary: firstLineArea, editPhoto });

    expect(result.plantCount.coverage).toMatchObject({
      photoCount: 1,
      skippedPhotoCounts: { blurred: 1 },
    });
  });
});
