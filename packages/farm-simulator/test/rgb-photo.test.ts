import { measureDistanceM } from "@cropmap/geo";
import { createByteSource, readPhotoMetadata } from "@cropmap/photo-metadata";
import { mean } from "es-toolkit/math";
import sharp from "sharp";
import { expect, test } from "vitest";
import {
  CAMERAS,
  createLandscape,
  createPhotoRenderer,
  createRectangle,
  FARM_CENTER,
  getFocalLengthPx,
  projectToGround,
  resizeCamera,
} from "../src/index.ts";
import { createExactCapture, farmProjection, readRegion } from "./support.ts";

const camera = resizeCamera(CAMERAS["mini-4-pro"], 400);
const lake = createLandscape({ pond: { center: FARM_CENTER, radiusM: 200 } });

function renderPhoto(capture, landscape = createLandscape()) {
  return createPhotoRenderer(landscape).renderPhoto({ camera, capture, band: "rgb" });
}

test("a JPEG carries EXIF and drone-dji tags", async () => {
  const photo = await renderPhoto(createExactCapture({ yawDeg: 270 }));

  const { metadata } = await readPhotoMetadata(createByteSource(photo));

  expect(metadata).toMatchObject({
    position: { lat: expect.closeTo(41.59, 8), lng: expect.closeTo(-93.62, 8) },
    takenAt: "2026-06-04T16:00:00.000Z",
    absoluteAltitudeM: 340,
    relativeAltitudeM: 50,
    attitude: { yawDeg: 270, gimbalPitchDeg: -90 },
    camera: { model: "FC8482", focalLengthPx: expect.closeTo(getFocalLengthPx(camera), 0) },
  });
});

test("the bytes of a photo do not depend on earlier photos", async () => {
  const renderer = createPhotoRenderer(createLandscape());
  await renderer.renderPhoto({ camera, capture: createExactCapture({ yawDeg: 40 }), band: "rgb" });

  const photo = await renderer.renderPhoto({ camera, capture: createExactCapture(), band: "rgb" });

  expect(photo.equals(await renderPhoto(createExactCapture()))).toBe(true);
});

test("every green pixel projects onto a true plant", async () => {
  const landscape = createLandscape({ plantScale: 0.3, hasWeeds: false, reliefM: 30 });
  const capture = createExactCapture({ altitudeM: 3, yawDeg: 33 });
  capture.pose.rightTiltDeg = 5;
  const plants = landscape
    .listPlants(createRectangle(FARM_CENTER, 8, 8))
    .map(farmProjection.toLocal);

  const pixels = await sharp(await renderPhoto(capture, landscape))
    .raw()
    .toBuffer();

  const distancesM = [];
  for (let index = 0; index < pixels.length / 3; index++) {
    if (pixels[3 * index + 1] - pixels[3 * index] < 30) continue;
    const pixel = {
      x: (index % camera.widthPx) + 0.5,
      y: Math.floor(index / camera.widthPx) + 0.5,
    };
    const ground = farmProjection.toLocal(projectToGround(landscape, camera, capture.pose, pixel));
    distancesM.push(Math.min(...plants.map((position) => measureDistanceM(position, ground))));
  }
  expect(distancesM.length).toBeGreaterThan(500);
  expect(Math.max(...distancesM)).toBeLessThan(0.08);
});

test("vignetting darkens the corners by the camera's factor", async () => {
  const photo = await renderPhoto(createExactCapture(), lake);

  const center = mean(await readRegion(photo, 198, 148, 4, 4));
  const corner = mean(await readRegion(photo, 0, 0, 4, 4));

  expect(center / corner).toBeCloseTo(1 + camera.vignetting, 1);
});

test("brightness scales the pixel values", async () => {
  const nominal = await sharp(await renderPhoto(createExactCapture()))
    .raw()
    .toBuffer();
  const bright = await sharp(await renderPhoto({ ...createExactCapture(), brightness: 1.3 }))
    .raw()
    .toBuffer();

  expect(mean(bright) / mean(nominal)).toBeCloseTo(1.3, 1);
});

test("a camera under the terrain is rejected", async () => {
  await expect(renderPhoto(createExactCapture({ altitudeM: -5 }))).rejects.toThrow(
    "The camera is -5.0 m above the terrain",
  );
});
