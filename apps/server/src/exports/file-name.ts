import { type ExportContent, findExportableProduct } from "@cropmap/contracts/export";
import filenamify from "filenamify";
import type { ExportSource } from "./export-source.ts";

const CONTENT_NAMES: Record<Exclude<ExportContent, "index">, string> = {
  report: "scouting report",
  orthomosaic: "orthomosaic",
  low_zones: "low zones",
  plant_count: "plant count",
  weed_patches: "weed patches",
  weed_points: "weed points",
  notes: "notes",
  boundary: "boundary",
};

function getContentName({ request, products }: ExportSource): string {
  if (request.content !== "index") return CONTENT_NAMES[request.content];
  return findExportableProduct(products, "ndvi")?.stats.vegetationIndex === "vari"
    ? "VARI"
    : "NDVI";
}

/** Null for content that belongs to the field and not to one flight. */
function formatFlightDate({
  request: { content, timeZone },
  flownAt,
}: ExportSource): string | null {
  if (!flownAt || content === "notes" || content === "boundary") return null;
  // The en-CA locale writes dates as YYYY-MM-DD.
  return new Date(flownAt).toLocaleDateString("en-CA", { timeZone });
}

/** A name without an extension that every file system accepts: "North 40 2026-06-04 NDVI". */
export function formatBaseName(source: ExportSource): string {
  const parts = [source.field.name, formatFlightDate(source) ?? "", getContentName(source)];
  return filenamify(parts.join(" "), { replacement: " ", maxLength: 100 })
    .replace(/[.\s]+/g, " ")
    .trim();
}
