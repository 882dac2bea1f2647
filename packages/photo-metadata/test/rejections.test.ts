import { expect, test } from "vitest";
import { readPhotoMetadata } from "../src/index.ts";
import { createTaggedJpeg, readBytes, readTaggedJpeg } from "./tagged-photo.ts";

test.each([
  ["no GPS tags", "no_position", { gps: null }],
  [
    "the position 0, 0",
    "no_position",
    { gps: { GPSLatitude: "0/1 0/1 0/1", GPSLongitude: "0/1 0/1 0/1" } },
  ],
  ["latitude 250", "invalid_position", { gps: { GPSLatitude: "250/1 0/1 0/1" } }],
  ["a level gimbal", "not_downward", { dji: { GimbalYawDegree: "-13.4", GimbalPitchDegree: "0" } }],
  ["digital zoom", "digital_zoom", { exif: { DigitalZoomRatio: "2/1" } }],
  ["a thermal camera", "thermal", { dji: { ImageSource: "InfraredCamera" } }],
  ["a thumbnail's size", "too_small", { width: 160, height: 120 }],
  ["a panorama's shape", "not_downward", { width: 4000, height: 20 }],
])("rejects a photo with %s as %s", async (_, code, options) => {
  const { rejection } = await readTaggedJpeg(options);

  expect(rejection.code).toBe(code);
});

test("rejects a text file with a reason for the user", async () => {
  const { rejection } = await readBytes(Buffer.from("flight notes, June 4"));

  expect(rejection).toEqual({
    code: "not_a_photo",
    reason: "This file isn't a JPEG or TIFF photo.",
  });
});

test.each([0, 40, 300])("rejects a JPEG truncated to %i bytes as damaged", async (byteCount) => {
  const jpeg = await createTaggedJpeg();

  const { rejection } = await readBytes(jpeg.subarray(0, byteCount));

  expect(rejection.code).toBe("damaged");
});

test("rejects a JPEG that declares 30,000 × 30,000 pixels", async () => {
  const jpeg = await createTaggedJpeg();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(30_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(30_000, frameHeaderOffset + 7);

  const { rejection } = await readBytes(jpeg);

  expect(rejection.code).toBe("too_large");
});

test("rejects a 1 GB file without reading it", async () => {
  const { rejection } = await readPhotoMetadata({
    byteCount: 1e9,
    readRange: () => Promise.reject(new Error("Unexpected read")),
  });

  expect(rejection.code).toBe("too_large");
});

test("propagates a read error, since the file itself may be valid", async () => {
  const result = readPhotoMetadata({
    byteCount: 1e6,
    readRange: () => Promise.reject(new Error("Card removed")),
  });

  await expect(result).rejects.toThrow("Card removed");
});
