/** The content of a report, as `template/report.typ` reads it. Every string is ready to print. */

/** A JPEG. */
export type ReportImage = Uint8Array;

export interface Finding {
  label: string;
  value: string;
  unit: string;
  detail: string;
}

export interface ReportMap {
  kind: "map";
  image: ReportImage;
  /** Width over height. */
  aspectRatio: number;
  /** `width` is a fraction of the map's width. */
  scaleBar: { label: string; width: number };
  /** `x` and `y` are fractions of the map's size, from its top left corner. */
  markers: { label: string; color: string; x: number; y: number }[];
  key: { symbol: "area" | "dot" | "line" | "dashes" | "hatching"; color: string; label: string }[];
}

export interface TableBlock {
  kind: "table";
  title: string;
  /** Empty for a table of names and values. */
  headers: string[];
  rows: string[][];
  caption?: string;
}

export type Block =
  | TableBlock
  | ReportMap
  | { kind: "columns"; left: Block[]; right: Block[] }
  | { kind: "notice"; tone: "neutral" | "warning"; title: string; message: string }
  | {
      kind: "classes";
      title: string;
      /** `fraction` is relative to the largest class. */
      rows: { label: string; color: string; fraction: number; area: string }[];
    }
  | {
      kind: "histogram";
      title: string;
      bars: { color: string; fraction: number }[];
      ticks: string[];
    }
  | {
      kind: "photos";
      title: string;
      photos: { image: ReportImage; title: string; caption: string }[];
    }
  | {
      kind: "note";
      label: string;
      heading: string;
      text: string;
      isRightToLeft: boolean;
      remarks: string[];
      image: ReportImage | null;
    };

export interface Section {
  title: string;
  subtitle: string;
  startsPage: boolean;
  blocks: Block[];
}

/** A row of "Where to look first". */
export type Highlight = [subject: string, detail: string, coordinates: string];

/** What one product adds to the report. */
export interface ProductReport {
  finding: Finding;
  highlight: Highlight | null;
  section: Section;
}

export interface Report {
  paper: "us-letter" | "a4";
  fieldName: string;
  subtitle: string;
  date: string;
  footer: string;
  findings: Finding[];
  /** What the first page shows between the findings and its map. */
  overview: Block[];
  overviewMap: ReportMap;
  sections: Section[];
}
