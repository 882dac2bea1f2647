import { formatHexColor } from "@cropmap/contracts/color-ramps";
import { listIndexClassAreas } from "@cropmap/contracts/findings";
import {
  formatCoordinates,
  formatCount,
  formatNumber,
  formatPatchArea,
} from "@cropmap/contracts/formatting";
import {
  COLOR_STEP_COUNT,
  getScaleRange,
  type IndexStyle,
  listIndexIntervals,
} from "@cropmap/contracts/index-legend";
import { VEGETATION_INDEX_LABELS, type VegetationIndex } from "@cropmap/contracts/index-raster";
import type { IndexStatistics, LowIndexZone } from "@cropmap/contracts/index-summary";
import type { Units } from "@cropmap/contracts/settings";
import { readIndexSummary } from "@cropmap/crop-analysis/vegetation-index";
import { sumBy } from "es-toolkit";
import { requireProductStore } from "../export-source.ts";
import { drawDashedOutline, LINE_COLOR } from "./map-drawing.ts";
import {
  createClassBlock,
  createProductSection,
  describeRanking,
  MAX_RANKED_COUNT,
} from "./report-blocks.ts";
import { type Basemap, createMapBlock } from "./report-map.ts";
import type { Block, Highlight, ProductReport } from "./report-model.ts";

const INDEX_EXPLANATIONS: Record<VegetationIndex, string> = {
  ndvi: "Higher values mean more green leaf. A low value shows where to look, not the cause.",
  vari: "Greenness is made from ordinary color photos. Compare it within this flight, not between dates.",
};

function createHistogram(statistics: IndexStatistics, style: IndexStyle): Block {
  const intervals = listIndexIntervals(statistics, style, COLOR_STEP_COUNT);
  const maxAreaM2 = Math.max(...intervals.map(({ areaM2 }) => areaM2));
  const { min, max } = style.range;
  return {
    kind: "histogram",
    title: "Color scale",
    bars: intervals.map(({ color, areaM2 }) => ({
      color: formatHexColor(color),
      fraction: areaM2 / maxAreaM2,
    })),
    ticks: [min, (min + max) / 2, max].map((value) => formatNumber(value, 2)),
  };
}

function createZoneTable(zones: LowIndexZone[], units: Units): Block {
  if (zones.length === 0) {
    const message = "No sizable part of the field is clearly weaker than the rest.";
    return { kind: "notice", tone: "neutral", title: "No low zones", message };
  }
  return {
    kind: "table",
    title: "Low zones, largest first",
    headers: ["Zone", "Area", "Mean", "Lowest point"],
    rows: zones
      .slice(0, MAX_RANKED_COUNT)
      .map(({ areaM2, meanValue, position }, index) => [
        `${index + 1}`,
        formatPatchArea(areaM2, units),
        meanValue.toFixed(2),
        formatCoordinates(position),
      ]),
    caption: describeRanking(zones.length),
  };
}

function describeZones(zones: LowIndexZone[], units: Units): string {
  if (zones.length === 0) return "No low zones";
  const totalAreaM2 = sumBy(zones, ({ areaM2 }) => areaM2);
  return `${formatCount(zones.length, "low zone")}, ${formatPatchArea(totalAreaM2, units)}`;
}

function createHighlight({ areaM2, meanValue, position }: LowIndexZone, units: Units): Highlight {
  const detail = `${formatPatchArea(areaM2, units)}, mean ${meanValue.toFixed(2)}`;
  return ["Largest low zone", detail, formatCoordinates(position)];
}

function createIndexMap(basemap: Basemap, zones: LowIndexZone[]): Promise<Block> {
  const positions = zones.slice(0, MAX_RANKED_COUNT).map(({ position }) => position);
  return createMapBlock(basemap, {
    productType: "ndvi",
    hasScrim: true,
    svgElements: zones.map(({ polygon }) => drawDashedOutline(basemap.canvas, polygon)),
    markers: { positions, color: LINE_COLOR },
    key: zones.length > 0 ? [{ symbol: "dashes", color: LINE_COLOR, label: "Low zone" }] : [],
  });
}

export async function createIndexReport(basemap: Basemap): Promise<ProductReport> {
  const { ramp, units } = basemap.source.request;
  const summary = await readIndexSummary(requireProductStore(basemap.source, "ndvi"));
  const { vegetationIndex, statistics, lowZones } = summary;
  const style = { ramp, range: getScaleRange(summary, "fixed") };
  const finding = {
    label: VEGETATION_INDEX_LABELS[vegetationIndex],
    value: statistics.mean.toFixed(2),
    unit: "mean",
    detail: describeZones(lowZones, units),
  };
  const legend: Block[] = [
    createHistogram(statistics, style),
    createClassBlock("Area by value", listIndexClassAreas(statistics, style), units),
    {
      kind: "notice",
      tone: "neutral",
      title: "Reading this map",
      message: INDEX_EXPLANATIONS[vegetationIndex],
    },
  ];
  return {
    finding,
    highlight: lowZones.length > 0 ? createHighlight(lowZones[0], units) : null,
    section: createProductSection(finding, [
      await createIndexMap(basemap, lowZones),
      { kind: "columns", left: legend, right: [createZoneTable(lowZones, units)] },
    ]),
  };
}
