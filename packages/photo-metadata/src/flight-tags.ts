import type { LatLng } from "@cropmap/geo";
import type { Attitude } from "./photo-metadata.ts";
import type { Tags } from "./tags.ts";

const BELOW_SEA_LEVEL = 1;
const DATE_TIME_PATTERN = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/;

function readExifCoordinate(tags: Tags, name: string, negativeReference: string): number | null {
  const [degrees, minutes = 0, seconds = 0] = tags.getExifNumbers(name);
  if (degrees === undefined) return null;
  const sign = tags.getExifText(`${name}Ref`) === negativeReference ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

export function readPosition(tags: Tags): LatLng | null {
  const lat =
    readExifCoordinate(tags, "GPSLatitude", "S") ??
    tags.getXmpNumber("GpsLatitude") ??
    tags.getXmpNumber("Latitude");
  const lng =
    readExifCoordinate(tags, "GPSLongitude", "W") ??
    tags.getXmpNumber("GpsLongitude") ??
    tags.getXmpNumber("GpsLongtitude") ?? // DJI's spelling on some models.
    tags.getXmpNumber("Longitude");
  // A receiver without a fix writes 0, 0.
  return lat === null || lng === null || (lat === 0 && lng === 0) ? null : { lat, lng };
}

export function readAbsoluteAltitudeM(tags: Tags): number | null {
  const altitudeM = tags.getExifNumber("GPSAltitude");
  if (altitudeM === null) return tags.getXmpNumber("AbsoluteAltitude");
  return tags.getExifNumber("GPSAltitudeRef") === BELOW_SEA_LEVEL ? -altitudeM : altitudeM;
}

export function readRelativeAltitudeM(tags: Tags): number | null {
  // DJI's tag, then senseFly's.
  return tags.getXmpNumber("RelativeAltitude") ?? tags.getXmpNumber("Height");
}

function normalizeBearing(bearingDeg: number | null): number | null {
  return bearingDeg === null ? null : ((bearingDeg % 360) + 360) % 360;
}

export function readAttitude(tags: Tags): Attitude {
  const gimbalYawDeg = tags.getXmpNumber("GimbalYawDegree");
  const gimbalPitchDeg = tags.getXmpNumber("GimbalPitchDegree");
  const droneYawDeg =
    tags.getXmpNumber("FlightYawDegree") ??
    tags.getXmpNumber("Heading") ??
    tags.getXmpNumber("Yaw") ??
    tags.getExifNumber("GPSImgDirection") ??
    tags.getExifNumber("GPSTrack");

  // Some Minis write exactly 0 for gimbal angles that they do not record.
  if (!gimbalYawDeg) {
    return {
      yawDeg: normalizeBearing(droneYawDeg ?? gimbalYawDeg),
      gimbalPitchDeg: gimbalPitchDeg || null,
    };
  }
  // At nadir, roll and yaw turn about the same axis, and DJI may add 180° to both.
  const isFlipped = Math.abs(tags.getXmpNumber("GimbalRollDegree") ?? 0) > 90;
  return { yawDeg: normalizeBearing(gimbalYawDeg + (isFlipped ? 180 : 0)), gimbalPitchDeg };
}

function parseDateTime(text: string | null, zone: string): string | null {
  const match = DATE_TIME_PATTERN.exec(text ?? "");
  if (!match) return null;
  const [, year, month, day, time] = match;
  const date = new Date(`${year}-${month}-${day}T${time}${zone}`);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

export function readTakenAt(tags: Tags): string | null {
  const cameraTime = tags.getExifText("DateTimeOriginal") ?? tags.getExifText("DateTime");
  return (
    parseDateTime(tags.getXmpText("UTCAtExposure") ?? tags.getXmpText("UTCTime"), "Z") ??
    parseDateTime(cameraTime, tags.getExifText("OffsetTimeOriginal") ?? "") ??
    parseDateTime(cameraTime, "")
  );
}
