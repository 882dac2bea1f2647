import { createLocalProjection, createPolygon, type LatLng, toPosition } from "@cropmap/geo";
import type { Feature, Polygon } from "geojson";
import type { LocationFix } from "../../../services/location.ts";
import type { MapExpression, MapLayer, ShapeSource } from "../../../services/map-view.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";
import { createCollection, createFeature, createPointFeature } from "../layers/geometry.ts";
import { createShapeSource } from "../layers/layer-sources.ts";

const CIRCLE_VERTEX_COUNT = 48;

function matchGeometry(type: "Point" | "LineString" | "Polygon"): MapExpression {
  return ["==", ["geometry-type"], type];
}

const LOCATION_LAYERS: MapLayer[] = [
  {
    id: "location-accuracy",
    type: "fill",
    filter: matchGeometry("Polygon"),
    style: { fillColor: MAP_COLORS.userLocation, fillOpacity: 0.2 },
  },
  {
    id: "location-course-casing",
    type: "line",
    filter: matchGeometry("LineString"),
    style: { lineColor: MAP_COLORS.casing, lineWidth: 5, lineOpacity: 0.35 },
  },
  {
    id: "location-course",
    type: "line",
    filter: matchGeometry("LineString"),
    style: { lineColor: MAP_COLORS.label, lineWidth: 2.5, lineDasharray: [0.6, 2.2] },
  },
  {
    id: "location-dot",
    type: "circle",
    filter: matchGeometry("Point"),
    style: {
      circleColor: MAP_COLORS.userLocation,
      circleRadius: 7,
      circleStrokeColor: MAP_COLORS.label,
      circleStrokeWidth: 3,
    },
  },
];

function createAccuracyCircle(fix: LocationFix): Polygon {
  const { toLatLng } = createLocalProjection(fix);
  const vertices = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return toLatLng({
      eastM: fix.accuracyM * Math.cos(angleRad),
      northM: fix.accuracyM * Math.sin(angleRad),
    });
  });
  return createPolygon(vertices);
}

/** The GPS dot, its accuracy circle and the line to `target`. */
export function createLocationSource(fix: LocationFix | null, target: LatLng | null): ShapeSource {
  const features: Feature[] = [];
  if (fix) features.push(createPointFeature(fix), createFeature(createAccuracyCircle(fix)));
  if (fix && target) {
    const coordinates = [fix, target].map(toPosition);
    features.push(createFeature({ type: "LineString", coordinates }));
  }
  return createShapeSource("location", createCollection(features), LOCATION_LAYERS);
}
