import { calculateDistanceM } from "@cropmap/geo";
import { createByteSource, readPhotoMetadata } from "@cropmap/photo-metadata";
import { mean } from "es-toolkit/math";
import sharp from "sharp";
import { expect, test } from "vitest";
import {
  CAMERAS,
  createLandscape,
  createPhotoRenderer,
  getBandPose,
  getFocalLengthPx,
  projectToGround,
  resizeCamera,
} from "../src/index.ts";
import { createExactCapture } from "./support.ts";

const landscape = createLandscape();
const camera = resizeCamera(CAMERAS["mavic-3m-bands"], 648);
const capture = { ...createExactCapture({ altitudeM: 50 }), brightness: 0.7 };
const gsdM = 50 / getFocalLengthPx(camera);
const red = await renderBand("red");
const nir = await renderBand("nir");

async function renderBand(band) {
  const file = await createPhotoRenderer(landscape).renderPhoto({ camera, capture, band });
  const bytes = await sharp(file).toColourspace("grey16").raw({ depth: "ushort" }).toBuffer();
  const { metadata } = await readPhotoMetadata(createByteSource(file));
  return {
    file,
    metadata,
    values: new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2),
  };
}

/** DJI's radiometric correction, averaged over 50 x 50 pixels. */
function correctRegion({ metadata: { radiometry }, values }, center) {
  const { opticalCenterPx, vignettingCoefficients, sensorGain, exposureSeconds, irradiance } =
    radiometry;
  const signals = [];
  for (let y = center.y - 25; y < center.y + 25; y++) {
    for (let x = center.x - 25; x < center.x + 25; x++) {
      const radius = Math.hypot(x - opticalCenterPx.x, y - opticalCenterPx.y);
      const vignetting = vignettingCoefficients.reduce(
        (sum, coefficient, index) => sum + coefficient * radius ** (index + 1),
        1,
      );
      signals.push((values[y * camera.widthPx + x] - radiometry.blackLevel) * vignetting);
    }
  }
  return (
    (mean(signals) * radiometry.sensorGainAdjustment) / (sensorGain * exposureSeconds * irradiance)
  );
}

function getTrueReflectance(pixel) {
  return landscape.getReflectance(
    projectToGround(landscape, camera, capture.pose, pixel),
    50 * gsdM,
  );
}

test("a band is a 16-bit TIFF", async () => {
  expect(await sharp(red.file).metadata()).toMatchObject({
    format: "tiff",
    depth: "ushort",
    channels: 1,
    width: 648,
    height: 486,
  });
});

test("a band is geotagged", () => {
  expect(red.metadata.position.lat).toBeCloseTo(41.59, 8);
});

test("the bands of a capture share its UUID", () => {
  expect(red.metadata.captureId).toMatch(/^[0-9a-f]{32}$/);
  expect(nir.metadata.captureId).toBe(red.metadata.captureId);
});

test.each([
  { x: 324, y: 243 },
  { x: 60, y: 90 },
])("DJI's correction recovers the true NDVI at pixel ($x, $y)", (pixel) => {
  const redValue = correctRegion(red, pixel);
  const nirValue = correctRegion(nir, pixel);

  const ndvi = (nirValue - redValue) / (nirValue + redValue);

  expect(Math.abs(ndvi - getTrueReflectance(pixel).ndvi)).toBeLessThan(0.012);
});

test("VignettingData removes the vignetting", () => {
  const [centerScale, cornerScale] = [
    { x: 324, y: 243 },
    { x: 600, y: 440 },
  ].map((pixel) => correctRegion(nir, pixel) / getTrueReflectance(pixel).nir);

  expect(cornerScale / centerScale).toBeCloseTo(1, 1);
});

test("CalibratedHMatrix removes most of the offset between the bands", () => {
  const [, , shiftX, , , shiftY] = red.metadata.radiometry.calibratedHomography;
  const redGround = projectToGround(landscape, camera, getBandPose(capture, "red"), {
    x: 324,
    y: 243,
  });
  const measureOffsetM = (x, y) =>
    calculateDistanceM(redGround, projectToGround(landscape, camera, capture.pose, { x, y }));

  expect(measureOffsetM(324 + shiftX, 243 + shiftY)).toBeLessThan(measureOffsetM(324, 243) / 2);
});
