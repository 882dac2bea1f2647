import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { getDatasetPath } from "../../../test/dataset-directory.ts";
import { readBytes } from "./tagged-photo.ts";

const MAVIC_3M_NIR = "multispectral-mavic-3m/photos/DJI_20231001142607_0046_MS_NIR.TIF";
const P4_RED = "multispectral-p4/photos/DJI_0013.TIF";

async function readMetadata(path) {
  return (await readBytes(await readFile(getDatasetPath(path)))).metadata;
}

test("scales the focal length of a resized Canon photo whose EXIF size is stale", async () => {
  const { camera } = await readMetadata("flight-seneca/photos/IMG_0447.jpg");

  expect(camera.focalLengthPx).toBeCloseTo(2497.7, 1);
});

test("reads the radiometric tags of a Mavic 3M band", async () => {
  expect(await readMetadata(MAVIC_3M_NIR)).toMatchObject({
    band: "nir",
    captureId: "56ea7ab91c0c4fc29e568f3cb7e8b66d",
    radiometry: {
      blackLevel: 3200,
      sensorGain: 1.525,
      sensorGainAdjustment: 0.967832,
      exposureSeconds: 0.001953,
      irradiance: 10723.887695,
    },
  });
});

test("reads the lens of a P4 Multispectral band, whose tags follow its pixels", async () => {
  const { camera } = await readMetadata(P4_RED);

  expect(camera.calibration).toMatchObject({
    principalYPx: expect.closeTo(650 - 31.885),
    k1: -0.410163,
    k3: -0.281229,
  });
});

test.each([MAVIC_3M_NIR, P4_RED])("rejects the first half of %s as damaged", async (path) => {
  const bytes = await readFile(getDatasetPath(path));

  const { rejection } = await readBytes(bytes.subarray(0, bytes.length >> 1));

  expect(rejection.code).toBe("damaged");
});
