import { type ClassArea, formatClassRange } from "@cropmap/contracts/findings";
import { formatArea, formatNumber } from "@cropmap/contracts/formatting";
import type { Units } from "@cropmap/contracts/settings";
import type { Block, Finding, Section } from "./report-model.ts";

/** As many rows as fit below a map. */
export const MAX_RANKED_COUNT = 10;

/** `classes` start with the lowest, which is listed last. */
export function createClassBlock(title: string, classes: ClassArea[], units: Units): Block {
  const maxAreaHa = Math.max(...classes.map(({ areaHa }) => areaHa));
  const rows = classes.toReversed().map((classArea) => ({
    label: formatClassRange(classArea),
    color: classArea.color,
    fraction: maxAreaHa > 0 ? classArea.areaHa / maxAreaHa : 0,
    area: formatArea(classArea.areaHa, units),
  }));
  return { kind: "classes", title, rows };
}

export function describeRanking(totalCount: number): string {
  return totalCount > MAX_RANKED_COUNT
    ? `The largest ${MAX_RANKED_COUNT} of ${formatNumber(totalCount)}, numbered as on the map.`
    : "Numbered as on the map.";
}

export function createProductSection(finding: Finding, blocks: Block[]): Section {
  const { label, value, unit, detail } = finding;
  return { title: label, subtitle: `${value} ${unit} · ${detail}`, startsPage: true, blocks };
}
