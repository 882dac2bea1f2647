import type { Position } from "geojson";

/** WGS 84 position in degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}

/** About 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

export function toPosition({ lat, lng }: LatLng): [lng: number, lat: number] {
  return [lng, lat];
}

/** Shortens a position's JSON. */
export function roundLatLng({ lat, lng }: LatLng): LatLng {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}
