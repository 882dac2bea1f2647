declare module "shapefile/dist/shapefile.js" {
  import type { FeatureCollection } from "geojson";

  export function read(
    shp: Uint8Array,
    dbf: Uint8Array | undefined,
    options: { encoding?: string },
  ): Promise<FeatureCollection>;
}

declare module "proj4js-definitions" {
  const definitions: [code: string, definition: string][];
  export default definitions;
}
