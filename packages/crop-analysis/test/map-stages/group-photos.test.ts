import { createLandscape, planCaptures } from "@cropmap/farm-simulator";
import { expect, test } from "vitest";
import { prepareAndGroup, renderPhotos } from "./simulated-photos.ts";

const files = await renderPhotos(createLandscape(), planCaptures().slice(0, 2), [
  "rgb",
  "red",
  "nir",
]);
const { "rgb-0": rgb, "red-0": red, "nir-0": nir, "red-1": otherRed } = files;

async function listRejections(photos) {
  const { rejectedPhotos } = await prepareAndGroup(photos);
  return Object.fromEntries(rejectedPhotos.map(({ photoId, code }) => [photoId, code]));
}

test("makes the orthomosaic and VARI from color photos alone", async () => {
  const { photoSets } = await prepareAndGroup({ rgb });

  expect(photoSets).toMatchObject([
    { photoIds: ["rgb"], hasOrthomosaic: true, vegetationIndex: "vari" },
  ]);
});

test("makes the orthomosaic and NDVI from red and near-infrared alone", async () => {
  const { photoSets } = await prepareAndGroup({ red, nir });

  expect(photoSets).toMatchObject([
    { photoIds: ["nir"], hasOrthomosaic: true, vegetationIndex: "ndvi" },
  ]);
});

test("takes the orthomosaic from color photos and NDVI from bands when it has both", async () => {
  const { photoSets } = await prepareAndGroup({ rgb, red, nir });

  expect(photoSets).toMatchObject([
    { source: "rgb", hasOrthomosaic: true, vegetationIndex: null },
    { source: "multispectral", hasOrthomosaic: false, vegetationIndex: "ndvi" },
  ]);
});

test("does not pair bands of different captures", async () => {
  expect(await listRejections({ otherRed, nir })).toEqual({
    otherRed: "unpaired_band",
    nir: "unpaired_band",
  });
});

test("rejects a second copy of a band", async () => {
  expect(await listRejections({ red, nir, copy: red })).toEqual({ copy: "duplicate" });
});

test("rejects a truncated band, which leaves its partner unpaired", async () => {
  const truncatedRed = red.subarray(0, red.length / 2);

  expect(await listRejections({ truncatedRed, nir })).toEqual({
    truncatedRed: "damaged",
    nir: "unpaired_band",
  });
});

test("rejects a band whose sunlight sensor read zero", async () => {
  const text = red
    .toString("latin1")
    .replace(/Irradiance="[\d.]+"/, (tag) => tag.replace(/\d/g, "0"));

  expect(await listRejections({ red: Buffer.from(text, "latin1") })).toEqual({
    red: "no_irradiance",
  });
});
