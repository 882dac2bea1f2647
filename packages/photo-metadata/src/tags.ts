import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import ExifReader, { type ExpandedTags } from "exifreader";

/** A file's EXIF and XMP tags by name. A missing or malformed tag is null, or an empty list. */
export interface Tags {
  /** From the JPEG frame header or the TIFF directory; the EXIF size can be stale. */
  imageSize: ImageSize | null;
  getExifText: (name: string) => string | null;
  getExifNumbers: (name: string) => number[];
  getExifNumber: (name: string) => number | null;
  getXmpText: (name: string) => string | null;
  getXmpNumber: (name: string) => number | null;
}

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

type ExifTags = Record<string, { computed?: unknown } | undefined>;

/** Parses a comma-separated list; one malformed item makes the result empty. */
export function parseNumbers(text: string | null | undefined): number[] {
  const numbers = text ? text.split(",").map(parseFloat) : [];
  return numbers.every(Number.isFinite) ? numbers : [];
}

function loadTags(bytes: Uint8Array): ExpandedTags {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      computed: true,
      includeTags: { file: true, exif: true, xmp: true },
      // Neither Hermes nor Node has a global DOMParser.
      domParser: new DOMParser({ onError: onErrorStopParsing }),
    });
  } catch {
    // A malformed header has no `imageSize`, which the caller reports as damage.
    return {};
  }
}

export function parseTags(bytes: Uint8Array): Tags {
  const { file, exif = {}, xmp } = loadTags(bytes);
  const getExifValues = (name: string): unknown[] =>
    [(exif as ExifTags)[name]?.computed ?? []].flat();

  function getExifNumbers(name: string): number[] {
    const values = getExifValues(name);
    return values.every(Number.isFinite) ? (values as number[]) : [];
  }

  const getExifNumber = (name: string): number | null => getExifNumbers(name)[0] ?? null;
  const getXmpText = (name: string): string | null => xmp?.[name]?.description.trim() || null;
  const widthPx = file?.["Image Width"]?.value ?? getExifNumber("ImageWidth");
  const heightPx = file?.["Image Height"]?.value ?? getExifNumber("ImageLength");

  return {
    imageSize: widthPx && heightPx ? { widthPx, heightPx } : null,
    getExifText: (name) => String(getExifValues(name)[0] ?? "").trim() || null,
    getExifNumbers,
    getExifNumber,
    getXmpText,
    getXmpNumber: (name) => parseNumbers(getXmpText(name))[0] ?? null,
  };
}
