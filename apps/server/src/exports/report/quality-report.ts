import { NO_RESULT_TEXTS } from "@cropmap/contracts/analysis-result";
import { formatCoverage } from "@cropmap/contracts/findings";
import {
  formatCount,
  formatHeight,
  formatNumber,
  formatQuantity,
  getGsdQuantity,
} from "@cropmap/contracts/formatting";
import type { Product } from "@cropmap/contracts/product";
import { getProductName, PRODUCT_NAMES } from "@cropmap/contracts/product-name";
import type { Units } from "@cropmap/contracts/settings";
import { compact, uniq } from "es-toolkit";
import type { Block, Section, TableBlock } from "./report-model.ts";

/** Below this coverage, the first page says that a finding describes part of the field. */
const MIN_FULL_COVERAGE_PCT = 90;

function explainMissingResult({ status, failureReason, stats }: Product): string | null {
  if (status === "failed") return failureReason ?? "Processing failed.";
  if (status !== "ready") return "It was still being processed when this report was made.";
  return stats.noResultReason ? NO_RESULT_TEXTS[stats.noResultReason].message : null;
}

/** Products that lack a result for the same reason share a notice. */
function listMissingResults(products: Product[]): Block[] {
  return [...Map.groupBy(products, explainMissingResult)].flatMap(([message, group]) => {
    if (message === null) return [];
    const title = `No result: ${group.map(getProductName).join(", ")}`;
    return { kind: "notice", tone: "warning", title, message } as const;
  });
}

function describePartialCoverage(products: Product[]): Block[] {
  const shares = products.flatMap((product) => {
    const { quality, noResultReason } = product.stats;
    if (!quality || noResultReason || quality.coveragePct >= MIN_FULL_COVERAGE_PCT) return [];
    return `${getProductName(product)} ${formatCoverage(quality.coveragePct)}`;
  });
  if (shares.length === 0) return [];
  const title = "These results cover part of the field";
  return [{ kind: "notice", tone: "neutral", title, message: shares.join(" · ") }];
}

/** What a reader of the first page must know beside its findings. */
export function listCaveats(products: Product[]): Block[] {
  return [...listMissingResults(products), ...describePartialCoverage(products)];
}

function createQualityTable(products: Product[], units: Units): TableBlock {
  const rows = products.flatMap((product) => {
    const { quality, noResultReason } = product.stats;
    if (!quality || noResultReason) return [];
    const photos = `${formatNumber(quality.usedPhotoCount)} of ${formatNumber(quality.photoCount)}`;
    const accuracy = formatHeight(Math.ceil(quality.positionAccuracyM), units);
    return [
      [getProductName(product), photos, formatCoverage(quality.coveragePct), `about ${accuracy}`],
    ];
  });
  const gsdCm = products.find(({ type }) => type === "orthomosaic")?.stats.gsdCm;
  return {
    kind: "table",
    title: "Maps of this flight",
    headers: ["Map", "Photos used", "Field covered", "GPS accuracy"],
    rows,
    caption: gsdCm
      ? `The orthomosaic's resolution is ${formatQuantity(getGsdQuantity(gsdCm))}.`
      : undefined,
  };
}

export function createQualitySection(products: Product[], units: Units): Section | null {
  const table = createQualityTable(products, units);
  if (table.rows.length === 0) return null;
  const { rejectedPhotos = [], missingProducts = [] } =
    products.find(({ status }) => status === "ready")?.stats ?? {};
  const warnings = uniq(compact(products.map(({ stats }) => stats.quality?.warning)));
  const blocks: Block[] = [
    table,
    ...warnings.map((message): Block => ({
      kind: "notice",
      tone: "warning",
      title: "Part of this map is approximate",
      message,
    })),
    ...rejectedPhotos.map(({ photoCount, reason }): Block => ({
      kind: "notice",
      tone: "neutral",
      title: `${formatCount(photoCount, "photo")} left out`,
      message: reason,
    })),
    ...missingProducts.map(({ type, advice }): Block => ({
      kind: "notice",
      tone: "neutral",
      title: `${PRODUCT_NAMES[type]}: not from this flight`,
      message: advice,
    })),
  ];
  return { title: "Quality", subtitle: "", startsPage: false, blocks };
}
