import { hash } from "node:crypto";
import type { Camera } from "./cameras.ts";
import type { Capture } from "./capture.ts";
import {
  encodeAscii,
  encodeBytes,
  encodeLong,
  encodeRationals,
  encodeShort,
  type TiffDirectories,
} from "./tiff.ts";

/** Attributes of the `drone-dji` XMP namespace, without their prefix. */
export type DjiAttributes = Record<string, string>;

const TAGS = {
  make: 0x010f,
  model: 0x0110,
  orientation: 0x0112,
  modifyDate: 0x0132,
  exposureTime: 0x829a,
  iso: 0x8827,
  dateTimeOriginal: 0x9003,
  createDate: 0x9004,
  offsetTimeOriginal: 0x9011,
  focalLength: 0x920a,
  pixelXDimension: 0xa002,
  pixelYDimension: 0xa003,
  digitalZoomRatio: 0xa404,
  focalLengthIn35mmFilm: 0xa405,
};
const GPS_TAGS = {
  versionId: 0,
  latitudeRef: 1,
  latitude: 2,
  longitudeRef: 3,
  longitude: 4,
  altitudeRef: 5,
  altitude: 6,
};
const FULL_FRAME_DIAGONAL_MM = 43.27;

export function createExifDirectories(
  camera: Camera,
  { time, tags }: Capture,
  exposureMicros: number,
): TiffDirectories {
  const dateTime = formatDateTime(time).replaceAll("-", ":").replace("T", " ");
  const diagonalMm = camera.sensorWidthMm * Math.hypot(1, camera.heightPx / camera.widthPx);
  const { lat, lng } = tags.position;
  return {
    image: [
      encodeAscii(TAGS.make, "DJI"),
      encodeAscii(TAGS.model, camera.model),
      encodeShort(TAGS.orientation, 1),
      encodeAscii(TAGS.modifyDate, dateTime),
    ],
    exif: [
      encodeRationals(TAGS.exposureTime, [exposureMicros / 1e6], 1e6),
      encodeShort(TAGS.iso, 100),
      encodeAscii(TAGS.dateTimeOriginal, dateTime),
      encodeAscii(TAGS.createDate, dateTime),
      encodeAscii(TAGS.offsetTimeOriginal, "+00:00"),
      encodeRationals(TAGS.focalLength, [camera.focalLengthMm], 1000),
      encodeLong(TAGS.pixelXDimension, camera.widthPx),
      encodeLong(TAGS.pixelYDimension, camera.heightPx),
      encodeRationals(TAGS.digitalZoomRatio, [1], 1),
      encodeShort(
        TAGS.focalLengthIn35mmFilm,
        Math.round((camera.focalLengthMm * FULL_FRAME_DIAGONAL_MM) / diagonalMm),
      ),
    ],
    gps: [
      encodeBytes(GPS_TAGS.versionId, Buffer.of(2, 3, 0, 0)),
      encodeAscii(GPS_TAGS.latitudeRef, lat < 0 ? "S" : "N"),
      encodeRationals(GPS_TAGS.latitude, splitDegrees(lat), 1e6),
      encodeAscii(GPS_TAGS.longitudeRef, lng < 0 ? "W" : "E"),
      encodeRationals(GPS_TAGS.longitude, splitDegrees(lng), 1e6),
      encodeBytes(GPS_TAGS.altitudeRef, Buffer.of(tags.absoluteAltitudeM < 0 ? 1 : 0)),
      encodeRationals(GPS_TAGS.altitude, [Math.abs(tags.absoluteAltitudeM)], 1000),
    ],
  };
}

export function createXmpPacket(
  camera: Camera,
  { time, tags }: Capture,
  bandAttributes: DjiAttributes = {},
): Buffer {
  const attributes: DjiAttributes = {
    GpsStatus: "Normal",
    AltitudeType: "GpsFusionAlt",
    GpsLatitude: formatSigned(tags.position.lat, 9),
    GpsLongitude: formatSigned(tags.position.lng, 9),
    AbsoluteAltitude: formatSigned(tags.absoluteAltitudeM, 3),
    RelativeAltitude: formatSigned(tags.relativeAltitudeM, 3),
    GimbalRollDegree: formatSigned(tags.gimbalRollDeg, 2),
    GimbalYawDegree: formatSigned(tags.gimbalYawDeg, 2),
    GimbalPitchDegree: formatSigned(tags.gimbalPitchDeg, 2),
    FlightRollDegree: "+0.00",
    FlightYawDegree: formatSigned(tags.flightYawDeg, 2),
    FlightPitchDegree: "+0.00",
    ...(camera.model === "M3M" && { CaptureUUID: hash("md5", time.toISOString()) }),
    ...bandAttributes,
  };
  const lines = Object.entries(attributes).map(
    ([name, value]) => `   drone-dji:${name}="${value}"`,
  );
  return Buffer.from(`<?xpacket begin="\uFEFF" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description rdf:about="DJI Meta Data"
    xmlns:tiff="http://ns.adobe.com/tiff/1.0/"
    xmlns:xmp="http://ns.adobe.com/xap/1.0/"
    xmlns:drone-dji="http://www.dji.com/drone-dji/1.0/"
   xmp:CreateDate="${formatDateTime(time)}+00:00"
   tiff:Make="DJI"
   tiff:Model="${camera.model}"
${lines.join("\n")}>
  </rdf:Description>
 </rdf:RDF>
</x:xmpmeta>
<?xpacket end="w"?>`);
}

/** `yyyy-MM-ddTHH:mm:ss`. The simulated aircraft's clock is set to UTC. */
export function formatDateTime(time: Date): string {
  return time.toISOString().slice(0, 19);
}

function formatSigned(value: number, fractionDigits: number): string {
  return `${value < 0 ? "" : "+"}${value.toFixed(fractionDigits)}`;
}

function splitDegrees(angleDeg: number): [degrees: number, minutes: number, seconds: number] {
  const seconds = Math.abs(angleDeg) * 3600;
  return [Math.floor(seconds / 3600), Math.floor((seconds % 3600) / 60), seconds % 60];
}
