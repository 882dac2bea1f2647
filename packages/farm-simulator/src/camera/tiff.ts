/**
 * A little-endian TIFF directory writer. It serves both the band files, whose EXIF and GPS
 * directories sharp cannot write, and the EXIF segment of a JPEG.
 */
export interface TiffEntry {
  tag: number;
  type: number;
  count: number;
  value: Buffer;
}

export interface TiffDirectories {
  image: TiffEntry[];
  exif: TiffEntry[];
  gps: TiffEntry[];
}

/** Byte order "II", magic number 42, and the offset of the first directory. */
const HEADER = Buffer.from([0x49, 0x49, 42, 0, 8, 0, 0, 0]);
const ENTRY_SIZE = 12;
const INLINE_VALUE_SIZE = 4;
const FIELD_TYPES = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5 };
const STRIP_OFFSETS_TAG = 0x0111;
const STRIP_BYTE_COUNTS_TAG = 0x0117;
const EXIF_DIRECTORY_TAG = 0x8769;
const GPS_DIRECTORY_TAG = 0x8825;

export function encodeBytes(tag: number, value: Buffer): TiffEntry {
  return { tag, type: FIELD_TYPES.byte, count: value.length, value };
}

export function encodeAscii(tag: number, text: string): TiffEntry {
  return { ...encodeBytes(tag, Buffer.from(`${text}\0`)), type: FIELD_TYPES.ascii };
}

export function encodeShort(tag: number, value: number): TiffEntry {
  return {
    tag,
    type: FIELD_TYPES.short,
    count: 1,
    value: Buffer.from(Uint16Array.of(value).buffer),
  };
}

export function encodeLong(tag: number, value: number): TiffEntry {
  return {
    tag,
    type: FIELD_TYPES.long,
    count: 1,
    value: Buffer.from(Uint32Array.of(value).buffer),
  };
}

export function encodeRationals(tag: number, values: number[], denominator: number): TiffEntry {
  const terms = Uint32Array.from(
    values.flatMap((value) => [Math.round(value * denominator), denominator]),
  );
  return {
    tag,
    type: FIELD_TYPES.rational,
    count: values.length,
    value: Buffer.from(terms.buffer),
  };
}

/** As in DJI's files, the directories precede the image data, which is a single strip. */
export function encodeTiff({ image, exif, gps }: TiffDirectories, strip?: Uint8Array): Buffer {
  function encodeImageDirectory(
    exifOffset: number,
    gpsOffset: number,
    stripOffset: number,
  ): Buffer {
    const entries = [
      ...image,
      encodeLong(EXIF_DIRECTORY_TAG, exifOffset),
      encodeLong(GPS_DIRECTORY_TAG, gpsOffset),
    ];
    if (strip)
      entries.push(
        encodeLong(STRIP_OFFSETS_TAG, stripOffset),
        encodeLong(STRIP_BYTE_COUNTS_TAG, strip.length),
      );
    return encodeDirectory(entries, HEADER.length);
  }

  // A directory's size does not depend on the offsets that it holds.
  const exifOffset = HEADER.length + encodeImageDirectory(0, 0, 0).length;
  const exifDirectory = encodeDirectory(exif, exifOffset);
  const gpsOffset = exifOffset + exifDirectory.length;
  const gpsDirectory = encodeDirectory(gps, gpsOffset);
  const imageDirectory = encodeImageDirectory(
    exifOffset,
    gpsOffset,
    gpsOffset + gpsDirectory.length,
  );
  return Buffer.concat([
    HEADER,
    imageDirectory,
    exifDirectory,
    gpsDirectory,
    strip ?? Buffer.alloc(0),
  ]);
}

/** The entry table, followed by the values that do not fit in their entry. */
function encodeDirectory(entries: TiffEntry[], fileOffset: number): Buffer {
  const table = Buffer.alloc(2 + entries.length * ENTRY_SIZE + 4);
  table.writeUInt16LE(entries.length);
  const chunks: Buffer[] = [table];
  let valueOffset = fileOffset + table.length;
  entries
    .toSorted((first, second) => first.tag - second.tag)
    .forEach(({ tag, type, count, value }, index) => {
      const entry = table.subarray(2 + index * ENTRY_SIZE);
      entry.writeUInt16LE(tag, 0);
      entry.writeUInt16LE(type, 2);
      entry.writeUInt32LE(count, 4);
      if (value.length <= INLINE_VALUE_SIZE) {
        value.copy(entry, 8);
        return;
      }
      entry.writeUInt32LE(valueOffset, 8);
      const padding = Buffer.alloc(value.length % 2);
      chunks.push(value, padding);
      valueOffset += value.length + padding.length;
    });
  return Buffer.concat(chunks);
}
