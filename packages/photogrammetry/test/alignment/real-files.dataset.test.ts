import { createByteSource, readPhotoMetadata } from "@cropmap/photo-metadata";
import sharp from "sharp";
import { expect, test } from "vitest";
import { getDatasetPath } from "../../../../test/dataset-directory.ts";
import { alignFiles, readFiles } from "./flight-store.ts";

const readBrightonFiles = () => readFiles(getDatasetPath("flight-brighton-beach/photos"));

function formatExifDegrees(degrees) {
  return `${Math.round(Math.abs(degrees) * 1e7)}/10000000 0/1 0/1`;
}

async function keepOnlyPosition({ photoId, bytes }) {
  const { lat, lng } = (await readPhotoMetadata(createByteSource(bytes))).metadata.position;
  const gpsTags = {
    GPSLatitudeRef: "N",
    GPSLatitude: formatExifDegrees(lat),
    GPSLongitudeRef: "W",
    GPSLongitude: formatExifDegrees(lng),
  };
  return { photoId, bytes: await sharp(bytes).resize(800).withExif({ IFD3: gpsTags }).toBuffer() };
}

async function resizeFile({ photoId, bytes }, widthPx) {
  return { photoId, bytes: await sharp(bytes).resize(widthPx).keepMetadata().toBuffer() };
}

test("joins files that an editor stripped of every tag but the position", async () => {
  const files = await Array.fromAsync(await readBrightonFiles(), keepOnlyPosition);

  const { quality } = await alignFiles(files);

  expect(quality).toMatchObject({ verdict: "good", matchedPhotoCount: 18 });
});

test("joins photos of mixed sizes, though resizing falsified their focal-plane tags", async () => {
  const originals = await readFiles(getDatasetPath("flight-seneca/photos"), /IMG_046/);
  const files = await Array.fromAsync(originals, (file, index) =>
    index % 2 ? resizeFile(file, 1200) : file,
  );

  const { quality } = await alignFiles(files);

  expect(quality).toMatchObject({ verdict: "good", matchedPhotoCount: 10, componentCount: 1 });
});

test("joins a photo that an editor rotated to portrait", async () => {
  const files = (await readBrightonFiles()).slice(6);
  files[3].bytes = await sharp(files[3].bytes).rotate(90).keepMetadata().toBuffer();

  const { quality } = await alignFiles(files);

  expect(quality).toMatchObject({ verdict: "good", matchedPhotoCount: 12 });
});

test("rejects each faulty Mini 4 Pro photo for its own fault, and keeps the valid one", async () => {
  const { rejectedPhotos } = await alignFiles(
    await readFiles(getDatasetPath("photo-faults/mini4pro")),
  );

  expect(
    Object.fromEntries(rejectedPhotos.map(({ photoId, code }) => [photoId.split("_D_")[1], code])),
  ).toEqual({
    "POOR_SHARPNESS.JPG": "blurred",
    "FAR_AWAY.JPG": "far_away",
    "INVALID_COORD.JPG": "invalid_position",
    "GIMBAL_HORIZON.JPG": "not_downward",
    "LENS_CAP.JPG": "too_dark",
  });
});

test("joins three Mini 3 photos whose gimbal tags read 0, in agreement with GPS", async () => {
  const { quality } = await alignFiles(await readFiles(getDatasetPath("photo-faults/mini3")));

  expect(quality.matchedPhotoCount).toBe(3);
  expect(quality.gpsResidualM).toBeLessThan(1);
});

test("joins three 16-bit Mavic 3M bands, one of them tagged with roll 180", async () => {
  const { quality } = await alignFiles(
    await readFiles(getDatasetPath("multispectral-mavic-3m/photos"), /NIR/),
  );

  expect(quality.matchedPhotoCount).toBe(3);
  expect(quality.seamErrorMedianPx).toBeLessThan(1);
});

test("takes the scale of a single P4 Multispectral band from its height and lens", async () => {
  const { quality } = await alignFiles(
    await readFiles(getDatasetPath("multispectral-p4/photos"), /0015/),
  );

  expect(quality).toMatchObject({ verdict: "approximate", gsdCm: expect.closeTo(1994 / 1959.5) });
});

test("finds no false match among similar sorghum photos that do not overlap", async () => {
  const { quality } = await alignFiles(await readFiles(getDatasetPath("weeds-sorghum/images")));

  expect(quality).toMatchObject({ verdict: "approximate", approximatePhotoCount: 12 });
});
