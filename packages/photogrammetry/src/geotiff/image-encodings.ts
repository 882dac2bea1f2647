import type { TiffField } from "./tiff-directory.ts";

const COMPRESSION = { jpeg: 7, deflate: 8 };
const PHOTOMETRIC = { blackIsZero: 1, mask: 4, yCbCr: 6 };
const FLOATING_POINT_FORMAT = 3;

export const FLOAT_NO_DATA_VALUE = -9999;

export interface ImageEncoding {
  isMask: boolean;
  fields: TiffField[];
}

/** Each tile is a complete JPEG stream with 4:2:0 chroma subsampling. */
export const JPEG_ENCODING: ImageEncoding = {
  isMask: false,
  fields: [
    ["SamplesPerPixel", "short", [3]],
    ["BitsPerSample", "short", [8, 8, 8]],
    ["Compression", "short", [COMPRESSION.jpeg]],
    ["PhotometricInterpretation", "short", [PHOTOMETRIC.yCbCr]],
    ["YCbCrSubSampling", "short", [2, 2]],
  ],
};

/** One bit per pixel, most significant first, set where the image has data. */
export const DEFLATE_MASK_ENCODING: ImageEncoding = {
  isMask: true,
  fields: [
    ["SamplesPerPixel", "short", [1]],
    ["BitsPerSample", "short", [1]],
    ["Compression", "short", [COMPRESSION.deflate]],
    ["PhotometricInterpretation", "short", [PHOTOMETRIC.mask]],
  ],
};

/** One float32 band. GIS programs show `bandName`, which must need no XML escaping. */
export function createFloatEncoding(bandName: string): ImageEncoding {
  const encodeText = (text: string): number[] => [...Buffer.from(`${text}\0`)];
  const item = `<Item name="DESCRIPTION" sample="0" role="description">${bandName}</Item>`;
  return {
    isMask: false,
    fields: [
      ["SamplesPerPixel", "short", [1]],
      ["BitsPerSample", "short", [32]],
      ["SampleFormat", "short", [FLOATING_POINT_FORMAT]],
      ["Compression", "short", [COMPRESSION.deflate]],
      ["PhotometricInterpretation", "short", [PHOTOMETRIC.blackIsZero]],
      ["GdalMetadata", "ascii", encodeText(`<GDALMetadata>${item}</GDALMetadata>`)],
      ["GdalNoData", "ascii", encodeText(String(FLOAT_NO_DATA_VALUE))],
    ],
  };
}
