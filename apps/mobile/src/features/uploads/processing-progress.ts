import type { ProcessingProgress, Product } from "@cropmap/contracts/product";
import { minBy } from "es-toolkit";
import { formatTimeLeft } from "./remaining-time.ts";

const STAGE_TEXTS: Record<ProcessingProgress["stage"], string> = {
  features: "Reading the photos",
  matching: "Matching the photos",
  adjustment: "Lining up the photos",
  rendering: "Stitching the map",
  analysis: "Checking the crop",
};

interface ProcessingDescription {
  progressPct: number;
  headline: string;
  detail?: string;
}

/** Describes the least advanced of the mission's products that are processing. */
export function describeProcessingProgress(products: Product[]): ProcessingDescription {
  const progress = minBy(
    products.flatMap((product) => (product.status === "processing" && product.progress) || []),
    ({ progressPct }) => progressPct,
  );
  if (!progress) return { progressPct: 0, headline: "Waiting to start" };
  return {
    progressPct: progress.progressPct,
    headline: `${STAGE_TEXTS[progress.stage]} · ${Math.floor(progress.progressPct)}%`,
    detail: formatTimeLeft(progress.remainingSeconds),
  };
}
