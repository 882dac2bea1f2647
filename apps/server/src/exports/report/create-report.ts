import { getCropName } from "@cropmap/contracts/crops";
import { findExportableProduct } from "@cropmap/contracts/export";
import { formatCoordinates, formatFieldArea } from "@cropmap/contracts/formatting";
import { type ProductType, productTypeSchema } from "@cropmap/contracts/product";
import { getBoundsCenter, getPolygonBounds } from "@cropmap/geo";
import { compact, sortBy } from "es-toolkit";
import type { ExportSource } from "../export-source.ts";
import { createIndexReport } from "./index-report.ts";
import { drawFieldFill } from "./map-drawing.ts";
import { createNoteSection, MAX_REPORT_NOTE_COUNT } from "./note-report.ts";
import { createPlantReport } from "./plant-report.ts";
import { createQualitySection, listCaveats } from "./quality-report.ts";
import { type Basemap, createBasemap, createMapBlock } from "./report-map.ts";
import type { Block, ProductReport, Report, ReportMap } from "./report-model.ts";
import { createWeedReport } from "./weed-report.ts";

const NOTE_COLOR = "#14402F";

const PRODUCT_REPORTERS: [ProductType, (basemap: Basemap) => Promise<ProductReport>][] = [
  ["plant_count", createPlantReport],
  ["ndvi", createIndexReport],
  ["weeds", createWeedReport],
];

function createOverviewMap(basemap: Basemap): Promise<ReportMap> {
  const positions = basemap.source.notes.slice(0, MAX_REPORT_NOTE_COUNT);
  return createMapBlock(basemap, {
    svgElements: basemap.orthomosaic
      ? []
      : [drawFieldFill(basemap.canvas, basemap.source.field.boundary)],
    markers: { positions, color: NOTE_COLOR },
    key: positions.length > 0 ? [{ symbol: "dot", color: NOTE_COLOR, label: "Note" }] : [],
  });
}

function createHighlightTable(productReports: ProductReport[]): Block | null {
  const rows = compact(productReports.map(({ highlight }) => highlight));
  return rows.length > 0
    ? { kind: "table", title: "Where to look first", headers: [], rows }
    : null;
}

function describeField({ field: { crop, areaHa, boundary } }: ExportSource): string {
  const center = formatCoordinates(getBoundsCenter(getPolygonBounds(boundary)));
  return compact([crop && getCropName(crop), formatFieldArea(areaHa), center]).join(" · ");
}

export async function createReport(source: ExportSource): Promise<Report> {
  const { units, timeZone } = source.request;
  const dateFormat = new Intl.DateTimeFormat("en-US", { timeZone, dateStyle: "long" });
  const today = dateFormat.format(new Date());
  const products = sortBy(source.products, [({ type }) => productTypeSchema.options.indexOf(type)]);
  const basemap = await createBasemap(source);
  const reporters = PRODUCT_REPORTERS.filter(([type]) => findExportableProduct(products, type));
  const [overviewMap, noteSection, productReports] = await Promise.all([
    createOverviewMap(basemap),
    createNoteSection(basemap),
    Promise.all(reporters.map(([, createProductReport]) => createProductReport(basemap))),
  ]);
  return {
    paper: units === "metric" ? "a4" : "us-letter",
    fieldName: source.field.name,
    subtitle: describeField(source),
    date: source.flownAt ? `Flown ${dateFormat.format(new Date(source.flownAt))}` : today,
    footer: `Made with Drone Crop Mapping on ${today}`,
    findings: productReports.map(({ finding }) => finding),
    overview: compact([...listCaveats(products), createHighlightTable(productReports)]),
    overviewMap,
    sections: compact([
      ...productReports.map(({ section }) => section),
      noteSection,
      createQualitySection(products, units),
    ]),
  };
}
