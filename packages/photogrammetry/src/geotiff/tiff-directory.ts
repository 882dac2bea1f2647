/** Field types of TIFF 6.0 and BigTIFF, little-endian. */
const FIELD_TYPES = {
  ascii: { code: 2, createArray: (values: number[]) => Uint8Array.from(values) },
  short: { code: 3, createArray: (values: number[]) => Uint16Array.from(values) },
  long: { code: 4, createArray: (values: number[]) => Uint32Array.from(values) },
  double: { code: 12, createArray: (values: number[]) => Float64Array.from(values) },
  long8: { code: 16, createArray: (values: number[]) => BigUint64Array.from(values, BigInt) },
};
type FieldType = keyof typeof FIELD_TYPES;

const TAG_CODES = {
  NewSubfileType: 254,
  ImageWidth: 256,
  ImageLength: 257,
  BitsPerSample: 258,
  Compression: 259,
  PhotometricInterpretation: 262,
  SamplesPerPixel: 277,
  PlanarConfiguration: 284,
  TileWidth: 322,
  TileLength: 323,
  TileOffsets: 324,
  TileByteCounts: 325,
  SampleFormat: 339,
  YCbCrSubSampling: 530,
  ModelPixelScale: 33550,
  ModelTiepoint: 33922,
  GeoKeyDirectory: 34735,
  GdalMetadata: 42112,
  GdalNoData: 42113,
};

export type TiffField = [tag: keyof typeof TAG_CODES, type: FieldType, values: number[]];

export interface TiffFormat {
  /** The shorts that precede the offset of the first directory. */
  signature: number[];
  fieldCountType: FieldType;
  offsetType: FieldType;
}

const LITTLE_ENDIAN_MARK = 0x4949;

export const CLASSIC_TIFF: TiffFormat = {
  signature: [LITTLE_ENDIAN_MARK, 42],
  fieldCountType: "short",
  offsetType: "long",
};

export const BIG_TIFF: TiffFormat = {
  signature: [LITTLE_ENDIAN_MARK, 43, 8, 0],
  fieldCountType: "long8",
  offsetType: "long8",
};

function encodeValues(type: FieldType, values: number[]): Buffer {
  return Buffer.from(FIELD_TYPES[type].createArray(values).buffer);
}

/** A directory that starts at `fileOffset`, followed by the values that do not fit its entries. */
function encodeDirectory(
  fields: TiffField[],
  { fieldCountType, offsetType }: TiffFormat,
  { fileOffset, isLast }: { fileOffset: number; isLast: boolean },
): Buffer {
  const encodeOffset = (offset: number): Buffer => encodeValues(offsetType, [offset]);
  const offsetByteCount = encodeOffset(0).length;
  const entryByteCount = 4 + 2 * offsetByteCount;
  const table = [encodeValues(fieldCountType, [fields.length])];
  const longValues: Buffer[] = [];
  let nextOffset = fileOffset + table[0].length + fields.length * entryByteCount + offsetByteCount;

  for (const [tag, type, values] of fields.toSorted(([a], [b]) => TAG_CODES[a] - TAG_CODES[b])) {
    const bytes = encodeValues(type, values);
    table.push(encodeValues("short", [TAG_CODES[tag], FIELD_TYPES[type].code]));
    table.push(encodeOffset(values.length));
    if (bytes.length <= offsetByteCount) {
      table.push(Buffer.concat([bytes], offsetByteCount));
      continue;
    }
    const wordAlignedBytes = Buffer.concat([bytes], bytes.length + (bytes.length % 2));
    table.push(encodeOffset(nextOffset));
    longValues.push(wordAlignedBytes);
    nextOffset += wordAlignedBytes.length;
  }
  return Buffer.concat([...table, encodeOffset(isLast ? 0 : nextOffset), ...longValues]);
}

/** The start of a TIFF file: its signature and every image file directory. */
export function encodeTiffHeader(directories: TiffField[][], format: TiffFormat): Buffer {
  const signature = encodeValues("short", format.signature);
  // In both formats, an offset is as long as the signature.
  let fileOffset = 2 * signature.length;
  const chunks = [signature, encodeValues(format.offsetType, [fileOffset])];
  directories.forEach((fields, index) => {
    const isLast = index === directories.length - 1;
    const directory = encodeDirectory(fields, format, { fileOffset, isLast });
    chunks.push(directory);
    fileOffset += directory.length;
  });
  return Buffer.concat(chunks);
}
