import type { ByteSource } from "./byte-source.ts";
import type { PhotoMetadata } from "./photo-metadata.ts";

/** The bytes of a file that hold its tags. */
export interface TagBytes {
  format: PhotoMetadata["format"];
  bytes: Uint8Array;
}

const WINDOW_BYTE_COUNT = 128 * 1024;
const MAX_JPEG_HEADER_BYTE_COUNT = 16 * 1024 * 1024;
const TIFF_HEADER_BYTE_COUNT = 8;
const JPEG_SEGMENT_HEADER_BYTE_COUNT = 4;
const JPEG_MARKER_BYTE_COUNT = 2;
const JPEG_START_OF_IMAGE = 0xffd8;
const JPEG_START_OF_SCAN = 0xffda;
const TIFF_LITTLE_ENDIAN = 0x49492a00;
const TIFF_BIG_ENDIAN = 0x4d4d002a;

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function extendPrefix(
  source: ByteSource,
  prefix: Uint8Array,
  byteCount: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(byteCount, source.byteCount));
  bytes.set(prefix);
  bytes.set(await source.readRange(prefix.length, bytes.length - prefix.length), prefix.length);
  return bytes;
}

/** Reads every segment before the pixels. Some DJI cameras write hundreds of kilobytes there. */
async function readJpegHeader(source: ByteSource, prefix: Uint8Array): Promise<Uint8Array> {
  const maxByteCount = Math.min(source.byteCount, MAX_JPEG_HEADER_BYTE_COUNT);
  let bytes = prefix;
  let offset = JPEG_MARKER_BYTE_COUNT;
  while (offset + JPEG_SEGMENT_HEADER_BYTE_COUNT <= maxByteCount) {
    if (offset + JPEG_SEGMENT_HEADER_BYTE_COUNT > bytes.length) {
      bytes = await extendPrefix(source, bytes, offset + WINDOW_BYTE_COUNT);
    }
    const view = toDataView(bytes);
    if (bytes[offset] !== 0xff || view.getUint16(offset) === JPEG_START_OF_SCAN) break;
    offset += JPEG_MARKER_BYTE_COUNT + view.getUint16(offset + JPEG_MARKER_BYTE_COUNT);
  }
  return bytes;
}

/**
 * A TIFF's directory precedes its pixels (Mavic 3M) or follows them (P4 Multispectral). Tags
 * hold file offsets, so the unread pixels stay in the result as zeros.
 */
async function readTiffDirectory(source: ByteSource, prefix: Uint8Array): Promise<Uint8Array> {
  const view = toDataView(prefix);
  const directoryOffset = view.getUint32(4, view.getUint32(0) === TIFF_LITTLE_ENDIAN);
  const start = Math.max(prefix.length, directoryOffset - WINDOW_BYTE_COUNT / 2);
  const end = Math.min(source.byteCount, directoryOffset + WINDOW_BYTE_COUNT / 2);
  if (start >= end) return prefix;
  const bytes = new Uint8Array(end);
  bytes.set(prefix);
  bytes.set(await source.readRange(start, end - start), start);
  return bytes;
}

/** Returns null when the file has neither a JPEG nor a TIFF signature. */
export async function readTagBytes(source: ByteSource): Promise<TagBytes | null> {
  if (source.byteCount < TIFF_HEADER_BYTE_COUNT) return null;
  const prefix = await source.readRange(0, Math.min(WINDOW_BYTE_COUNT, source.byteCount));
  const view = toDataView(prefix);
  if (view.getUint16(0) === JPEG_START_OF_IMAGE) {
    return { format: "jpeg", bytes: await readJpegHeader(source, prefix) };
  }
  if ([TIFF_LITTLE_ENDIAN, TIFF_BIG_ENDIAN].includes(view.getUint32(0))) {
    return { format: "tiff", bytes: await readTiffDirectory(source, prefix) };
  }
  return null;
}
