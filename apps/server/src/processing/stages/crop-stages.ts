import { getEvidencePath, type ProductFile } from "@cropmap/contracts/product-files";
import {
  analyzePhotoBatch,
  type BatchResult,
  type CropAnalysisPlan,
  type PhotoBatch,
  planCropAnalysis,
  summarizeCropAnalysis,
} from "@cropmap/crop-analysis/flight";
import { readAlignment } from "@cropmap/photogrammetry/alignment";
import { defineArtifact } from "@cropmap/photogrammetry/store";
import type { StepOutcome } from "../task.ts";
import { packagePlantCount, packageWeedMap } from "./crop-products.ts";
import type { StageContext } from "./stage-context.ts";

interface StoredPlan {
  plan: CropAnalysisPlan;
  batchCount: number;
}

interface StoredBatchResult {
  result: BatchResult;
  evidenceFiles: ProductFile[];
}

const PLAN_ID = "flight";
const planArtifact = defineArtifact<StoredPlan>("crop-plan", 1);
const batchArtifact = defineArtifact<PhotoBatch>("crop-batches", 1);
const batchResultArtifact = defineArtifact<StoredBatchResult>("crop-results", 1);

export async function planCropBatches(context: StageContext): Promise<StepOutcome> {
  const { pattern, boundary, planting, store, readPhoto, createStep } = context;
  const flight = { pattern, boundary, planting, alignment: await readAlignment(store) };
  const { plan, batches } = await planCropAnalysis(flight, readPhoto);
  for (const batch of batches) await batchArtifact.write(store, batch.index, batch);
  await planArtifact.write(store, PLAN_ID, { plan, batchCount: batches.length });
  const nextStep =
    batches.length > 0
      ? createStep("crop-analysis", { taskCount: batches.length })
      : createStep("crop-packaging");
  return { nextSteps: [nextStep] };
}

export async function analyzeCropBatch(context: StageContext): Promise<StepOutcome> {
  const { store, taskIndex, productTypes } = context;
  const { plan } = await planArtifact.read(store, PLAN_ID);
  const batch = await batchArtifact.read(store, taskIndex);

  const evidenceFilesByPath = new Map<string, ProductFile>();
  async function writeEvidenceFile(path: string, bytes: Uint8Array): Promise<void> {
    await context.getOutputStore("plant_count").write(path, bytes);
    evidenceFilesByPath.set(path, { path, byteCount: bytes.byteLength });
  }

  let analyzedPhotoCount = 0;
  const result = await analyzePhotoBatch(plan, batch, {
    readPhoto(photoId) {
      context.onProgress(analyzedPhotoCount / batch.photos.length);
      analyzedPhotoCount += 1;
      return context.readPhoto(photoId);
    },
    async writeEvidence(evidence, jpeg) {
      if (!productTypes.includes("plant_count")) return;
      const json = Buffer.from(JSON.stringify(evidence));
      await Promise.all([
        writeEvidenceFile(getEvidencePath(evidence.cellId, "json"), json),
        writeEvidenceFile(getEvidencePath(evidence.cellId, "jpg"), jpeg),
      ]);
    },
  });
  const evidenceFiles = [...evidenceFilesByPath.values()];
  await batchResultArtifact.write(store, taskIndex, { result, evidenceFiles });
  return { nextSteps: [context.createStep("crop-packaging")] };
}

export async function packageCropProducts(context: StageContext): Promise<StepOutcome> {
  const { store, productTypes } = context;
  const { plan, batchCount } = await planArtifact.read(store, PLAN_ID);
  const evidenceFiles: ProductFile[] = [];
  async function* readBatchResults(): AsyncGenerator<BatchResult> {
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
      const stored = await batchResultArtifact.read(store, batchIndex);
      evidenceFiles.push(...stored.evidenceFiles);
      yield stored.result;
    }
  }

  const { plantCount, weeds } = await summarizeCropAnalysis(plan, readBatchResults());
  const finishedProducts = await Array.fromAsync(productTypes, (type) =>
    type === "plant_count"
      ? packagePlantCount(context, plantCount, evidenceFiles)
      : packageWeedMap(context, weeds),
  );
  return { finishedProducts };
}
