import { type LocalPoint, measureDistanceM } from "@cropmap/geo";
import { median } from "d3-array";
import { round } from "es-toolkit/math";
import type { ImageAnalysis } from "../detection/image-analysis.ts";
import type { CellCount, CropAnalysisPlan, PhotoResult, PhotoTask } from "./crop-flight.ts";
import type { PhotoWindow } from "./photo-window.ts";
import { listStripPoints, POINTS_PER_STRIP } from "./plant-strips.ts";
import { listGridCells } from "./population-grid.ts";
import {
  calculateAreaM2,
  createContainmentTest,
  createRegion,
  getCenter,
  intersectRegions,
  type Region,
  subtractRegions,
  uniteRegions,
} from "./region.ts";

const MIN_ROW_GAP_COUNT = 8;

export interface AnalyzedPhoto {
  task: PhotoTask;
  batchIndex: number;
  indexInBatch: number;
  window: PhotoWindow;
  analysis: ImageAnalysis;
}

interface CellPart {
  cellKey: string;
  ground: Region;
}

/** The median ignores the irregular gaps between planter passes. */
function measureRowSpacingCm(gaps: LocalPoint[][]): number | null {
  if (gaps.length < MIN_ROW_GAP_COUNT) return null;
  return median(gaps, ([first, second]) => 100 * measureDistanceM(first, second)) ?? null;
}

function divideIntoCells(
  ground: Region,
  photo: AnalyzedPhoto,
  { grid }: CropAnalysisPlan,
): CellPart[] {
  if (ground.length === 0) return [];
  if (!grid) return [{ cellKey: `${photo.batchIndex}_${photo.indexInBatch}`, ground }];
  return listGridCells(grid, ground)
    .map(({ key, square }) => ({ cellKey: key, ground: intersectRegions(ground, square) }))
    .filter((part) => part.ground.length > 0);
}

export function countPhotoPlants(
  photo: AnalyzedPhoto,
  plan: CropAnalysisPlan,
): PhotoResult["count"] {
  const { task, window, analysis } = photo;
  if (analysis.noCountReason) return { reason: analysis.noCountReason };
  const overgrownAreas = analysis.overgrownAreas.map((outline) =>
    createRegion(outline.map(window.toGround)),
  );
  const ground = subtractRegions(task.ground, overgrownAreas);
  const plants = analysis.plants.map(window.toGround);
  const gaps = analysis.rowGaps.map((gap) => gap.map(window.toGround));
  const spacingCm = measureRowSpacingCm(gaps);
  const stripPoints =
    spacingCm === null
      ? null
      : listStripPoints(plants, { gaps, spacingCm }, uniteRegions(overgrownAreas));
  const cells = divideIntoCells(ground, photo, plan).map((part): CellCount => {
    const isInPart = createContainmentTest(part.ground);
    const plantCount = plants.filter(isInPart).length;
    return {
      cellKey: part.cellKey,
      plantCount,
      weightedPlantCount: stripPoints
        ? stripPoints.filter(isInPart).length / POINTS_PER_STRIP
        : plantCount,
      areaM2: calculateAreaM2(part.ground),
      center: getCenter(part.ground),
      evidenceId: `${part.cellKey}-${photo.batchIndex}`,
    };
  });
  return { ground, cells, rowSpacingCm: spacingCm, placement: task.placement };
}

export function locatePhotoWeeds({ task, window, analysis }: AnalyzedPhoto): PhotoResult["weeds"] {
  if (analysis.noWeedMapReason) return { reason: analysis.noWeedMapReason };
  const weeds = analysis.weeds.map((weed) => {
    const { eastM, northM } = window.toGround(weed);
    return {
      eastM: round(eastM, 3),
      northM: round(northM, 3),
      areaM2: round(weed.areaM2, 5),
      weedCount: 1,
    };
  });
  return { ground: task.ground, weeds: weeds.filter(createContainmentTest(task.ground)) };
}
