import { strToU8 } from "fflate";
import type { PhotoSource } from "./camera.ts";
import type { Capture } from "./world.ts";

const START_OF_IMAGE = [0xff, 0xd8];
const APP1_MARKER = 0xe1;
const START_OF_FRAME_MARKER = 0xc0;
const START_OF_SCAN_MARKER = 0xda;

function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function createSegment(marker: number, payload: number[]): number[] {
  return [0xff, marker, ...encodeUint16(payload.length + 2), ...payload];
}

function createXmp({ position, altitudeM, gimbalPitchDeg, timeMillis }: Capture): string {
  return `http://ns.adobe.com/xap/1.0/\0<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:drone-dji="http://www.dji.com/drone-dji/1.0/"
        drone-dji:GpsLatitude="${position.lat}" drone-dji:GpsLongitude="${position.lng}"
        drone-dji:RelativeAltitude="${altitudeM}" drone-dji:GimbalPitchDegree="${gimbalPitchDeg}"
        drone-dji:UTCAtExposure="${new Date(timeMillis).toISOString()}"/>
    </rdf:RDF></x:xmpmeta>`;
}

/** The start of a 4000 × 3000 px JPEG: its position tags, without pixels. */
export function createJpegHeader(capture: Capture): Uint8Array {
  return Uint8Array.from([
    ...START_OF_IMAGE,
    ...createSegment(APP1_MARKER, [...strToU8(createXmp(capture))]),
    ...createSegment(START_OF_FRAME_MARKER, [
      8,
      ...encodeUint16(3000),
      ...encodeUint16(4000),
      1,
      1,
      0x11,
      0,
    ]),
    ...createSegment(START_OF_SCAN_MARKER, [1, 1, 0, 0, 63, 0]),
  ]);
}

/** For simulations that process no pixels. */
export const HEADER_ONLY_PHOTO_SOURCE: PhotoSource = {
  getByteCount: () => 1000,
  readFile: async ({ capture }) => createJpegHeader(capture),
};
