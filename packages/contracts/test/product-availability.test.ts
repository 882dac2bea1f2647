import { expect, test } from "vitest";
import { CROP_IDS } from "../src/crops.ts";
import {
  getCropLayout,
  listAvailableProducts,
  listMissingProducts,
} from "../src/product-availability.ts";

const LOW_FLIGHT = { pattern: "mapping", gsdCm: 0.72, bands: ["rgb"], crop: "corn" };
const ALL_PRODUCTS = ["orthomosaic", "ndvi", "plant_count", "weeds"];

test.each([
  ["a low mapping flight", {}, ALL_PRODUCTS],
  ["a crop that the user typed", { crop: "Pumpkins" }, ALL_PRODUCTS],
  ["point sampling", { pattern: "point_sampling" }, ["plant_count", "weeds"]],
  ["a flight at 1.3 cm/px", { gsdCm: 1.3 }, ["orthomosaic", "ndvi", "weeds"]],
  ["a high flight", { gsdCm: 2.7 }, ["orthomosaic", "ndvi"]],
  ["a drilled crop", { crop: "wheat" }, ["orthomosaic", "ndvi"]],
  ["a fallow field", { crop: "fallow", gsdCm: 2.7 }, ["orthomosaic", "ndvi", "weeds"]],
  ["red and near-infrared alone", { bands: ["red", "nir"] }, ["ndvi"]],
])("lists the products of %s", (_, changes, expectedProducts) => {
  expect(listAvailableProducts({ ...LOW_FLIGHT, ...changes })).toEqual(expectedProducts);
});

test.each(CROP_IDS.filter((crop) => getCropLayout(crop) === "rows"))(
  "a 12 MP camera at 20 m can count %s",
  (crop) => {
    expect(listAvailableProducts({ ...LOW_FLIGHT, crop })).toContain("plant_count");
  },
);

test("names the resolution that would add a product", () => {
  expect(listMissingProducts({ ...LOW_FLIGHT, gsdCm: 1.3 })).toEqual([
    { type: "plant_count", advice: "Fly lower, at 1 cm/px or finer, to add a plant count." },
  ]);
});
