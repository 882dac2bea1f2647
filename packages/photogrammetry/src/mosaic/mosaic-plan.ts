import type { TileEntry } from "@cropmap/contracts/tile-manifest";
import type { Bounds } from "@cropmap/geo";
import type { Polygon } from "geojson";
import { type ArtifactStore, defineArtifact } from "../store/index.ts";
import type { MosaicBlock } from "./mosaic-block.ts";

export interface MultispectralSource {
  type: "multispectral";
  /** The red band of each aligned near-infrared photo. */
  redPhotoIds: Record<string, string>;
  /** The relative reflectance that the false-color image shows at full brightness. */
  whiteReflectance: number;
}

export type MosaicSource = { type: "rgb" } | MultispectralSource;

export interface MosaicPlan {
  source: MosaicSource;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  gsdCm: number;
  blockCount: number;
  approximateAreas: Polygon[];
}

const PLAN_ID = "plan";
const planArtifact = defineArtifact<MosaicPlan>("mosaic", 1);
export const blockArtifact = defineArtifact<MosaicBlock>("mosaic-blocks", 1);
export const blockTilesArtifact = defineArtifact<TileEntry[]>("mosaic-block-tiles", 1);

export function writeMosaicPlan(store: ArtifactStore, plan: MosaicPlan): Promise<void> {
  return planArtifact.write(store, PLAN_ID, plan);
}

export function readMosaicPlan(store: ArtifactStore): Promise<MosaicPlan> {
  return planArtifact.read(store, PLAN_ID);
}
