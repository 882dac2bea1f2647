import type { LocalPoint } from "@cropmap/geo";
import { createFlatTerrain } from "@cropmap/photogrammetry/terrain";
import type {
  CropAnalysisPlan,
  PhotoCount,
  PhotoResult,
  WeedGroup,
} from "../../src/flight/index.ts";
import { getGridCell } from "../../src/flight/population-grid.ts";
import { createBoxRegion, type Region } from "../../src/flight/region.ts";

// Synthetic photo results, for the summary stage alone.

export const ROW_SPACING_CM = 76;

export interface PhotoOptions extends Partial<Pick<PhotoCount, "rowSpacingCm" | "placement">> {
  sizeM?: number;
  plantCount?: number;
  weeds?: WeedGroup[];
}

function createSquare({ eastM, northM }: LocalPoint, sizeM: number): Region {
  const halfM = sizeM / 2;
  return createBoxRegion({
    westM: eastM - halfM,
    southM: northM - halfM,
    eastM: eastM + halfM,
    northM: northM + halfM,
  });
}

/** A point-sampling plan for a square field whose south-west corner is the origin. */
export function createPlan(
  fieldSizeM: number,
  planting: Partial<CropAnalysisPlan["planting"]> = {},
): CropAnalysisPlan {
  return {
    planting: { crop: "corn", rowSpacingCm: null, seedingRatePerAcre: null, ...planting },
    origin: { lat: 41.59, lng: -93.62 },
    terrain: createFlatTerrain(0),
    field: createSquare({ eastM: fieldSizeM / 2, northM: fieldSizeM / 2 }, fieldSizeM),
    grid: null,
    gsdCm: 0.55,
    calibration: {
      type: "rows",
      habit: "grass",
      rowSpacingCm: ROW_SPACING_CM,
      canopyRatio: 0.1,
      seedSpacingRatio: null,
      appearance: { means: [], deviations: [], weights: [] },
      noCountReason: null,
    },
  };
}

export function createWeed(eastM: number, northM: number, areaM2 = 0.01): WeedGroup {
  return { eastM, northM, areaM2, weedCount: 1 };
}

export function createPhotoResult(
  plan: CropAnalysisPlan,
  center: LocalPoint,
  options: PhotoOptions = {},
): PhotoResult {
  const {
    sizeM = 10,
    plantCount = 8 * sizeM ** 2,
    weeds = [],
    rowSpacingCm = ROW_SPACING_CM,
    placement = "matched",
  } = options;
  const ground = createSquare(center, sizeM);
  const cellKey = plan.grid
    ? getGridCell(plan.grid, center).key
    : `${center.eastM}_${center.northM}`;
  const cells = [
    {
      cellKey,
      plantCount,
      weightedPlantCount: plantCount,
      areaM2: sizeM ** 2,
      center,
      evidenceId: cellKey,
    },
  ];
  return { count: { ground, cells, rowSpacingCm, placement }, weeds: { ground, weeds } };
}
