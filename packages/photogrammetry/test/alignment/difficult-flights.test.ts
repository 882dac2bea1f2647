import { createLandscape, FARM_CENTER } from "@cropmap/farm-simulator";
import { createLocalProjection, measureDistanceM } from "@cropmap/geo";
import { expect, test } from "vitest";
import { alignFiles } from "./flight-store.ts";
import { measureTrueErrors } from "./ground-truth.ts";
import { simulateFlight } from "./simulated-flight.ts";

const MINIMUM_OVERLAP = { type: "grid", frontOverlapPct: 60, sideOverlapPct: 60 };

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
      lengthM: 60,
      altitudeM: 80,
      landscape: createLandscape({ reliefM: 30 }),
      pattern: MINIMUM_OVERLAP,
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

test("places photos of open water by position, and marks them approximate", async () => {
  const { toLatLng } = createLocalProjection(FARM_CENTER);
  const landscape = createLandscape({
    pond: { center: toLatLng({ eastM: 0, northM: 100 }), radiusM: 100 },
  });
  const { files, truth } = await simulateFlight({
    widthM: 50,
    lengthM: 160,
    landscape,
    pattern: MINIMUM_OVERLAP,
  });

  const alignment = await alignFiles(files);

  expect(alignment.quality.verdict).toBe("approximate");
  expect(new Set(alignment.photos.map((photo) => photo.placement))).toEqual(
    new Set(["matched", "approximate"]),
  );
  expect(Math.max(...measureCameraErrorsM(alignment, truth))).toBeLessThan(3);
});

test("fails a flight that shows only water", async () => {
  const landscape = createLandscape({ pond: { center: FARM_CENTER, radiusM: 200 } });
  const { files } = await simulateFlight({ widthM: 50, lengthM: 30, landscape });

  const { quality } = await alignFiles(files);

  expect(quality).toMatchObject({
    verdict: "failed",
    reason: expect.stringContaining("Too few photos could be joined"),
  });
});

test("places point samples that do not overlap at the scale of their height tags", async () => {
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
  const hover = (capture) => ({
    ...capture,
    pose: { ...capture.pose, position: FARM_CENTER },
    tags: { ...capture.tags, position: FARM_CENTER },
  });
  const { files } = await simulateFlight({ widthM: 5, lengthM: 40, editCapture: hover });

  const { quality } = await alignFiles(files);

  expect(quality).toMatchObject({ verdict: "good", gsdCm: expect.closeTo(12, 0) });
});
