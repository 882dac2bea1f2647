import type { PlantCountResult } from "@cropmap/contracts/plant-count";
import type { ProductStats, ProductType } from "@cropmap/contracts/product";
import { getEvidencePath, type ProductFile, RESULT_PATH } from "@cropmap/contracts/product-files";
import { listWeedLocations, type WeedMapResult } from "@cropmap/contracts/weeds";
import { getPolygonBounds } from "@cropmap/geo";
import { writeJson } from "@cropmap/photogrammetry/store";
import type { FinishedProduct } from "../task.ts";
import { describeResultFile, packageProduct, readQualityStats } from "./product-packaging.ts";
import type { StageContext } from "./stage-context.ts";

type CropResult = PlantCountResult | WeedMapResult;

async function createStats(context: StageContext, result: CropResult): Promise<ProductStats> {
  if (result.status === "no_result") return { noResultReason: result.reason };
  const finding =
    result.status === "counted"
      ? { plantsPerAcre: result.plantsPerAcre, emergencePct: result.emergencePct ?? undefined }
      : { weedCount: result.weedCount, weedPatchCount: result.patchCount };
  return { ...finding, ...(await readQualityStats(context, result.coverage.examinedPct)) };
}

async function packageResult(
  context: StageContext,
  type: ProductType,
  result: CropResult,
  evidence: ProductFile[],
): Promise<FinishedProduct> {
  const productStore = context.getOutputStore(type);
  await writeJson(productStore, RESULT_PATH, result);
  return packageProduct(
    context,
    { type, bounds: getPolygonBounds(context.boundary), stats: await createStats(context, result) },
    { result: await describeResultFile(productStore), evidence },
  );
}

/** Several batches may have evidence of one cell. The manifest lists what the result refers to. */
export function packagePlantCount(
  context: StageContext,
  result: PlantCountResult,
  evidenceFiles: ProductFile[],
): Promise<FinishedProduct> {
  const cells = result.status === "counted" ? result.cells : [];
  const referencedPaths = new Set(
    cells.flatMap(({ id }) => [getEvidencePath(id, "json"), getEvidencePath(id, "jpg")]),
  );
  const evidence = evidenceFiles.filter(({ path }) => referencedPaths.has(path));
  return packageResult(context, "plant_count", result, evidence);
}

export async function packageWeedMap(
  context: StageContext,
  result: WeedMapResult,
): Promise<FinishedProduct> {
  const weedLocations = result.status === "mapped" ? listWeedLocations(result) : [];
  return { ...(await packageResult(context, "weeds", result, [])), weedLocations };
}
