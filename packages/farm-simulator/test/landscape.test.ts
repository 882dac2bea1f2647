import {
  ACRES_PER_HECTARE,
  calculateAreaHa,
  getBoundsCenter,
  getPolygonBounds,
  isInPolygon,
} from "@cropmap/geo";
import { expect, test } from "vitest";
import {
  createLandscape,
  createRectangle,
  DEFAULT_FIELD,
  DEMO_AREA,
  FARM_CENTER,
} from "../src/landscape/index.ts";
import { farmProjection } from "./support.ts";

const landscape = createLandscape();
const flooded = createLandscape({ pond: { center: FARM_CENTER, radiusM: 20 } });
const healthyPosition = farmProjection.toLatLng({ eastM: 0, northM: -80 });
const weedPatch = createRectangle(DEFAULT_FIELD.weedPatches[2].center, 10, 10);

function measurePlantsPerAcre(center, sizeM) {
  const area = createRectangle(center, sizeM, sizeM);
  return landscape.countPlants(area) / (calculateAreaHa(area) * ACRES_PER_HECTARE);
}

test("the default field is about 40 ha of corn", () => {
  expect(DEFAULT_FIELD).toMatchObject({ crop: "corn", rowSpacingCm: 76.2, seedsPerAcre: 32_000 });
  expect(Math.abs(calculateAreaHa(DEFAULT_FIELD.boundary) - 40)).toBeLessThan(1);
});

test("every seed has the same default field", () => {
  expect(createLandscape({ seed: 77 }).findField(FARM_CENTER)).toEqual(DEFAULT_FIELD);
});

test("another seed has other plants", () => {
  expect(createLandscape({ seed: 77 }).listPlants(weedPatch)).not.toEqual(
    landscape.listPlants(weedPatch),
  );
});

test("a road is in no field", () => {
  expect(landscape.findField(farmProjection.toLatLng({ eastM: -330, northM: 0 }))).toBeUndefined();
});

test.each(["stressZones", "thinStands", "weedPatches"])(
  "the demo area holds one of the %s",
  (kind) => {
    expect(DEFAULT_FIELD[kind].some(({ center }) => isInPolygon(center, DEMO_AREA))).toBe(true);
  },
);

test("96 % of the seeds emerge in a healthy stand", () => {
  expect(measurePlantsPerAcre(healthyPosition, 40 * 0.762) / 32_000).toBeCloseTo(0.96, 2);
});

test("about half of the seeds emerge in the core of a thin stand", () => {
  const { center } = DEFAULT_FIELD.thinStands[0];

  expect(measurePlantsPerAcre(center, 10 * 0.762) / 32_000).toBeCloseTo(0.52, 1);
});

test("the seeding rate holds on the ground far from the farm's latitude", () => {
  const field = Array.from({ length: 50 }, (_, index) =>
    landscape.findField({ lat: -33, lng: 147 + index / 100 }),
  ).find(
    (candidate) => candidate?.crop === "corn" && candidate.boundary.coordinates[0].length === 5,
  );
  const center = getBoundsCenter(getPolygonBounds(field.boundary));

  expect(measurePlantsPerAcre(center, 40 * 0.762) / field.seedsPerAcre).toBeCloseTo(0.96, 1);
});

test("a weed patch has more than one weed per square meter", () => {
  expect(landscape.listWeeds(weedPatch).length).toBeGreaterThan(100);
});

test("a weed-free landscape has no weeds", () => {
  expect(createLandscape({ hasWeeds: false }).listWeeds(DEMO_AREA)).toEqual([]);
});

test("bare soil has no crop plants", () => {
  expect(createLandscape({ canopy: "bare" }).countPlants(DEMO_AREA)).toBe(0);
});

test("a pond has no plants", () => {
  expect(flooded.countPlants(createRectangle(FARM_CENTER, 20, 20))).toBe(0);
});

test("water has a negative NDVI", () => {
  expect(flooded.getReflectance(FARM_CENTER, 3).ndvi).toBeLessThan(0);
});

test("stressed young corn has an NDVI of about 0.2", () => {
  expect(landscape.getReflectance(DEFAULT_FIELD.stressZones[0].center, 3).ndvi).toBeCloseTo(0.2, 1);
});

test("healthy young corn has an NDVI above 0.35", () => {
  expect(landscape.getReflectance(healthyPosition, 3).ndvi).toBeGreaterThan(0.35);
});

test("a closed canopy has an NDVI above 0.75", () => {
  const closedCanopy = createLandscape({ canopy: "closed" });

  expect(closedCanopy.getReflectance(healthyPosition, 3).ndvi).toBeGreaterThan(0.75);
});

test("reliefM is the height from a trough to a crest", () => {
  const { getElevationM } = createLandscape({ reliefM: 30 });
  const crestM = getElevationM(farmProjection.toLatLng({ eastM: 165, northM: 0 }));
  const troughM = getElevationM(farmProjection.toLatLng({ eastM: -165, northM: 0 }));

  expect(crestM - troughM).toBeCloseTo(30, 1);
});
