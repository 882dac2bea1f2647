import { readdirSync, readFileSync } from "node:fs";
import { parse } from "node:path";
import sharp from "sharp";
import { getDatasetPath } from "../../../../test/dataset-directory.ts";

function readNumberRows(path) {
  const lines = readFileSync(path, "utf8").trim().split("\n");
  return lines.filter(Boolean).map((line) => line.trim().split(/[ ,]/).map(Number));
}

function readPointLabels(pathStem) {
  return { plants: readNumberRows(`${pathStem}.txt`).map(([x, y]) => ({ x, y })), weeds: [] };
}

function readYoloLabels(pathStem, { width, height }) {
  const boxes = readNumberRows(`${pathStem}.txt`);
  return { plants: boxes.map(([, x, y]) => ({ x: x * width, y: y * height })), weeds: [] };
}

/** Centroid and area by the shoelace formula. */
function measurePolygon(points) {
  let [doubleArea, xMoment, yMoment] = [0, 0, 0];
  points.forEach(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    const cross = x * nextY - nextX * y;
    doubleArea += cross;
    xMoment += (x + nextX) * cross;
    yMoment += (y + nextY) * cross;
  });
  const areaPx = Math.abs(doubleArea) / 2;
  return { x: xMoment / (3 * doubleArea), y: yMoment / (3 * doubleArea), areaPx };
}

function readPolygonLabels(pathStem) {
  const { shapes } = JSON.parse(readFileSync(`${pathStem}.json`, "utf8"));
  const measureShapes = (label) =>
    shapes.filter((shape) => shape.label === label).map(({ points }) => measurePolygon(points));
  return { plants: measureShapes("potato"), weeds: measureShapes("weed") };
}

/** Removes the 8-connected component of `seedIndex` from `pixelIndices` and measures it. */
function removeComponent(pixelIndices, seedIndex, width) {
  const pixels = [{ x: seedIndex % width, y: Math.floor(seedIndex / width) }];
  pixelIndices.delete(seedIndex);
  for (const pixel of pixels) {
    for (let y = pixel.y - 1; y <= pixel.y + 1; y++) {
      for (let x = Math.max(0, pixel.x - 1); x <= Math.min(width - 1, pixel.x + 1); x++) {
        if (pixelIndices.delete(y * width + x)) pixels.push({ x, y });
      }
    }
  }
  const getMean = (axis) => pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length;
  return { x: getMean("x"), y: getMean("y"), areaPx: pixels.length };
}

async function readMaskLabels(pathStem, { width }) {
  const WEED_RED = 255;
  const red = await sharp(`${pathStem}.png`).extractChannel("red").raw().toBuffer();
  const weedPixelIndices = new Set(red.keys().filter((index) => red[index] === WEED_RED));
  const weeds = [];
  for (const index of weedPixelIndices) weeds.push(removeComponent(weedPixelIndices, index, width));
  return { plants: [], weeds };
}

export const DATASETS = {
  "count-maize": { crop: "corn", gsdCm: 0.33, readLabels: readPointLabels },
  // The authors state no GSD; 0.5 cm/px puts the rows 50 cm apart.
  "count-seedlings": { crop: "soybean", gsdCm: 0.5, readLabels: readYoloLabels },
  "weeds-potato": { crop: "potato", gsdCm: 0.3, readLabels: readPolygonLabels },
  "weeds-sorghum": { crop: "sorghum", gsdCm: 0.44, readLabels: readMaskLabels },
};

/** In file name order, even indices are the `tuning` part and odd indices are `held_out`. */
export async function loadLabelledImages(datasetName, part) {
  const parity = { tuning: 0, held_out: 1 }[part];
  const fileNames = readdirSync(getDatasetPath(datasetName, "images")).sort();
  const images = [];
  for (const fileName of fileNames.filter((_, index) => index % 2 === parity)) {
    const path = getDatasetPath(datasetName, "images", fileName);
    const labelPathStem = getDatasetPath(datasetName, "labels", parse(fileName).name);
    const size = await sharp(path).metadata();
    images.push({ path, ...(await DATASETS[datasetName].readLabels(labelPathStem, size)) });
  }
  return images;
}
