import { MAP_COLORS } from "../../ui/theme.ts";

/**
 * Mapbox adds no overlay until its style has loaded, which includes the metadata of the style's
 * sources, and no labeled source until the glyphs have. This style therefore names nothing remote;
 * `SatelliteSource` adds the imagery afterwards.
 */
export const MAP_STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: "asset://glyphs/{fontstack}/{range}.pbf",
  sources: {},
  layers: [
    { id: "background", type: "background", paint: { "background-color": MAP_COLORS.background } },
  ],
});
