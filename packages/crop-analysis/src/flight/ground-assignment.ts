import type { AlignedPhoto } from "@cropmap/photogrammetry/alignment";
import { calculateFootprint } from "@cropmap/photogrammetry/camera";
import { median } from "d3-array";
import { Delaunay } from "d3-delaunay";
import type { CropFlight, PhotoTask } from "./crop-flight.ts";
import {
  calculateAreaM2,
  createRegion,
  getBox,
  getCenter,
  intersectRegions,
  offsetRegion,
  type Region,
} from "./region.ts";

/** GPS error moves the grass beside a field this far across its boundary. */
const BOUNDARY_MARGIN_M = 2;
/** Keeps whole plants in the frame. */
const FRAME_MARGIN_M = 0.5;
const MIN_GROUND_AREA_M2 = 0.02;
const MIN_RELATIVE_SHARPNESS = 0.6;

/** Where photos overlap, the neighbors of a blurred photo take its ground. */
function selectSharpPhotos({ pattern, alignment: { photos } }: CropFlight): AlignedPhoto[] {
  if (pattern === "point_sampling") return photos;
  const minSharpness = MIN_RELATIVE_SHARPNESS * (median(photos, ({ sharpness }) => sharpness) ?? 0);
  return photos.filter(({ sharpness }) => sharpness >= minSharpness);
}

/** Gives each piece of the field to the photo whose center is nearest: its Voronoi cell. */
export function assignGround(flight: CropFlight, field: Region): PhotoTask[] {
  const photos = selectSharpPhotos(flight);
  const interior = offsetRegion(field, -BOUNDARY_MARGIN_M);
  const footprints = photos.map(({ camera }) =>
    createRegion(calculateFootprint(camera, flight.alignment.terrain)),
  );
  const { westM, southM, eastM, northM } = getBox(field);
  const delaunay = Delaunay.from(
    footprints.map(getCenter),
    (center) => center.eastM,
    (center) => center.northM,
  );
  const cells = delaunay.voronoi([westM, southM, eastM, northM]).cellPolygons();

  return Array.from(cells, (cell) => {
    const nearestGround = createRegion(cell.map(([x, y]) => ({ eastM: x, northM: y })));
    const visibleGround = offsetRegion(footprints[cell.index], -FRAME_MARGIN_M);
    const ground = intersectRegions(intersectRegions(nearestGround, visibleGround), interior);
    return { ...photos[cell.index], ground };
  }).filter(({ ground }) => calculateAreaM2(ground) >= MIN_GROUND_AREA_M2);
}
