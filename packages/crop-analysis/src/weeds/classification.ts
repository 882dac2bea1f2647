import { clamp } from "../numeric/statistics.ts";
import { getRowOffsetCm } from "../rows/row-field.ts";
import { type Blob, createBlob, splitCells, touchesBorder } from "../vegetation/blobs.ts";
import { getCellCenter } from "../vegetation/greenness-map.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";
import { type AppearanceModel, calculateAppearanceLogit, measureAppearance } from "./appearance.ts";
import { calculatePositionLogit, type RowScene } from "./row-position.ts";

/** Bounds the appearance, so that a plant well off a clear row is a weed whatever it looks like. */
const MAX_APPEARANCE_LOGIT = 5;
const WEED_ODDS = 1;
/** A larger blob is several plants, and can hold both crop and weeds. */
const MAX_PLANT_RADIUS_CM = 25;
const CANOPY_REACH_SIGMAS = 2.5;
const MAX_CANOPY_REACH_SPACINGS = 0.4;
const PIECE_SIZE_CM = 40;
/** A smaller piece beyond the canopy's reach is the tip of a long crop leaf. */
const MIN_PIECE_AREA_CM2 = 25;

export interface ClassifiedBlobs {
  cropBlobs: Blob[];
  weedBlobs: Blob[];
}

function isCrop(blob: Blob, scene: RowScene, model: AppearanceModel): boolean {
  const appearanceLogit = calculateAppearanceLogit(
    model,
    measureAppearance(blob, scene.vegetation),
  );
  return (
    clamp(appearanceLogit, -MAX_APPEARANCE_LOGIT, MAX_APPEARANCE_LOGIT) +
      calculatePositionLogit(blob, scene) >
    Math.log(WEED_ODDS)
  );
}

/** Separates the weeds that have grown into a row: whatever lies beyond the crop's reach. */
function splitAtCanopyEdge(
  blob: Blob,
  { vegetation, rows, canopySigmaCm }: RowScene,
): ClassifiedBlobs {
  const reachCm = Math.min(
    CANOPY_REACH_SIGMAS * canopySigmaCm,
    MAX_CANOPY_REACH_SPACINGS * rows.spacingCm,
  );
  const innerCells: number[] = [];
  const outerCells: number[] = [];
  for (const cell of blob.cells) {
    const isInner = Math.abs(getRowOffsetCm(rows, getCellCenter(vegetation, cell))) <= reachCm;
    (isInner ? innerCells : outerCells).push(cell);
  }
  const pieces = splitCells(vegetation, outerCells, PIECE_SIZE_CM);
  return {
    cropBlobs: innerCells.length > 0 ? [createBlob(vegetation, innerCells)] : [],
    weedBlobs: pieces.filter(({ leafAreaCm2 }) => leafAreaCm2 >= MIN_PIECE_AREA_CM2),
  };
}

function classifyBlob(blob: Blob, scene: RowScene, model: AppearanceModel): ClassifiedBlobs {
  if (blob.radiusCm > MAX_PLANT_RADIUS_CM) return splitAtCanopyEdge(blob, scene);
  if (isCrop(blob, scene, model)) return { cropBlobs: [blob], weedBlobs: [] };
  // A blob cut by the frame may be a leaf of a crop plant outside it.
  return { cropBlobs: [], weedBlobs: touchesBorder(blob, scene.vegetation) ? [] : [blob] };
}

/** Naive Bayes on each blob's distance from the row and its appearance. */
export function classifyBlobs(scene: RowScene, model: AppearanceModel): ClassifiedBlobs {
  const parts = scene.vegetation.blobs.map((blob) => classifyBlob(blob, scene, model));
  return {
    cropBlobs: parts.flatMap(({ cropBlobs }) => cropBlobs),
    weedBlobs: parts.flatMap(({ weedBlobs }) => weedBlobs),
  };
}

export function classifyFallowBlobs(vegetation: Vegetation): ClassifiedBlobs {
  const weedBlobs = vegetation.blobs.flatMap((blob) =>
    blob.radiusCm > MAX_PLANT_RADIUS_CM
      ? splitCells(vegetation, blob.cells, PIECE_SIZE_CM)
      : [blob],
  );
  return { cropBlobs: [], weedBlobs };
}
