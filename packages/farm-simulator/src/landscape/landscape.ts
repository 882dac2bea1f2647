import { createPolygon, isInPolygon, type LatLng } from "@cropmap/geo";
import type { Polygon } from "geojson";
import { measureReflectance, type Reflectance } from "../ground/reflectance.ts";
import { getShapeInsetM, listShapeVertices } from "./field-shape.ts";
import { type Crop, type Field, ROW_SPACING_CM, SEEDS_PER_ACRE } from "./fields.ts";
import { createLayout, getBlockIndex, listFields } from "./layout.ts";
import {
  type Canopy,
  DEFAULT_LANDSCAPE_OPTIONS,
  type LandscapeOptions,
  type Zone,
} from "./options.ts";
import {
  type Circle,
  createRectangle,
  FARM_CENTER,
  getPolygonBox,
  projectToPlane,
  unprojectFromPlane,
} from "./plane.ts";
import { forEachCropPlant, forEachWeed } from "./plants.ts";
import { calculateElevationM } from "./terrain.ts";

export interface FarmField {
  boundary: Polygon;
  crop: Crop;
  canopy: Canopy;
  /** Null for drilled crops and bare soil, as is `seedsPerAcre`. */
  rowSpacingCm: number | null;
  seedsPerAcre: number | null;
  /** Each circle encloses its zone, which is at half strength at about 55 % of the radius. */
  stressZones: Zone[];
  thinStands: Zone[];
  weedPatches: Zone[];
}

/** The ground truth of a simulated landscape. */
export interface Landscape {
  options: LandscapeOptions;
  getElevationM: (position: LatLng) => number;
  findField: (position: LatLng) => FarmField | undefined;
  listPlants: (area: Polygon) => LatLng[];
  countPlants: (area: Polygon) => number;
  listWeeds: (area: Polygon) => LatLng[];
  /** Mean over a square with sides of `footprintM`. */
  getReflectance: (position: LatLng, footprintM: number) => Reflectance;
}

export function createLandscape(overrides: Partial<LandscapeOptions> = {}): Landscape {
  const options = { ...DEFAULT_LANDSCAPE_OPTIONS, ...overrides };
  const layout = createLayout(options);

  function visitArea(
    area: Polygon,
    forEachPlant: typeof forEachCropPlant,
    visit: (position: LatLng) => void,
  ): void {
    const box = getPolygonBox(area);
    for (const field of listFields(layout, box)) {
      forEachPlant(layout, field, box, (plant) => {
        const position = unprojectFromPlane(plant);
        if (isInPolygon(position, area)) visit(position);
      });
    }
  }

  return {
    options,
    getElevationM(position) {
      const { x, y } = projectToPlane(position);
      return calculateElevationM(options, x, y);
    },
    findField(position) {
      const { x, y } = projectToPlane(position);
      const { fields } = layout.getBlock(getBlockIndex(x), getBlockIndex(y));
      const field = fields.find(({ shape }) => getShapeInsetM(shape, x, y) > 0);
      return field && describeField(field);
    },
    listPlants(area) {
      const plants: LatLng[] = [];
      visitArea(area, forEachCropPlant, (plant) => plants.push(plant));
      return plants;
    },
    countPlants(area) {
      let plantCount = 0;
      visitArea(area, forEachCropPlant, () => plantCount++);
      return plantCount;
    },
    listWeeds(area) {
      const weeds: LatLng[] = [];
      visitArea(area, forEachWeed, (weed) => weeds.push(weed));
      return weeds;
    },
    getReflectance: (position, footprintM) =>
      measureReflectance(layout, projectToPlane(position), footprintM),
  };
}

function describeField(field: Field): FarmField {
  return {
    boundary: createPolygon(listShapeVertices(field.shape).map(unprojectFromPlane)),
    crop: field.crop,
    canopy: field.canopy,
    rowSpacingCm: field.seedGrid && ROW_SPACING_CM,
    seedsPerAcre: SEEDS_PER_ACRE[field.crop] ?? null,
    stressZones: field.stressZones.map(describeZone),
    thinStands: field.thinStands.map(describeZone),
    weedPatches:
      field.hasWeeds && field.canopy !== "closed" ? field.weedPatches.map(describeZone) : [],
  };
}

function describeZone(circle: Circle): Zone {
  return { center: unprojectFromPlane(circle), radiusM: circle.radiusM };
}

/** The corn field around `FARM_CENTER`. Its boundary and zones are the same for every seed. */
export const DEFAULT_FIELD: FarmField = describeField(
  createLayout(DEFAULT_LANDSCAPE_OPTIONS).getBlock(0, 0).fields[0],
);

/** A part of `DEFAULT_FIELD` with a stress zone, a thin stand and three weed patches. */
export const DEMO_AREA: Polygon = createRectangle(FARM_CENTER, 100, 80);
