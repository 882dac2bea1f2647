/** Draws the Sign-in screen's picture: an illustrative crop-health map on the simulated farm. */
import { join } from "node:path";
import { interpolateRampColor } from "@cropmap/contracts/color-ramps";
import { createLandscape, DEFAULT_FIELD, renderBasemapTile } from "@cropmap/farm-simulator";
import { getPolygonBounds, projectToWorldPixel, TILE_SIZE_PX } from "@cropmap/geo";
import { clamp, range } from "es-toolkit";
import sharp from "sharp";
import { sampleNoise2d } from "../packages/farm-simulator/src/landscape/random.ts";

const OUTPUT_PATH = join(import.meta.dirname, "../apps/mobile/src/features/auth/sign-in-hero.jpg");
const IMAGE_SIZE_PX = 1200;
/** Leaves room above the field for the status bar. */
const FIELD_RECT = { left: 165, top: 225, size: 870 };
const BASEMAP_ZOOM = 17;
const CELL_COUNT = 172;

async function renderBasemap(): Promise<Buffer> {
  const [west, , east, north] = getPolygonBounds(DEFAULT_FIELD.boundary);
  const corner = projectToWorldPixel({ lat: north, lng: west }, BASEMAP_ZOOM);
  const scale =
    (projectToWorldPixel({ lat: north, lng: east }, BASEMAP_ZOOM).x - corner.x) / FIELD_RECT.size;
  const left = Math.round(corner.x - FIELD_RECT.left * scale);
  const top = Math.round(corner.y - FIELD_RECT.top * scale);
  const size = Math.round(IMAGE_SIZE_PX * scale);
  const listTileIndices = (start: number): number[] =>
    range(Math.floor(start / TILE_SIZE_PX), Math.ceil((start + size) / TILE_SIZE_PX));

  const landscape = createLandscape({ canopy: "closed" });
  const tiles = [];
  for (const y of listTileIndices(top)) {
    for (const x of listTileIndices(left)) {
      const input = await renderBasemapTile(landscape, { z: BASEMAP_ZOOM, x, y });
      tiles.push({ input, left: x * TILE_SIZE_PX - left, top: y * TILE_SIZE_PX - top });
    }
  }
  const canvas = sharp({ create: { width: size, height: size, channels: 3, background: "black" } });
  return canvas.composite(tiles).png().toBuffer();
}

/** From 0 to 1: soil variation, planter passes and one stressed zone. */
function calculateVigor(column: number, row: number): number {
  const soil = [44, 20, 9, 4, 1.5].reduce(
    (sum, spacing, seed) =>
      sum + sampleNoise2d(seed + 3, column, row, spacing) * 0.028 * Math.sqrt(spacing),
    0,
  );
  const passes = sampleNoise2d(20, column, row / 40, 1.3) * 0.04;
  const stressDistance = Math.hypot(
    (column / CELL_COUNT - 0.27) / 0.16,
    (row / CELL_COUNT - 0.3) / 0.12,
  );
  return clamp(0.76 + soil + passes - 0.68 * Math.exp(-(stressDistance ** 2)), 0, 1);
}

function renderHealthMap(): Promise<Buffer> {
  const pixels = range(CELL_COUNT ** 2).flatMap((index) =>
    interpolateRampColor(
      "red-yellow-green",
      calculateVigor(index % CELL_COUNT, Math.floor(index / CELL_COUNT)),
    ),
  );
  return sharp(Buffer.from(pixels), { raw: { width: CELL_COUNT, height: CELL_COUNT, channels: 3 } })
    .resize(FIELD_RECT.size)
    .png()
    .toBuffer();
}

function formatBoundaryPoints(): string {
  const [west, south, east, north] = getPolygonBounds(DEFAULT_FIELD.boundary);
  const points = DEFAULT_FIELD.boundary.coordinates[0].map(([lng, lat]) => [
    FIELD_RECT.left + (FIELD_RECT.size * (lng - west)) / (east - west),
    FIELD_RECT.top + (FIELD_RECT.size * (north - lat)) / (north - south),
  ]);
  return points.join(" ");
}

function createSvg(content: string): Buffer {
  return Buffer.from(`<svg width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}">${content}</svg>`);
}

const { left, top, size } = FIELD_RECT;
const scrim = createSvg(`
  <linearGradient id="scrim" x2="0" y2="1">
    <stop offset="0" stop-color="#08140e" stop-opacity="0.6"/>
    <stop offset="0.25" stop-color="#08140e" stop-opacity="0.25"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#scrim)"/>`);
const healthMap = (await renderHealthMap()).toString("base64");
const field = createSvg(`
  <pattern id="health" patternUnits="userSpaceOnUse" x="${left}" y="${top}" width="${size}" height="${size}">
    <image href="data:image/png;base64,${healthMap}" width="${size}" height="${size}"/>
  </pattern>
  <polygon points="${formatBoundaryPoints()}"
    fill="url(#health)" stroke="white" stroke-width="8" stroke-linejoin="round"/>`);

await sharp(await renderBasemap())
  .resize(IMAGE_SIZE_PX)
  .composite([{ input: scrim }, { input: field }])
  .jpeg({ quality: 82, mozjpeg: true })
  .toFile(OUTPUT_PATH);
