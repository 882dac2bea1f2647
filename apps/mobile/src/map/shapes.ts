import { type LatLng, toPosition } from "@cropmap/geo";
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from "geojson";
import type { MapLayer, ShapeSource } from "../services/map-view.ts";

export function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", geometry, properties };
}

export function createPointFeature(position: LatLng, properties?: GeoJsonProperties): Feature {
  return createFeature({ type: "Point", coordinates: toPosition(position) }, properties);
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}

export function createShapeSource(
  id: string,
  shape: ShapeSource["shape"],
  layers: MapLayer[],
): ShapeSource {
  return { type: "shape", id, shape, layers };
}

export function createFeatureSource(
  id: string,
  features: Feature[],
  layers: MapLayer[],
): ShapeSource {
  return createShapeSource(id, createCollection(features), layers);
}
