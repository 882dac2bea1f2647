import { listAvailableProducts } from "@cropmap/contracts/product-availability";
import { describe, expect, test } from "vitest";
import {
  applyPurpose,
  calculateSpeedLimit,
  createDefaultSettings,
  describeFlight,
  DRONE_MODELS,
  findDroneModelBySdkTypes,
  findFlyableAlternatives,
  getDroneModel,
  getFlightMethod,
  isFlyable,
} from "../src/index.ts";
import { createSettings, planTestMission } from "./support.ts";

const CORN = { crop: "corn", obstacleHeightM: null };

describe.each(DRONE_MODELS)("$id", (model) => {
  test("sensor and pixel aspect ratios agree", () => {
    for (const camera of Object.values(model.cameras)) {
      expect(camera.sensorWidthMm / camera.sensorHeightMm).toBeCloseTo(
        camera.widthPx / camera.heightPx,
        1,
      );
    }
  });

  test.each([
    ["field_map", "orthomosaic"],
    ["crop_health", "ndvi"],
    ["plant_count", "plant_count"],
    ["weeds", "weeds"],
  ])("the %s preset is flyable and delivers %s", (purpose, productType) => {
    const settings = applyPurpose(createDefaultSettings(model), purpose, CORN);

    expect(isFlyable(settings)).toBe(true);
    expect(listAvailableProducts(describeFlight(settings, "corn"))).toContain(productType);
  });
});

test.each([
  ["mavic-3m", "rc-pro-enterprise", "waypoint"],
  ["mini-4-pro", "rc-n2", "waypoint"],
  ["mini-4-pro", "rc-2", "kmz_export"],
  ["mini-3", "rc-n1", "virtual_stick"],
  ["mini-3", "rc", null],
  ["air-3", "rc-n2", "kmz_export"],
])("%s with %s has flight method %s", (droneModelId, controllerId, expected) => {
  expect(getFlightMethod(getDroneModel(droneModelId), controllerId)).toBe(expected);
});

test("the camera type separates drone of one product type", () => {
  expect(
    findDroneModelBySdkTypes({ productType: "DJI_MAVIC_3_ENTERPRISE_SERIES", cameraType: "M3T" })
      .id,
  ).toBe("mavic-3t");
});

test("the crop health preset uses a multispectral camera where there is one", () => {
  expect(
    applyPurpose(createSettings({ droneModelId: "mavic-3m" }), "crop_health", CORN).captureType,
  ).toBe("multispectral");
});

test("a preset stays 10 m above the tallest obstacle", () => {
  expect(
    applyPurpose(createSettings(), "plant_count", { ...CORN, obstacleHeightM: 25 }).altitudeM,
  ).toBe(35);
});

test("the photo interval caps the planned speed", () => {
  const { plan } = planTestMission({
    droneModelId: "mavic-3m",
    captureType: "multispectral",
    altitudeM: 120,
    speedMs: 15,
  });

  expect(plan.speedMs).toBe(11.2);
});

test("motion blur caps the speed at one pixel per exposure", () => {
  expect(calculateSpeedLimit(createSettings({ altitudeM: 20 }))).toEqual({
    cause: "motion_blur",
    speedMs: 5.3,
  });
});

test("unflyable settings have a nearest flyable altitude and front overlap", () => {
  const settings = createSettings({ droneModelId: "air-3", altitudeM: 20, frontOverlapPct: 90 });

  expect(findFlyableAlternatives(settings)).toEqual({ altitudeM: 37, frontOverlapPct: 81 });
});
