import type { ImagePoint } from "@cropmap/photogrammetry/camera";
import { createPipeline } from "../vegetation/rgb-image.ts";
import type { AnalyzedImageFile } from "./image-files.ts";

const PLANT_COLOR = "#46E0FF";
const WEED_COLOR = "#FF2BD6";
const OVERGROWN_COLOR = "#FFC933";
const MARK_RADIUS_CM = 2.5;
const JPEG_QUALITY = 88;

function drawCircle({ x, y }: ImagePoint, radiusPx: number, color: string): string {
  return `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radiusPx.toFixed(1)}" stroke="${color}"/>`;
}

function drawOutline(outline: ImagePoint[], color: string): string {
  return `<polygon points="${outline.map(({ x, y }) => `${x},${y}`).join(" ")}" stroke="${color}"/>`;
}

/** The image as a JPEG with its detections drawn. */
export function renderOverlay(
  { image, plants, weeds, overgrownAreas }: AnalyzedImageFile,
  gsdCm: number,
): Promise<Buffer> {
  const getWeedRadiusCm = (areaM2: number): number =>
    MARK_RADIUS_CM + 100 * Math.sqrt(areaM2 / Math.PI);
  const marks = [
    ...overgrownAreas.map((outline) => drawOutline(outline, OVERGROWN_COLOR)),
    ...plants.map((plant) => drawCircle(plant, MARK_RADIUS_CM / gsdCm, PLANT_COLOR)),
    ...weeds.map((weed) => drawCircle(weed, getWeedRadiusCm(weed.areaM2) / gsdCm, WEED_COLOR)),
  ];
  const svg = `<svg width="${image.width}" height="${image.height}" fill="none" stroke-width="1.5">${marks.join("")}</svg>`;
  return createPipeline(image)
    .composite([{ input: Buffer.from(svg) }])
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: "4:4:4" })
    .toBuffer();
}
