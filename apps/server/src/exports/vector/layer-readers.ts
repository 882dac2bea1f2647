import { listWeedLocations } from "@cropmap/contracts/weeds";
import { readIndexSummary } from "@cropmap/crop-analysis/vegetation-index";
import { ACRES_PER_HECTARE, type LatLng, toPosition } from "@cropmap/geo";
import { getCropName } from "@cropmap/contracts/crops";
import type { Point } from "geojson";
import { readPlantCount, readWeedMap } from "../crop-results.ts";
import { type ExportSource, requireProductStore } from "../export-source.ts";
import type { Layer } from "./layer.ts";

function createPoint(position: LatLng): Point {
  return { type: "Point", coordinates: toPosition(position) };
}

function createBoundaryLayer({ field: { name, crop, areaHa, boundary } }: ExportSource): Layer {
  const properties = {
    name,
    crop: crop ? getCropName(crop) : "",
    area_ha: areaHa,
    area_ac: areaHa * ACRES_PER_HECTARE,
  };
  return {
    shapeType: "polygon",
    columns: { name: "text", crop: "text", area_ha: 3, area_ac: 3 },
    features: [{ geometry: boundary, properties }],
  };
}

function createNoteLayer({ notes }: ExportSource): Layer {
  return {
    shapeType: "point",
    columns: { id: "text", created_at: "text", has_photo: 0, text: "text" },
    features: notes.map((note) => ({
      geometry: createPoint(note),
      properties: {
        id: note.id,
        created_at: note.createdAt,
        has_photo: note.photoId ? 1 : 0,
        text: note.text,
      },
    })),
  };
}

async function readLowZoneLayer(source: ExportSource): Promise<Layer> {
  const { lowZones, vegetationIndex } = await readIndexSummary(requireProductStore(source, "ndvi"));
  return {
    shapeType: "polygon",
    columns: { rank: 0, index_name: "text", mean_value: 4, area_m2: 1 },
    features: lowZones.map(({ polygon, meanValue, areaM2 }, index) => ({
      geometry: polygon,
      properties: {
        rank: index + 1,
        index_name: vegetationIndex.toUpperCase(),
        mean_value: meanValue,
        area_m2: areaM2,
      },
    })),
  };
}

async function readPlantCountLayer(source: ExportSource): Promise<Layer> {
  const { cells } = await readPlantCount(source);
  return {
    shapeType: "polygon",
    columns: { plants_ac: 0, plants_ha: 0, class: 0, plants: 0, counted_m2: 2 },
    features: cells.map((cell) => ({
      geometry: cell.outline,
      properties: {
        plants_ac: cell.plantsPerAcre,
        plants_ha: cell.plantsPerAcre * ACRES_PER_HECTARE,
        class: cell.classIndex + 1,
        plants: cell.plantCount,
        counted_m2: cell.examinedAreaM2,
      },
    })),
  };
}

async function readWeedPatchLayer(source: ExportSource): Promise<Layer> {
  const { patches } = await readWeedMap(source);
  return {
    shapeType: "polygon",
    columns: { rank: 0, weeds: 0, area_m2: 2, leaf_m2: 4 },
    features: patches.map(({ outline, rank, weedCount, areaM2, leafAreaM2 }) => ({
      geometry: outline,
      properties: { rank, weeds: weedCount, area_m2: areaM2, leaf_m2: leafAreaM2 },
    })),
  };
}

async function readWeedPointLayer(source: ExportSource): Promise<Layer> {
  return {
    shapeType: "point",
    columns: { leaf_m2: 4 },
    features: listWeedLocations(await readWeedMap(source)).map((weed) => ({
      geometry: createPoint(weed),
      properties: { leaf_m2: weed.areaM2 },
    })),
  };
}

export async function readLayer(source: ExportSource): Promise<Layer> {
  switch (source.request.content) {
    case "boundary":
      return createBoundaryLayer(source);
    case "notes":
      return createNoteLayer(source);
    case "low_zones":
      return readLowZoneLayer(source);
    case "plant_count":
      return readPlantCountLayer(source);
    case "weed_patches":
      return readWeedPatchLayer(source);
    case "weed_points":
      return readWeedPointLayer(source);
    default:
      throw new Error(`content=${source.request.content} has no vector layer`);
  }
}
