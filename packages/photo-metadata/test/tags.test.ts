import { expect, test } from "vitest";
import { readPhotoMetadata } from "../src/index.ts";
import { createTaggedJpeg, readBytes, readTaggedJpeg } from "./tagged-photo.ts";

test("reads a western longitude as negative", async () => {
  const { metadata } = await readTaggedJpeg();

  expect(metadata.position).toEqual({ lat: 41.5, lng: -93.25 });
});

test("reads the XMP position under DJI's misspelled name when EXIF has none", async () => {
  const { metadata } = await readTaggedJpeg({
    gps: null,
    dji: { GpsLatitude: "+40.5", GpsLongtitude: "-87.25" },
  });

  expect(metadata.position).toEqual({ lat: 40.5, lng: -87.25 });
});

test("reads an altitude below sea level as negative", async () => {
  const { metadata } = await readTaggedJpeg({ dji: { AbsoluteAltitude: "-12.5" } });

  expect(metadata.absoluteAltitudeM).toBe(-12.5);
});

test("adds 180° to the yaw when the gimbal reports roll 180", async () => {
  const { metadata } = await readTaggedJpeg({
    dji: { GimbalYawDegree: "+90.00", GimbalPitchDegree: "-90.00", GimbalRollDegree: "+180.00" },
  });

  expect(metadata.attitude).toEqual({ yawDeg: 270, gimbalPitchDeg: -90 });
});

test("uses the flight yaw when the gimbal tags read 0", async () => {
  const { metadata } = await readTaggedJpeg({
    dji: { GimbalYawDegree: "+0.00", GimbalPitchDegree: "+0.00", FlightYawDegree: "-175.00" },
  });

  expect(metadata.attitude).toEqual({ yawDeg: 185, gimbalPitchDeg: null });
});

test("applies the camera's time zone", async () => {
  const { metadata } = await readTaggedJpeg({
    exif: { DateTimeOriginal: "2026:06:04 11:00:00", OffsetTimeOriginal: "-05:00" },
  });

  expect(metadata.takenAt).toBe("2026-06-04T16:00:00.000Z");
});

test("reads a clock that was never set as no time", async () => {
  const { metadata } = await readTaggedJpeg({ exif: { DateTimeOriginal: "0000:00:00 00:00:00" } });

  expect(metadata.takenAt).toBeNull();
});

test.each([
  ["4:3", 300],
  ["cropped 16:9", 225],
])("derives 277 px from a 24 mm equivalent lens on a %s photo of 400 px", async (_, height) => {
  const { metadata } = await readTaggedJpeg({ height, exif: { FocalLengthIn35mmFilm: "24" } });

  expect(metadata.camera.focalLengthPx).toBeCloseTo(277.35, 1);
});

test("has no focal length when the sensor size is unknown", async () => {
  const { metadata } = await readTaggedJpeg({ exif: { FocalLength: "43/10" } });

  expect(metadata.camera.focalLengthPx).toBeNull();
});

test("reads tags that follow 300 KB of other segments", async () => {
  const jpeg = await createTaggedJpeg();
  const segment = Buffer.concat([Buffer.from([0xff, 0xe4, 0xff, 0xff]), Buffer.alloc(0xfffd)]);

  const result = await readBytes(
    Buffer.concat([jpeg.subarray(0, 2), ...Array(5).fill(segment), jpeg.subarray(2)]),
  );

  expect(result.metadata).toMatchObject({ widthPx: 400, position: { lat: 41.5 } });
});

test("reads only the start of a large JPEG", async () => {
  const bytes = Buffer.concat([await createTaggedJpeg()], 8_000_000);
  let readByteCount = 0;

  await readPhotoMetadata({
    byteCount: bytes.length,
    async readRange(offset, length) {
      readByteCount += length;
      return bytes.subarray(offset, offset + length);
    },
  });

  expect(readByteCount).toBe(128 * 1024);
});
