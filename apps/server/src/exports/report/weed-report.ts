import { formatCoverage, formatShortLength } from "@cropmap/contracts/findings";
import {
  formatCoordinates,
  formatCount,
  formatNumber,
  formatPatchArea,
} from "@cropmap/contracts/formatting";
import { WEED_COLOR } from "@cropmap/contracts/product-colors";
import { PRODUCT_NAMES } from "@cropmap/contracts/product-name";
import type { Units } from "@cropmap/contracts/settings";
import type { WeedMap, WeedPatch } from "@cropmap/contracts/weeds";
import { SQUARE_METERS_PER_HECTARE } from "@cropmap/geo";
import { EXAMINED_GROUND_COLOR } from "../../products/vector-image.ts";
import { readWeedMap } from "../crop-results.ts";
import { createProductSection, describeRanking, MAX_RANKED_COUNT } from "./report-blocks.ts";
import { type Basemap, createMapBlock } from "./report-map.ts";
import type { Block, Finding, Highlight, ProductReport, ReportMap } from "./report-model.ts";

const MAP_KEY: ReportMap["key"] = [
  { symbol: "dot", color: WEED_COLOR, label: "Weed" },
  { symbol: "area", color: `${WEED_COLOR}59`, label: "Weed patch" },
  { symbol: "area", color: EXAMINED_GROUND_COLOR, label: "Checked" },
];

function createFinding(
  { weedCount, patchCount, patchAreaHa, coverage }: WeedMap,
  units: Units,
): Finding {
  const patchArea = formatPatchArea(patchAreaHa * SQUARE_METERS_PER_HECTARE, units);
  return {
    label: PRODUCT_NAMES.weeds,
    value: formatNumber(weedCount),
    unit: "found",
    detail:
      patchCount > 0
        ? `${formatCount(patchCount, "patch", "patches")}, ${patchArea}`
        : `${formatCoverage(coverage.examinedPct)} of the field checked`,
  };
}

function createHighlight(patch: WeedPatch, units: Units): Highlight {
  const detail = `${formatPatchArea(patch.areaM2, units)}, ${formatCount(patch.weedCount, "weed")}`;
  return ["Largest weed patch", detail, formatCoordinates(patch)];
}

function createPatchTable({ patches, patchCount }: WeedMap, units: Units): Block {
  if (patches.length === 0) {
    const message = "None were found on the ground that was checked.";
    return { kind: "notice", tone: "neutral", title: "No weed patches", message };
  }
  return {
    kind: "table",
    title: "Weed patches, largest first",
    headers: ["Patch", "Area", "Weeds", "Position"],
    rows: patches
      .slice(0, MAX_RANKED_COUNT)
      .map((patch) => [
        `${patch.rank}`,
        formatPatchArea(patch.areaM2, units),
        formatNumber(patch.weedCount),
        formatCoordinates(patch),
      ]),
    caption: describeRanking(patchCount),
  };
}

function describeSearch(
  { coverage, leafAreaM2, smallestWeedDiameterCm }: WeedMap,
  units: Units,
): Block[] {
  const rows = [
    ["Share of the field checked", formatCoverage(coverage.examinedPct)],
    ["Photos checked", formatNumber(coverage.photoCount)],
    ["Ground under weed leaves", formatPatchArea(leafAreaM2, units)],
  ];
  const diameter = formatShortLength(smallestWeedDiameterCm, units);
  return [
    { kind: "table", title: "About the search", headers: [], rows },
    {
      kind: "notice",
      tone: "neutral",
      title: "What this map can miss",
      message: `Weeds smaller than ${diameter}, or hidden by the crop, don't show.`,
    },
  ];
}

export async function createWeedReport(basemap: Basemap): Promise<ProductReport> {
  const { units } = basemap.source.request;
  const weedMap = await readWeedMap(basemap.source);
  const { coverage, patches } = weedMap;
  const finding = createFinding(weedMap, units);
  const map = await createMapBlock(basemap, {
    productType: "weeds",
    hasScrim: true,
    coverage,
    markers: { positions: patches.slice(0, MAX_RANKED_COUNT), color: WEED_COLOR },
    key: MAP_KEY,
  });
  return {
    finding,
    highlight: patches.length > 0 ? createHighlight(patches[0], units) : null,
    section: createProductSection(finding, [
      map,
      {
        kind: "columns",
        left: describeSearch(weedMap, units),
        right: [createPatchTable(weedMap, units)],
      },
    ]),
  };
}
