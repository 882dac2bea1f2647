import sharp from "sharp";
import { createByteSource, readPhotoMetadata } from "../src/index.ts";

const IOWA_GPS_TAGS = {
  GPSLatitudeRef: "N",
  GPSLatitude: "41/1 30/1 0/1",
  GPSLongitudeRef: "W",
  GPSLongitude: "93/1 15/1 0/1",
};

function createXmpPacket(djiTags) {
  const attributes = Object.entries(djiTags).map(([name, value]) => `drone-dji:${name}="${value}"`);
  return (
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">' +
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
    `<rdf:Description xmlns:drone-dji="http://www.dji.com/drone-dji/1.0/" ${attributes.join(" ")}/>` +
    "</rdf:RDF></x:xmpmeta>"
  );
}

export function createTaggedJpeg({
  width = 400,
  height = 300,
  exif = {},
  gps = {},
  dji = {},
} = {}) {
  return sharp({ create: { width, height, channels: 3, background: "green" } })
    .withExif({ IFD2: exif, IFD3: gps === null ? {} : { ...IOWA_GPS_TAGS, ...gps } })
    .withXmp(createXmpPacket(dji))
    .jpeg()
    .toBuffer();
}

export function readBytes(bytes) {
  return readPhotoMetadata(createByteSource(bytes));
}

export async function readTaggedJpeg(options) {
  return readBytes(await createTaggedJpeg(options));
}
