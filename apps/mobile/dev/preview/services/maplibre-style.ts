import { TILE_SIZE_PX } from "@cropmap/geo";
import type {
  LayerSpecification,
  RasterSourceSpecification,
  SourceSpecification,
  StyleSpecification,
} from "maplibre-gl";
import type { MapLayer, MapSource } from "../../../src/services/map-view.ts";
import { FONTS } from "../../../src/ui/theme.ts";

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function convertLayerStyle(layer: MapLayer): { paint: object; layout: object } {
  if (layer.type === "symbol") {
    const { textField, textColor, textSize } = layer.style;
    return {
      paint: { "text-color": textColor },
      layout: {
        "text-field": textField,
        "text-size": textSize,
        "text-font": [FONTS.bold],
        "text-allow-overlap": true,
      },
    };
  }
  const paintEntries = Object.entries(layer.style).map(([name, value]) => [
    toKebabCase(name),
    value,
  ]);
  return {
    paint: Object.fromEntries(paintEntries),
    layout: layer.type === "line" ? { "line-cap": "round", "line-join": "round" } : {},
  };
}

function convertLayers(source: MapSource): LayerSpecification[] {
  if (source.type === "raster") {
    return [
      {
        id: source.id,
        type: "raster",
        source: source.id,
        paint: { "raster-opacity": source.opacity },
      },
    ];
  }
  return source.layers.map((layer) => {
    const { style, ...identity } = layer;
    return { ...identity, source: source.id, ...convertLayerStyle(layer) } as LayerSpecification;
  });
}

function convertSource(source: MapSource): SourceSpecification {
  if (source.type === "shape") return { type: "geojson", data: source.shape, maxzoom: 22 };
  return {
    type: "raster",
    tiles: [source.tileUrlTemplate],
    tileSize: TILE_SIZE_PX,
    bounds: source.bounds,
    minzoom: source.minZoom,
    maxzoom: source.maxZoom,
  };
}

export function createMapStyle(
  basemap: RasterSourceSpecification,
  sources: MapSource[],
): StyleSpecification {
  return {
    version: 8,
    sources: {
      basemap,
      ...Object.fromEntries(sources.map((source) => [source.id, convertSource(source)])),
    },
    layers: [
      { id: "basemap", type: "raster", source: "basemap" },
      ...sources.flatMap(convertLayers),
    ],
  };
}

export function createBasemapSource(
  serverUrl: string,
  mapboxToken: string | undefined,
): RasterSourceSpecification {
  if (!mapboxToken) {
    return {
      type: "raster",
      tiles: [`${serverUrl}/dev/basemap/{z}/{x}/{y}`],
      attribution: "Simulated farm",
    };
  }
  return {
    type: "raster",
    tiles: [
      `https://api.mapbox.com/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90?access_token=${mapboxToken}`,
    ],
    attribution: "© Mapbox © Maxar",
  };
}
