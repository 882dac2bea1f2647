import { formatCoordinates, formatPopulation } from "@cropmap/contracts/formatting";
import { parsePlantEvidence, type PopulationCell } from "@cropmap/contracts/plant-count";
import { getEvidencePath } from "@cropmap/contracts/product-files";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";
import { sortBy, uniqBy } from "es-toolkit";
import sharp from "sharp";
import { type ExportSource, requireProductStore } from "../export-source.ts";
import type { Block, ReportImage } from "./report-model.ts";

const MARK_COLOR = "#C9F25C";
const MARK_RADIUS_CM = 5.5;
/** Little enough ground for single plants to show in print. */
const MAX_GROUND_WIDTH_CM = 320;
const IMAGE_SIZE = { width: 600, height: 360 };

/** The middle of a cell's photo, with a ring around each counted plant. */
async function drawEvidence(store: ArtifactStore, cellId: string): Promise<ReportImage> {
  const json = new TextDecoder().decode(await store.read(getEvidencePath(cellId, "json")));
  const { widthPx, heightPx, gsdCm, plants } = parsePlantEvidence(json);
  const aspectRatio = IMAGE_SIZE.width / IMAGE_SIZE.height;
  const width = Math.floor(Math.min(widthPx, heightPx * aspectRatio, MAX_GROUND_WIDTH_CM / gsdCm));
  const height = Math.floor(width / aspectRatio);
  const left = Math.floor((widthPx - width) / 2);
  const top = Math.floor((heightPx - height) / 2);

  const marks = plants.map(
    ({ x, y }) => `<circle cx="${x}" cy="${y}" r="${MARK_RADIUS_CM / gsdCm}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${width} ${height}"
    width="${IMAGE_SIZE.width}" height="${IMAGE_SIZE.height}" preserveAspectRatio="none"
    fill="none" stroke="${MARK_COLOR}" stroke-width="${width / 250}">${marks.join("")}</svg>`;
  return sharp(await store.read(getEvidencePath(cellId, "jpg")))
    .extract({ left, top, width, height })
    .resize({ ...IMAGE_SIZE, fit: "fill" })
    .composite([{ input: Buffer.from(svg) }])
    .jpeg({ quality: 85, chromaSubsampling: "4:4:4" })
    .toBuffer();
}

/** Shows the cells with the lowest, the median and the highest population. */
export async function createEvidenceBlock(
  source: ExportSource,
  cells: PopulationCell[],
): Promise<Block> {
  const store = requireProductStore(source, "plant_count");
  const sortedCells = sortBy(cells, ["plantsPerAcre"]);
  const examples = [
    { name: "Thinnest", cell: sortedCells[0] },
    { name: "Typical", cell: sortedCells[Math.floor(cells.length / 2)] },
    { name: "Thickest", cell: sortedCells[cells.length - 1] },
  ];
  const photos = await Promise.all(
    uniqBy(examples, ({ cell }) => cell.id).map(async ({ name, cell }) => ({
      image: await drawEvidence(store, cell.id),
      title: `${name}: ${formatPopulation(cell.plantsPerAcre, source.request.units)}`,
      caption: formatCoordinates(cell),
    })),
  );
  return { kind: "photos", title: "The plants behind the count", photos };
}
