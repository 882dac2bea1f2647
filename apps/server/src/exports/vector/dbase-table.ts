/** The dBASE III attribute table of a shapefile, with UTF-8 text. */
import { range, sumBy } from "es-toolkit";
import type { Layer } from "./layer.ts";

const MAX_TEXT_BYTE_COUNT = 254;
/** An invisible character that readers do not trim. */
const WORD_JOINER = "\u2060";
const DBASE_III_VERSION = 3;
const HEADER_BYTE_COUNT = 32;
const DESCRIPTOR_BYTE_COUNT = 32;
const HEADER_TERMINATOR = 0x0d;
const END_OF_FILE = 0x1a;

interface TableField {
  name: string;
  typeCode: "C" | "N";
  byteCount: number;
  decimalCount: number;
  /** One for each record. */
  values: string[];
}

function getMaxByteCount(values: string[], minByteCount: number): number {
  return values.reduce((max, value) => Math.max(max, Buffer.byteLength(value)), minByteCount);
}

/** Splits between characters, and never beside whitespace, which readers would trim. */
function splitText(text: string): string[] {
  if (Buffer.byteLength(text) <= MAX_TEXT_BYTE_COUNT) return [text];
  const buffer = new Uint8Array(MAX_TEXT_BYTE_COUNT - Buffer.byteLength(WORD_JOINER));
  const { read: maxLength } = new TextEncoder().encodeInto(text, buffer);
  const splitIndexes = Array.from(text.matchAll(/(?<=\S)(?=\S)/gu), ({ index }) => index);
  // Index 1 would split off only the joiner that starts a continuation.
  const splitIndex = splitIndexes.findLast((index) => index > 1 && index <= maxLength);
  const [head, tail] = splitIndex
    ? [text.slice(0, splitIndex), text.slice(splitIndex)]
    : [text.slice(0, maxLength) + WORD_JOINER, WORD_JOINER + text.slice(maxLength)];
  return [head, ...splitText(tail)];
}

/** Text that exceeds a field continues in the fields `name_2`, `name_3` and so on. */
function createTextFields(name: string, texts: string[]): TableField[] {
  const splitTexts = texts.map(splitText);
  const fieldCount = splitTexts.reduce((max, parts) => Math.max(max, parts.length), 1);
  return range(fieldCount).map((index) => {
    const values = splitTexts.map((parts) => parts[index] ?? "");
    return {
      name: index === 0 ? name : `${name}_${index + 1}`,
      typeCode: "C",
      byteCount: getMaxByteCount(values, 1),
      decimalCount: 0,
      values,
    };
  });
}

function createNumericField(name: string, numbers: number[], decimalCount: number): TableField {
  const texts = numbers.map((number) => number.toFixed(decimalCount));
  const byteCount = getMaxByteCount(texts, decimalCount + 2);
  const values = texts.map((text) => text.padStart(byteCount));
  return { name, typeCode: "N", byteCount, decimalCount, values };
}

function encodeDescriptor({ name, typeCode, byteCount, decimalCount }: TableField): Buffer {
  const descriptor = Buffer.alloc(DESCRIPTOR_BYTE_COUNT);
  descriptor.write(name, 0, 10, "ascii");
  descriptor.write(typeCode, 11, "ascii");
  descriptor.writeUInt8(byteCount, 16);
  descriptor.writeUInt8(decimalCount, 17);
  return descriptor;
}

function encodeHeader(fields: TableField[], recordCount: number, recordByteCount: number): Buffer {
  const today = new Date();
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.writeUInt8(DBASE_III_VERSION, 0);
  header.set([today.getUTCFullYear() - 1900, today.getUTCMonth() + 1, today.getUTCDate()], 1);
  header.writeUInt32LE(recordCount, 4);
  header.writeUInt16LE(HEADER_BYTE_COUNT + fields.length * DESCRIPTOR_BYTE_COUNT + 1, 8);
  header.writeUInt16LE(recordByteCount, 10);
  return Buffer.concat([header, ...fields.map(encodeDescriptor), Buffer.of(HEADER_TERMINATOR)]);
}

export function encodeDbaseTable({ columns, features }: Layer): Buffer {
  const fields = Object.entries(columns).flatMap(([name, type]) => {
    const values = features.map(({ properties }) => properties[name]);
    return type === "text"
      ? createTextFields(name, values.map(String))
      : createNumericField(name, values.map(Number), type);
  });

  // A record starts with its deletion flag. Spaces both clear that flag and pad the text.
  const recordByteCount = 1 + sumBy(fields, ({ byteCount }) => byteCount);
  const records = Buffer.alloc(features.length * recordByteCount, " ");
  let fieldOffset = 1;
  for (const { values, byteCount } of fields) {
    values.forEach((value, index) => records.write(value, index * recordByteCount + fieldOffset));
    fieldOffset += byteCount;
  }
  const header = encodeHeader(fields, features.length, recordByteCount);
  return Buffer.concat([header, records, Buffer.of(END_OF_FILE)]);
}
