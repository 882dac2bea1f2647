import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import { alignFiles, alignWithTags, extractFlight } from "./flight-store.ts";
import { simulateFlight } from "./simulated-flight.ts";

let files;

beforeAll(async () => {
  ({ files } = await simulateFlight({ widthM: 5, lengthM: 60 }));
});

test.each([
  ["damaged", (bytes) => bytes.subarray(0, bytes.length >> 1)],
  ["too_dark", (bytes) => sharp(bytes).linear(0.03, 0).keepMetadata().toBuffer()],
  ["too_bright", (bytes) => sharp(bytes).linear(1, 240).keepMetadata().toBuffer()],
  [
    "blurred",
    (bytes) =>
      sharp(bytes)
        .blur({ sigma: 1.5, minAmplitude: 0.01 })
        .keepMetadata()
        .jpeg({ quality: 98 })
        .toBuffer(),
  ],
  ["duplicate", (bytes) => bytes],
])("rejects a %s photo and joins the rest", async (code, createFaultyBytes) => {
  const faultyFile = { photoId: "faulty", bytes: await createFaultyBytes(files[0].bytes) };

  const { rejectedPhotos, quality } = await alignFiles([...files, faultyFile]);

  expect(rejectedPhotos).toEqual([{ photoId: "faulty", code, reason: expect.any(String) }]);
  expect(quality.matchedPhotoCount).toBe(files.length);
});

test("rejects a photo whose position is a kilometer from all others", async () => {
  const { rejectedPhotos } = await alignWithTags(
    await extractFlight(files),
    ({ position }, index) => ({
      position: { ...position, lat: position.lat + (index === 0 ? 0.01 : 0) },
    }),
  );

  expect(rejectedPhotos).toMatchObject([{ photoId: files[0].photoId, code: "far_away" }]);
});

test("fails when no file is usable", async () => {
  const { quality } = await alignFiles([{ photoId: "notes", bytes: Buffer.from("flight notes") }]);

  expect(quality).toMatchObject({
    verdict: "failed",
    reason: "None of the photos can be used for a map.",
  });
});

test("fails for a single photo without a height, whose scale is unknown", async () => {
  const { quality } = await alignWithTags(await extractFlight(files.slice(0, 1)), () => ({
    relativeAltitudeM: null,
  }));

  expect(quality).toMatchObject({
    verdict: "failed",
    reason: expect.stringContaining("flying height"),
  });
});
