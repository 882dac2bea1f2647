import type { Coverage } from "@cropmap/contracts/analysis-result";
import type { ColorRamp } from "@cropmap/contracts/color-ramps";
import { getPopulationClassColor } from "@cropmap/contracts/product-colors";
import { createCasedLineLayers, createMarkerLayers } from "../../../map/layers.ts";
import { createShapeSource } from "../../../map/shapes.ts";
import type { MapExpression, MapLayer, ShapeSource } from "../../../services/map-view.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";
import type {
  IndexLayer,
  LayerData,
  OrthomosaicLayer,
  PlantCountLayer,
  WeedLayer,
} from "./layer-data.ts";
import type { Target } from "./targets.ts";

export interface LayerStyle {
  ramp: ColorRamp;
  opacity: number;
}

export const TARGET_COLORS: Record<Target["kind"], string> = {
  patch: MAP_COLORS.weed,
  zone: MAP_COLORS.casing,
};

/** Independent of the layer's opacity, so that unexamined ground never looks examined. */
const UNEXAMINED_OPACITY = 0.6;

function createFillLayer(
  id: string,
  fillColor: string | MapExpression,
  fillOpacity: number,
): MapLayer {
  return { id: `${id}-fill`, type: "fill", style: { fillColor, fillOpacity } };
}

function createCoverageSources({ examinedGround, unexaminedGround }: Coverage): ShapeSource[] {
  const outlineStyle = { lineColor: MAP_COLORS.label, lineWidth: 1.25, lineOpacity: 0.8 };
  return [
    createShapeSource("unexamined", unexaminedGround, [
      createFillLayer("unexamined", MAP_COLORS.casing, UNEXAMINED_OPACITY),
    ]),
    createShapeSource("examined", examinedGround, [
      { id: "examined-line", type: "line", style: outlineStyle },
    ]),
  ];
}

function createTargetSources(layer: IndexLayer | WeedLayer, kind: Target["kind"]): ShapeSource[] {
  const color = TARGET_COLORS[kind];
  const dotStyle = {
    circleColor: color,
    circleRadius: ["interpolate", ["linear"], ["zoom"], 12, 1.5, 16, 3.5],
    circleStrokeColor: MAP_COLORS.label,
    circleStrokeWidth: ["interpolate", ["linear"], ["zoom"], 12, 0.5, 16, 1.25],
  } as const;
  const numberedLayers = createMarkerLayers(`${kind}-numbered`, {
    color,
    radius: 12,
    text: ["to-string", ["get", "rank"]],
    textColor: MAP_COLORS.label,
  });
  return [
    createShapeSource(`${kind}-dots`, layer.dotMarkers, [
      { id: `${kind}-dots-circle`, type: "circle", style: dotStyle },
    ]),
    createShapeSource(`${kind}-numbered`, layer.numberedMarkers, numberedLayers),
  ];
}

function createOrthomosaicSources({ approximateOutlines }: OrthomosaicLayer): ShapeSource[] {
  const layers = createCasedLineLayers("approximate", MAP_COLORS.homePoint, 2);
  return [createShapeSource("approximate", approximateOutlines, layers)];
}

function createIndexSources(layer: IndexLayer): ShapeSource[] {
  const style = { lineColor: MAP_COLORS.casing, lineWidth: 1.5, lineDasharray: [2, 2] };
  return [
    createShapeSource("zones", layer.zoneOutlines, [{ id: "zones-line", type: "line", style }]),
    ...createTargetSources(layer, "zone"),
  ];
}

function createPlantCountSources(
  { plantCount, cellOutlines, samplePoints }: PlantCountLayer,
  { ramp, opacity }: LayerStyle,
): ShapeSource[] {
  const classColor: MapExpression = [
    "match",
    ["get", "classIndex"],
    ...plantCount.classes.flatMap((_, index) => [index, getPopulationClassColor(index, ramp)]),
    MAP_COLORS.label,
  ];
  const gridStyle = { lineColor: MAP_COLORS.casing, lineWidth: 1, lineOpacity: 0.35 };
  const sampleStyle = {
    circleColor: classColor,
    circleRadius: ["interpolate", ["linear"], ["zoom"], 11, 3, 15, 8],
    circleStrokeColor: MAP_COLORS.label,
    circleStrokeWidth: 1.5,
  } as const;
  return [
    ...createCoverageSources(plantCount.coverage),
    createShapeSource("cells", cellOutlines, [
      createFillLayer("cells", classColor, opacity),
      { id: "cells-line", type: "line", style: gridStyle },
    ]),
    createShapeSource("samples", samplePoints, [
      { id: "samples-circle", type: "circle", style: sampleStyle },
    ]),
  ];
}

function createWeedSources(layer: WeedLayer, { opacity }: LayerStyle): ShapeSource[] {
  const outlineStyle = { lineColor: MAP_COLORS.weed, lineWidth: 1.5, lineOpacity: opacity };
  const pointStyle = {
    circleColor: MAP_COLORS.weed,
    circleOpacity: opacity,
    circleRadius: ["interpolate", ["linear"], ["zoom"], 14, 1, 21, 4],
  } as const;
  return [
    ...createCoverageSources(layer.weedMap.coverage),
    createShapeSource("patches", layer.patchOutlines, [
      createFillLayer("patches", MAP_COLORS.weed, 0.3 * opacity),
      { id: "patches-line", type: "line", style: outlineStyle },
    ]),
    createShapeSource("weeds", layer.weedPoints, [
      { id: "weeds-circle", type: "circle", style: pointStyle },
    ]),
    ...createTargetSources(layer, "patch"),
  ];
}

/** The vector part of a layer. Its tiles come from `useTileSources`. */
export function createLayerSources(layer: LayerData, style: LayerStyle): ShapeSource[] {
  switch (layer.type) {
    case "orthomosaic":
      return createOrthomosaicSources(layer);
    case "ndvi":
      return createIndexSources(layer);
    case "plant_count":
      return createPlantCountSources(layer, style);
    case "weeds":
      return createWeedSources(layer, style);
  }
}
