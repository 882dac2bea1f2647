import type { MapSource } from "../../services/map-view.ts";

function describeStructure(source: MapSource): string {
  if (source.type === "raster") return source.id;
  return [source.id, ...source.layers.map((layer) => layer.id)].join();
}

/**
 * Mapbox draws layers in the order in which they were mounted. Each React key names every source
 * below it, so inserting a source or a layer remounts the sources that belong above it.
 */
export function createSourceKeys(sources: MapSource[]): string[] {
  const structures = sources.map(describeStructure);
  return structures.map((_, index) => structures.slice(0, index + 1).join("/"));
}
