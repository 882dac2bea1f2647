import { productSchema, productTypeSchema } from "@cropmap/contracts/product";
import { listWeedLocations } from "@cropmap/contracts/weeds";
import { ACRES_PER_HECTARE, calculateAreaHa } from "@cropmap/geo";
import { sumBy, uniq } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { SIMULATED_FLIGHT } from "../support/processed-flight.ts";
import { client, getFile, getResult, productChanges, products } from "./flight-fixture.ts";

describe("product records", () => {
  test.each(productTypeSchema.options)("%s is ready, with a quality summary", (type) => {
    expect(productSchema.parse(products[type])).toMatchObject({
      status: "ready",
      progress: null,
      stats: {
        quality: { photoCount: 6, usedPhotoCount: 6, approximatePct: 0 },
        rejectedPhotos: [],
        missingProducts: [],
      },
    });
  });

  test("the mission is done", async () => {
    expect((await client.pullChanges()).records.mission[0].status).toBe("done");
  });

  test("the field's refresh date is that of its newest product", async () => {
    const creationTimes = Object.values(products).map(({ createdAt }) => createdAt);

    expect((await client.pullChanges()).records.field[0].refreshedAt).toBe(
      creationTimes.sort().at(-1),
    );
  });

  test("the change feed reports rising progress", () => {
    const percentages = productChanges
      .filter(({ type, progress }) => type === "orthomosaic" && progress)
      .map(({ progress }) => progress.progressPct);

    expect(uniq(percentages).length).toBeGreaterThan(1);
    expect(percentages).toEqual(percentages.toSorted((a, b) => a - b));
  });

  test("the population is within 3 % of the truth", async () => {
    const { coordinates } = (await getResult("plant_count")).coverage.examinedGround;
    const polygons = coordinates.map((rings) => ({ type: "Polygon", coordinates: rings }));
    const plantCount = sumBy(polygons, (polygon) =>
      SIMULATED_FLIGHT.landscape.countPlants(polygon),
    );
    const expected =
      plantCount / (sumBy(polygons, (polygon) => calculateAreaHa(polygon)) * ACRES_PER_HECTARE);

    expect(Math.abs(products.plant_count.stats.plantsPerAcre / expected - 1)).toBeLessThan(0.03);
  });

  test("each point of the weed map is a WeedPoint", async () => {
    const locations = listWeedLocations(await getResult("weeds"));

    const weedPoints = (await getFile("weeds", "weed-points")).json();

    expect(weedPoints).toHaveLength(locations.length);
    expect(weedPoints).toContainEqual({
      ...locations[0],
      id: expect.any(String),
      productId: products.weeds.id,
    });
  });
});
