import type { Field } from "../landscape/fields.ts";
import { getStress } from "../landscape/growth.ts";
import { isArable, type Layout, listFields } from "../landscape/layout.ts";
import { type Box, createBox, expandBox, forEachCell, intersectBoxes } from "../landscape/plane.ts";
import {
  calculatePlantAreaM2,
  forEachCropPlant,
  forEachWeed,
  type Plant,
} from "../landscape/plants.ts";
import { createRandom, hashIntegers, sampleUniform } from "../landscape/random.ts";
import { createCanopyColorSampler } from "./canopy-colors.ts";
import { MAX_PLANT_PIXEL_SIZE_M } from "./field-shader.ts";
import { paintLeaf } from "./leaf-painter.ts";
import { blendColor, type Color, copyColor } from "./palettes.ts";
import { getViewportBox, paintBox, type Raster } from "./raster.ts";

/** Above this pixel size a plant is a translucent box of the same area as its leaves. */
const MAX_LEAF_PIXEL_SIZE_M = 0.04;
const MAX_PLANT_RADIUS_M = 0.3;
const CLOSED_CANOPY_PLANT_SIZE = 2.4;
const RESIDUE_CELL_SIZE_M = 0.5;

/** Paints crop plants, weeds and residue, where the pixel size resolves them. */
export function paintPlants(raster: Raster, layout: Layout): void {
  if (raster.pixelSizeM > MAX_PLANT_PIXEL_SIZE_M) return;
  const resolvesLeaves = raster.pixelSizeM <= MAX_LEAF_PIXEL_SIZE_M;
  const paintPlant = resolvesLeaves ? paintLeaves : paintPlantBox;
  const viewportBox = getViewportBox(raster);
  const { palette } = raster;
  const color = { ...palette.seedling };

  for (const field of listFields(layout, viewportBox)) {
    if (field.canopy === "closed") {
      if (resolvesLeaves) paintClosedCanopy(raster, layout, field);
      continue;
    }
    const box = expandBox(viewportBox, MAX_PLANT_RADIUS_M * Math.max(1, field.plantScale));
    if (resolvesLeaves) paintResidue(raster, layout, field, box);
    forEachWeed(layout, field, box, (weed) => paintPlant(raster, field, weed, palette.weed));
    forEachCropPlant(layout, field, box, (plant) => {
      copyColor(color, palette.seedling);
      blendColor(color, palette.stressedLeaf, getStress(field, plant.x, plant.y));
      paintPlant(raster, field, plant, color);
    });
  }
}

/** The leaves take the local mean color, so they add structure and leave the mean unchanged. */
function paintClosedCanopy(raster: Raster, layout: Layout, field: Field): void {
  const box = expandBox(getViewportBox(raster), MAX_PLANT_RADIUS_M * CLOSED_CANOPY_PLANT_SIZE);
  const getColor = createCanopyColorSampler(layout.seed, raster.palette, field, box);
  forEachCropPlant(layout, field, box, (plant) => {
    paintLeaves(raster, field, { ...plant, size: CLOSED_CANOPY_PLANT_SIZE }, getColor(plant));
  });
}

function paintLeaves(
  raster: Raster,
  field: Field,
  { x, y, seed, species, size }: Plant,
  color: Color,
): void {
  const random = createRandom(seed ^ 1);
  const { leafCount } = species;
  const axisRad = (field.isNorthSouth ? 0 : Math.PI / 2) + random(-0.45, 0.45);
  const divergenceRad =
    species.arrangement === "two-ranked" ? Math.PI + 0.21 : (2 * Math.PI) / leafCount;
  const plantBrightness = getPlantBrightness(seed);
  for (let index = 0; index < leafCount; index++) {
    const rank = index - (leafCount - 1) / 2;
    const leaf = {
      x,
      y,
      angleRad: axisRad + Math.PI / 2 + rank * divergenceRad + random(-0.15, 0.15),
      lengthM: species.leafLengthM * size * random(0.7, 1.3),
      widthM: species.leafWidthM * size,
      brightness: plantBrightness + random(-0.12, 0.12),
    };
    paintLeaf(raster, leaf, color);
  }
}

function paintPlantBox(raster: Raster, field: Field, plant: Plant, color: Color): void {
  const { species, size } = plant;
  const acrossM = 0.85 * species.leafLengthM * size;
  const alongM = species.arrangement === "two-ranked" ? 0.4 * acrossM : acrossM;
  const box = field.isNorthSouth
    ? createBox(plant, acrossM, alongM)
    : createBox(plant, alongM, acrossM);
  const opacity = calculatePlantAreaM2(species, size) / (4 * acrossM * alongM);
  paintBox(raster, box, color, getPlantBrightness(plant.seed), opacity);
}

function getPlantBrightness(seed: number): number {
  return 0.9 + 0.2 * sampleUniform(seed, 3);
}

function paintResidue(raster: Raster, layout: Layout, field: Field, box: Box): void {
  forEachCell(intersectBoxes(box, field.shape.box), RESIDUE_CELL_SIZE_M, (column, row) => {
    const random = createRandom(hashIntegers(field.seed ^ 8, column, row));
    const stalk = {
      x: (column + random()) * RESIDUE_CELL_SIZE_M,
      y: (row + random()) * RESIDUE_CELL_SIZE_M,
      angleRad: random(0, 2 * Math.PI),
      lengthM: random(0.04, 0.18),
      widthM: random(0.006, 0.02),
      brightness: random(0.6, 1.05),
    };
    if (isArable(layout, field, stalk.x, stalk.y)) paintLeaf(raster, stalk, raster.palette.residue);
  });
}
