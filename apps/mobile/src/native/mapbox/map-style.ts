import { MAP_COLORS } from "../../ui/theme.ts";

/**
 * Mapbox adds no overlay until its style has loaded, and no labeled source until the glyphs have.
 * Both are therefore part of the app, and only the imagery depends on the network and the token.
 */
export const MAP_STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: "asset://glyphs/{fontstack}/{range}.pbf",
  // The source of Mapbox's Satellite style, from which the offline packs are made.
  sources: { satellite: { type: "raster", url: "mapbox://mapbox.satellite", tileSize: 256 } },
  layers: [
    { id: "background", type: "background", paint: { "background-color": MAP_COLORS.background } },
    { id: "satellite", type: "raster", source: "satellite" },
  ],
});
