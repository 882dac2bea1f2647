import { ELEVATION_GRID_VERSION, type ElevationGrid } from "@cropmap/contracts/elevation";
import {
  type Bounds,
  type LatLng,
  listTilesInBounds,
  projectToWorldPixel,
  TILE_SIZE_PX,
  type WorldPixel,
} from "@cropmap/geo";
import { clamp, range, round } from "es-toolkit";
import { ELEVATION_TILE_SIZE_PX, type ElevationSource } from "./terrarium-source.ts";

/** 14 m per pixel at latitude 42°, between the resolutions of the source data (10 m and 30 m). */
const MAX_ZOOM = 13;
const MAX_NODES_PER_SIDE = 384;

/** Values outside the elevations of land on Earth are no-data markers or sea floor. */
const LAND_ELEVATION_M = { min: -450, max: 8900 };

function projectToPixel(position: LatLng, zoom: number): WorldPixel {
  return projectToWorldPixel(position, zoom + Math.log2(ELEVATION_TILE_SIZE_PX / TILE_SIZE_PX));
}

/** One node per tile pixel, at the highest zoom whose grid is within the size limit. */
function chooseResolution([west, south, east, north]: Bounds): {
  zoom: number;
  columnCount: number;
  rowCount: number;
} {
  for (let zoom = MAX_ZOOM; ; zoom--) {
    const northWest = projectToPixel({ lat: north, lng: west }, zoom);
    const southEast = projectToPixel({ lat: south, lng: east }, zoom);
    const columnCount = Math.floor(southEast.x - northWest.x) + 2;
    const rowCount = Math.floor(southEast.y - northWest.y) + 2;
    if (Math.max(columnCount, rowCount) <= MAX_NODES_PER_SIDE)
      return { zoom, columnCount, rowCount };
  }
}

/** Returns a bilinear sampler over the tiles that intersect `bounds`. */
async function loadSampler(
  source: ElevationSource,
  bounds: Bounds,
  zoom: number,
): Promise<(position: LatLng) => number> {
  const sizePx = ELEVATION_TILE_SIZE_PX;
  const coordinates = listTilesInBounds(bounds, zoom);
  const tiles = await Promise.all(coordinates.map(source.fetchTile));
  const [first] = coordinates;
  const tilesPerRow = coordinates[coordinates.length - 1].x - first.x + 1;

  function getPixelM(worldX: number, worldY: number): number {
    const x = clamp(worldX - first.x * sizePx, 0, tilesPerRow * sizePx - 1);
    const y = clamp(worldY - first.y * sizePx, 0, (tiles.length / tilesPerRow) * sizePx - 1);
    const tile = tiles[Math.floor(y / sizePx) * tilesPerRow + Math.floor(x / sizePx)];
    const elevationM = tile[(y % sizePx) * sizePx + (x % sizePx)];
    if (elevationM < LAND_ELEVATION_M.min || elevationM > LAND_ELEVATION_M.max) {
      throw new RangeError(`Elevation tile holds an implausible elevationM=${elevationM}`);
    }
    return elevationM;
  }

  return (position) => {
    const pixel = projectToPixel(position, zoom);
    // A value belongs to the center of its pixel.
    const [x, y] = [pixel.x - 0.5, pixel.y - 0.5];
    const [left, top] = [Math.floor(x), Math.floor(y)];
    const sampleRow = (row: number): number =>
      getPixelM(left, row) * (left + 1 - x) + getPixelM(left + 1, row) * (x - left);
    return sampleRow(top) * (top + 1 - y) + sampleRow(top + 1) * (y - top);
  };
}

/** Rejects if any tile is missing: an invented elevation could fly the drone into the ground. */
export async function buildElevationGrid(
  source: ElevationSource,
  bounds: Bounds,
): Promise<ElevationGrid> {
  const [west, south, east, north] = bounds;
  const { zoom, columnCount, rowCount } = chooseResolution(bounds);
  const sampleElevationM = await loadSampler(source, bounds, zoom);
  const elevationsM = range(rowCount).flatMap((row) =>
    range(columnCount).map((column) => {
      const lat = north - ((north - south) * row) / (rowCount - 1);
      const lng = west + ((east - west) * column) / (columnCount - 1);
      return round(sampleElevationM({ lat, lng }), 1);
    }),
  );
  return { version: ELEVATION_GRID_VERSION, bounds, columnCount, rowCount, elevationsM };
}
