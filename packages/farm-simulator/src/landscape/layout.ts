/** Divides the plane into square blocks of fields, with a road along every second block edge. */
import { getValleyOffsetM } from "./creeks.ts";
import { type FieldShape, getShapeInsetM, inscribePivot, listFieldShapes } from "./field-shape.ts";
import { createDefaultField, createRandomField, type Field } from "./fields.ts";
import { interpolateValue } from "./interpolation.ts";
import type { LandscapeOptions } from "./options.ts";
import { type Box, type Circle, createBox, getCircleInsetM, projectToPlane } from "./plane.ts";
import { createRandom, hashIntegers, type Random } from "./random.ts";

export interface Farmstead {
  seed: number;
  box: Box;
}

export interface Block {
  fields: Field[];
  treeLines: Box[];
  farmstead: Farmstead | null;
}

export interface Layout {
  seed: number;
  pond: Circle | null;
  getBlock: (column: number, row: number) => Block;
}

const BLOCK_SIZE_M = 660;
const ROAD_SPACING_M = 2 * BLOCK_SIZE_M;
const BLOCK_MARGIN_M = 9;
const FIELD_MARGIN_M = 1.5;
const TREE_LINE_WIDTH_M = 8;
const FARMSTEAD_SIZE_M = 120;
const FARMSTEAD_VALLEY_CLEARANCE_M = 260;
const MAX_CACHED_BLOCK_COUNT = 2000;
/** Exceeds the number of blocks around the equator. */
const BLOCK_KEY_STRIDE = 65_536;

export function createLayout(options: LandscapeOptions): Layout {
  const blocks = new Map<number, Block>();
  const { seed, pond } = options;
  let lastKey = 0;
  let lastBlock = createBlock(options, 0, 0);

  function getBlock(column: number, row: number): Block {
    const key = row * BLOCK_KEY_STRIDE + column;
    if (key === lastKey) return lastBlock;
    let block = blocks.get(key);
    if (!block) {
      if (blocks.size >= MAX_CACHED_BLOCK_COUNT) blocks.clear();
      block = createBlock(options, column, row);
      blocks.set(key, block);
    }
    lastKey = key;
    lastBlock = block;
    return block;
  }

  return {
    seed,
    pond: pond && { ...projectToPlane(pond.center), radiusM: pond.radiusM },
    getBlock,
  };
}

/** Block column of an `x` coordinate, or block row of a `y` coordinate. */
export function getBlockIndex(coordinateM: number): number {
  return Math.floor(coordinateM / BLOCK_SIZE_M + 0.5);
}

/** Signed distance along one axis from the center line of the nearest road. */
export function getRoadOffsetM(coordinateM: number): number {
  const shiftedM = coordinateM + BLOCK_SIZE_M / 2;
  return shiftedM - ROAD_SPACING_M * Math.floor(shiftedM / ROAD_SPACING_M + 0.5);
}

export function listBlocks(layout: Layout, box: Box): Block[] {
  const blocks: Block[] = [];
  for (let row = getBlockIndex(box.top); row <= getBlockIndex(box.bottom); row++) {
    for (let column = getBlockIndex(box.left); column <= getBlockIndex(box.right); column++) {
      blocks.push(layout.getBlock(column, row));
    }
  }
  return blocks;
}

export function listFields(layout: Layout, box: Box): Field[] {
  return listBlocks(layout, box).flatMap((block) => block.fields);
}

export function isArable({ pond }: Layout, field: Field, x: number, y: number): boolean {
  return getShapeInsetM(field.shape, x, y) > 0 && !(pond && getCircleInsetM(pond, x, y) > 0);
}

function createBlock(options: LandscapeOptions, column: number, row: number): Block {
  const center = { x: column * BLOCK_SIZE_M, y: row * BLOCK_SIZE_M };
  const box = createBox(center, BLOCK_SIZE_M / 2 - BLOCK_MARGIN_M);
  if (column === 0 && row === 0) {
    return {
      fields: [createDefaultField(listFieldShapes(box)[0], options)],
      treeLines: [],
      farmstead: null,
    };
  }

  const seed = hashIntegers(options.seed, column, row);
  const random = createRandom(seed);
  const hasWestRoad = column % 2 === 0;
  const hasNorthRoad = row % 2 === 0;
  const treeLines: Box[] = [];
  if (!hasWestRoad && random() < 0.35)
    treeLines.push({ ...box, left: box.left - TREE_LINE_WIDTH_M, right: box.left });
  if (!hasNorthRoad && random() < 0.35)
    treeLines.push({ ...box, top: box.top - TREE_LINE_WIDTH_M, bottom: box.top });

  const hasFarmstead =
    hasNorthRoad &&
    random() < 0.45 &&
    Math.abs(getValleyOffsetM(box.left, box.top)) > FARMSTEAD_VALLEY_CLEARANCE_M;
  const yard = { ...box, right: box.left + FARMSTEAD_SIZE_M, bottom: box.top + FARMSTEAD_SIZE_M };
  if (hasFarmstead) {
    treeLines.push(
      { ...yard, left: yard.right - 2 * TREE_LINE_WIDTH_M },
      { ...yard, top: yard.bottom - 2 * TREE_LINE_WIDTH_M },
    );
  }
  const shapes = hasFarmstead ? divideAroundYard(box, yard) : divideBlock(random, box);
  return {
    fields: shapes.map((shape, index) =>
      createRandomField(hashIntegers(seed, index, 1), shape, options),
    ),
    treeLines,
    farmstead: hasFarmstead ? { seed, box: yard } : null,
  };
}

function divideAroundYard(box: Box, yard: Box): FieldShape[] {
  const [west, east] = splitAtX(box, 0.5);
  return [
    { ...west, left: yard.right, bottom: yard.bottom - FIELD_MARGIN_M },
    { ...west, top: yard.bottom + FIELD_MARGIN_M },
    east,
  ].flatMap(listFieldShapes);
}

function divideBlock(random: Random, box: Box): FieldShape[] {
  if (random() < 0.14) return listFieldShapes(box).map(inscribePivot);
  if (random() < 0.25) return listFieldShapes(box);
  const [splitFirst, splitSecond] = random() < 0.5 ? [splitAtX, splitAtY] : [splitAtY, splitAtX];
  return splitFirst(box, random(0.3, 0.7))
    .flatMap((half) => (random() < 0.35 ? splitSecond(half, random(0.35, 0.65)) : [half]))
    .flatMap(listFieldShapes);
}

function splitAtX(box: Box, fraction: number): Box[] {
  const x = interpolateValue(box.left, box.right, fraction);
  return [
    { ...box, right: x - FIELD_MARGIN_M },
    { ...box, left: x + FIELD_MARGIN_M },
  ];
}

function splitAtY(box: Box, fraction: number): Box[] {
  const y = interpolateValue(box.top, box.bottom, fraction);
  return [
    { ...box, bottom: y - FIELD_MARGIN_M },
    { ...box, top: y + FIELD_MARGIN_M },
  ];
}
