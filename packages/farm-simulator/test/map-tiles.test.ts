import { getBoundsCenter, getTileAt, getTileBounds } from "@cropmap/geo";
import sharp from "sharp";
import { expect, test } from "vitest";
import {
  createLandscape,
  FARM_CENTER,
  renderBasemapTile,
  renderTerrariumTile,
} from "../src/index.ts";
import { calculateMeanDifference, readRegion } from "./support.ts";

const landscape = createLandscape();

test.each([4, 13, 16, 18, 20, 23])(
  "a tile at zoom %i is the mean of the next zoom within 4 levels",
  async (z) => {
    const { x, y } = getTileAt(FARM_CENTER, z);
    const parent = await renderBasemapTile(landscape, { z, x, y });
    const child = await renderBasemapTile(landscape, { z: z + 1, x: 2 * x, y: 2 * y });

    const quadrant = await sharp(parent)
      .extract({ left: 0, top: 0, width: 256, height: 256 })
      .resize(64)
      .raw()
      .toBuffer();
    const reducedChild = await sharp(child).resize(64).raw().toBuffer();

    expect(calculateMeanDifference(quadrant, reducedChild)).toBeLessThan(4);
  },
);

test.each([
  ["open", 15],
  ["open", 22],
  ["closed", 22],
])("tiles of an %s canopy join without a seam at zoom %i", async (canopy, z) => {
  const tile = getTileAt(FARM_CENTER, z);
  const north = await renderBasemapTile(createLandscape({ canopy }), tile);
  const south = await renderBasemapTile(createLandscape({ canopy }), { ...tile, y: tile.y + 1 });
  const readRow = (image, row) => readRegion(image, 0, row, 512, 1);

  const borderStep = calculateMeanDifference(await readRow(north, 511), await readRow(south, 0));
  const interiorStep = calculateMeanDifference(
    await readRow(north, 495),
    await readRow(north, 496),
  );

  expect(borderStep).toBeLessThan(1.5 * interiorStep);
});

test("a Terrarium tile decodes to the landscape's elevation", async () => {
  const hills = createLandscape({ reliefM: 30 });
  const tile = getTileAt(FARM_CENTER, 14);
  const pixelBounds = getTileBounds({ z: 22, x: tile.x * 256 + 40, y: tile.y * 256 + 90 });

  const [red, green, blue] = await readRegion(await renderTerrariumTile(hills, tile), 40, 90, 1, 1);

  expect(red * 256 + green + blue / 256 - 32_768).toBeCloseTo(
    hills.getElevationM(getBoundsCenter(pixelBounds)),
    2,
  );
});
