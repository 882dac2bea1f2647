import type { LatLng } from "@cropmap/geo";
import type { Polygon } from "geojson";
import type { MapExpression, MapLayer, ShapeSource } from "../services/map-view.ts";
import { MAP_COLORS } from "../ui/theme.ts";
import { createFeatureSource, createPointFeature, createShapeSource } from "./shapes.ts";

export const NOTE_MARKER_COLOR = "#46E0FF";

/** A line over a dark casing, which keeps it visible on any imagery. */
export function createCasedLineLayers(
  id: string,
  lineColor: string | MapExpression,
  lineWidth: number,
): MapLayer[] {
  return [
    {
      id: `${id}-casing`,
      type: "line",
      style: { lineColor: MAP_COLORS.casing, lineWidth: lineWidth + 2, lineOpacity: 0.55 },
    },
    { id: `${id}-line`, type: "line", style: { lineColor, lineWidth } },
  ];
}

interface MarkerStyle {
  color: string | MapExpression;
  radius: number | MapExpression;
  text: string | MapExpression;
  textColor: string;
}

/** A circle with a white outline and a short label, such as the home point's "H". */
export function createMarkerLayers(
  id: string,
  { color, radius, text, textColor }: MarkerStyle,
): MapLayer[] {
  return [
    {
      id: `${id}-circle`,
      type: "circle",
      style: {
        circleColor: color,
        circleRadius: radius,
        circleStrokeColor: MAP_COLORS.label,
        circleStrokeWidth: 2.5,
      },
    },
    { id: `${id}-label`, type: "symbol", style: { textField: text, textColor, textSize: 13 } },
  ];
}

export function createBoundarySource(boundary: Polygon): ShapeSource {
  return createShapeSource(
    "boundary",
    boundary,
    createCasedLineLayers("boundary", MAP_COLORS.boundary, 2.5),
  );
}

export function createHomeSource(position: LatLng | null): ShapeSource {
  const layers = createMarkerLayers("home", {
    color: MAP_COLORS.homePoint,
    radius: 12,
    text: "H",
    textColor: MAP_COLORS.casing,
  });
  return createFeatureSource("home", position ? [createPointFeature(position)] : [], layers);
}
