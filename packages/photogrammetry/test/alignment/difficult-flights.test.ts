import { createLandscape, FARM_CENTER } from "@cropmap/farm-simulator";
import { createLocalProjection, measureDistanceM } from "@cropmap/geo";
import { beforeAll, describe, expect, test } from "vitest";
import { alignFiles } from "./flight-store.ts";
import { measureTrueErrors } from "./ground-truth.ts";
import { simulateFlight } from "./simulated-flight.ts";

function expectSeamlessMap(alignment, truth) {
  expect(alignment.quality).toMatchObject({ verdict: "good", componentCount: 1 });
  expect(measureTrueErrors(alignment, truth).maxSeamStepM).toBeLessThan(
    alignment.quality.gsdCm / 100,
  );
}

function measureCameraErrorsM({ origin, photos }, truth) {
  const { toLocal } = createLocalProjection(origin);
  return photos.map(({ photoId, camera }) =>
    measureDistanceM(camera.center, toLocal(truth.photosById.get(photoId).capture.pose.position)),
  );
}

function changeBattery(capture, index) {
  if (index < 6) return capture;
  const tags = { ...capture.tags, relativeAltitudeM: capture.tags.relativeAltitudeM + 15 };
  return { ...capture, brightness: 0.4, tags };
}

test.each([
  [
    "30 m of relief",
    {
      widthM: 340,
      lengthM: 35,
      altitudeM: 80,
      landscape: createLandscape({ reliefM: 30 }),
    },
  ],
  [
    "a closed canopy",
    { widthM: 70, lengthM: 50, landscape: createLandscape({ canopy: "closed" }) },
  ],
  [
    "bare soil",
    { widthM: 70, lengthM: 50, landscape: createLandscape({ canopy: "bare", hasWeeds: false }) },
  ],
  [
    "a second battery with another altitude offset and less light",
    { widthM: 70, lengthM: 50, editCapture: changeBattery },
  ],
  ["a single line", { widthM: 5, lengthM: 100 }],
])("joins a flight with %s to within a pixel", async (_, options) => {
  const { files, truth } = await simulateFlight(options);

  expectSeamlessMap(await alignFiles(files), truth);
});

test("joins two batteries that flew at 60 m and at 80 m", async () => {
  const { toLatLng } = createLocalProjection(FARM_CENTER);
  const low = await simulateFlight({ widthM: 50, lengthM: 60, altitudeM: 60, namePrefix: "low" });
  const high = await simulateFlight({
    widthM: 60,
    lengthM: 60,
    altitudeM: 80,
    namePrefix: "high",
    center: toLatLng({ eastM: 60, northM: 0 }),
  });
  const photosById = new Map([...low.truth.photosById, ...high.truth.photosById]);

  expectSeamlessMap(await alignFiles([...low.files, ...high.files]), { ...low.truth, photosById });
});

describe("a flight that is partly over open water", () => {
  let alignment, truth;

  beforeAll(async () => {
    const center = createLocalProjection(FARM_CENTER).toLatLng({ eastM: 0, northM: 100 });
    const landscape = createLandscape({ pond: { center, radiusM: 100 } });
    const flight = await simulateFlight({ widthM: 50, lengthM: 160, landscape });
    truth = flight.truth;
    alignment = await alignFiles(flight.files);
  });

  test("has the verdict approximate", () => {
    expect(alignment.quality.verdict).toBe("approximate");
  });

  test("has both matched and approximate photos", () => {
    expect(new Set(alignment.photos.map((photo) => photo.placement))).toEqual(
      new Set(["matched", "approximate"]),
    );
  });

  test("has every camera within 3 m of its true position", () => {
    expect(Math.max(...measureCameraErrorsM(alignment, truth))).toBeLessThan(3);
  });
});

test("fails a flight that shows only water", async () => {
  const landscape = createLandscape({ pond: { center: FARM_CENTER, radiusM: 200 } });
  const { files } = await simulateFlight({ widthM: 50, lengthM: 50, landscape });

  const { quality } = await alignFiles(files);

  expect(quality).toMatchObject({
    verdict: "failed",
    reason: expect.stringContaining("Too few photos could be joined"),
  });
});

test("takes the scale of point samples that do not overlap from their height tags", async () => {
  const { files } = await simulateFlight({
    widthM: 100,
    lengthM: 100,
    altitudeM: 20,
    pattern: { type: "point_sampling", spacingM: 50 },
  });

  const { quality } = await alignFiles(files);

  expect(quality).toMatchObject({
    verdict: "approximate",
    approximatePhotoCount: files.length,
    gsdCm: expect.closeTo(4, 1),
  });
});

test("keeps the scale of photos from a hovering drone", async () => {
  const moveToFarmCenter = (capture) => ({
    ...capture,
    pose: { ...capture.pose, position: FARM_CENTER },
    tags: { ...capture.tags, position: FARM_CENTER },
  });
  const { files } = await simulateFlight({ widthM: 5, lengthM: 40, editCapture: moveToFarmCenter });

  const { quality } = await alignFiles(files);

  expect(quality).toMatchObject({ verdict: "good", gsdCm: expect.closeTo(12, 0) });
});
