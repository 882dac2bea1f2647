import {
  formatCoverage,
  formatShortLength,
  getEmergencePct,
  listPopulationClassAreas,
} from "@cropmap/contracts/findings";
import {
  formatCoordinates,
  formatCount,
  formatNumber,
  formatPopulation,
  getPopulationQuantity,
} from "@cropmap/contracts/formatting";
import type { PlantCount } from "@cropmap/contracts/plant-count";
import { getPopulationClassColor } from "@cropmap/contracts/product-colors";
import { PRODUCT_NAMES } from "@cropmap/contracts/product-name";
import type { Units } from "@cropmap/contracts/settings";
import { clamp, minBy } from "es-toolkit";
import { readPlantCount } from "../crop-results.ts";
import { drawDot } from "./map-drawing.ts";
import { createEvidenceBlock } from "./plant-evidence.ts";
import { createClassBlock, createProductSection } from "./report-blocks.ts";
import { type Basemap, createMapBlock } from "./report-map.ts";
import type { Block, Highlight, ProductReport } from "./report-model.ts";

/** A sample's own outline would be too small to show its color. */
function createSampleMap(basemap: Basemap, { cells, coverage }: PlantCount): Promise<Block> {
  const { ramp } = basemap.source.request;
  const radius = clamp(150 / Math.sqrt(cells.length), 3, 12);
  return createMapBlock(basemap, {
    hasScrim: true,
    coverage,
    svgElements: cells.map((cell) =>
      drawDot(basemap.canvas, cell, radius, getPopulationClassColor(cell.classIndex, ramp)),
    ),
    key: [{ symbol: "dot", color: getPopulationClassColor(3, ramp), label: "Sample" }],
  });
}

function createPopulationMap(basemap: Basemap, plantCount: PlantCount): Promise<Block> {
  const { layout, coverage } = plantCount;
  return layout === "samples"
    ? createSampleMap(basemap, plantCount)
    : createMapBlock(basemap, { productType: "plant_count", hasScrim: true, coverage });
}

function createCountTable(plantCount: PlantCount, units: Units): Block {
  const { coverage, marginPlantsPerAcre, measuredRowSpacingCm, scaleSource } = plantCount;
  const rows = [
    ["Plants counted", formatNumber(plantCount.plantCount)],
    ["Share of the field checked", formatCoverage(coverage.examinedPct)],
    ["Measured row spacing", formatShortLength(measuredRowSpacingCm, units)],
  ];
  if (marginPlantsPerAcre !== null) {
    rows.push(["Sampling margin (95%)", `± ${formatPopulation(marginPlantsPerAcre, units)}`]);
  }
  const caption =
    scaleSource === "row_spacing_mismatch"
      ? "The count uses this spacing, not the one entered for the field."
      : undefined;
  return { kind: "table", title: "About the count", headers: [], rows, caption };
}

function createHighlight({ cells }: PlantCount, units: Units): Highlight | null {
  const cell = minBy(cells, ({ plantsPerAcre }) => plantsPerAcre);
  if (!cell) return null;
  return ["Thinnest stand", formatPopulation(cell.plantsPerAcre, units), formatCoordinates(cell)];
}

export async function createPlantReport(basemap: Basemap): Promise<ProductReport> {
  const { source } = basemap;
  const { ramp, units } = source.request;
  const plantCount = await readPlantCount(source);
  const emergencePct = getEmergencePct(plantCount, source.field.seedingRatePerAcre);
  const finding = {
    label: PRODUCT_NAMES.plant_count,
    ...getPopulationQuantity(plantCount.plantsPerAcre, units),
    detail:
      emergencePct === null
        ? `${formatCount(plantCount.plantCount, "plant")} counted`
        : `${formatNumber(emergencePct)}% emerged`,
  };
  const classes = listPopulationClassAreas(plantCount, ramp, units);
  const blocks: Block[] = [
    await createPopulationMap(basemap, plantCount),
    {
      kind: "columns",
      left: [createClassBlock(`Area by ${finding.unit}`, classes, units)],
      right: [createCountTable(plantCount, units)],
    },
  ];
  if (plantCount.cells.length > 0) blocks.push(await createEvidenceBlock(source, plantCount.cells));
  const section = createProductSection(finding, blocks);
  return { finding, highlight: createHighlight(plantCount, units), section };
}
