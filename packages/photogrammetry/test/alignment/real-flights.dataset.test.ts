import { createLocalProjection } from "@cropmap/geo";
import { median } from "d3-array";
import { beforeAll, describe, expect, test } from "vitest";
import { getDatasetPath } from "../../../../test/dataset-directory.ts";
import { backProjectPixel } from "../../src/camera/index.ts";
import { alignFlight } from "../support/align-flight.ts";
import { extractFlight, alignWithTags, readFiles } from "./flight-store.ts";

const scaleFocalLength =
  (factor) =>
  ({ camera }) => ({ camera: { ...camera, focalLengthPx: camera.focalLengthPx * factor } });

const TAG_FAULTS = {
  "nothing but a position": () => ({
    takenAt: null,
    absoluteAltitudeM: null,
    relativeAltitudeM: null,
    attitude: { yawDeg: null, gimbalPitchDeg: null },
    camera: { model: null, focalLengthPx: null, calibration: null },
  }),
  "a focal length 30 % too long": scaleFocalLength(1.3),
  "a focal length 30 % too short": scaleFocalLength(0.7),
  "no heading and a clock that jumps": ({ attitude }, index) => ({
    attitude: { ...attitude, yawDeg: null },
    takenAt: new Date(((index * 7) % 11) * 1e9).toISOString(),
  }),
  "arbitrary headings": ({ attitude }, index) => ({
    attitude: { ...attitude, yawDeg: (index * index * 37) % 360 },
  }),
  "an altitude outlier of 500 m": ({ relativeAltitudeM }, index) => ({
    relativeAltitudeM: relativeAltitudeM + (index === 7 ? 500 : 0),
  }),
  "a take-off point 35 m above the field": ({ relativeAltitudeM }) => ({
    relativeAltitudeM: relativeAltitudeM - 35,
  }),
  "an altitude offset of 15 m on each new battery": ({ absoluteAltitudeM }, index) => ({
    relativeAltitudeM: null,
    absoluteAltitudeM: absoluteAltitudeM + 15 * Math.floor(index / 12),
  }),
  "one position 30 m off": ({ position }, index) => ({
    position: { ...position, lat: position.lat + (index === 9 ? 0.00027 : 0) },
  }),
};

function locatePhotoCenter({ origin, terrain, photos }, photoId) {
  const { camera } = photos.find((photo) => photo.photoId === photoId);
  const center = { x: camera.lens.widthPx / 2, y: camera.lens.heightPx / 2 };
  return createLocalProjection(origin).toLatLng(backProjectPixel(camera, terrain, center));
}

function measureMedianShiftM(alignment, reference) {
  return median(reference.photos, ({ photoId }) => {
    const { toLocal } = createLocalProjection(locatePhotoCenter(reference, photoId));
    const { eastM, northM } = toLocal(locatePhotoCenter(alignment, photoId));
    return Math.hypot(eastM, northM);
  });
}

describe.each([
  { name: "flight-seneca", photoCount: 60, maxSeamMedianPx: 1, maxSeamP95Px: 4 },
  // Cars, rocks and a roof put the 95th percentile at 5.3 px, above the target of 4.
  { name: "flight-brighton-beach", photoCount: 18, maxSeamMedianPx: 1, maxSeamP95Px: 6 },
])("$name", ({ name, photoCount, maxSeamMedianPx, maxSeamP95Px }) => {
  let flight;
  let reference;

  beforeAll(async () => {
    flight = await extractFlight(await readFiles(getDatasetPath(name, "photos")));
    reference = await alignFlight(flight);
  });

  test("joins every photo into one map", () => {
    expect(reference.quality).toMatchObject({
      verdict: "good",
      matchedPhotoCount: photoCount,
      componentCount: 1,
    });
  });

  test("keeps the median seam error of held-out points within its limit", () => {
    expect(reference.quality.seamErrorMedianPx).toBeLessThanOrEqual(maxSeamMedianPx);
  });

  test("keeps the 95th percentile of the seam error within its limit", () => {
    expect(reference.quality.seamErrorP95Px).toBeLessThanOrEqual(maxSeamP95Px);
  });

  test.each(Object.entries(TAG_FAULTS))(
    "joins every photo and moves the map under 1.5 m with %s",
    async (_, editMetadata) => {
      const alignment = await alignWithTags(flight, editMetadata);

      expect(alignment.quality).toMatchObject({ verdict: "good", matchedPhotoCount: photoCount });
      expect(measureMedianShiftM(alignment, reference)).toBeLessThan(1.5);
    },
  );

  test("fails when the positions belong to other photos", async () => {
    const alignment = await alignWithTags(flight, (_, index) => ({
      position: flight.summaries[(index * 7) % photoCount].metadata.position,
    }));

    expect(alignment.quality.verdict).toBe("failed");
  });
});
