/** What the worker and its task processes exchange. All of it is JSON. */
import type { Planting } from "@cropmap/contracts/field";
import type { FlightPattern } from "@cropmap/contracts/mission-plan";
import type { Photo } from "@cropmap/contracts/photo";
import type { Product, ProductType } from "@cropmap/contracts/product";
import type { FlightDescription } from "@cropmap/contracts/product-availability";
import type { WeedLocation } from "@cropmap/contracts/weeds";
import type { PhotoSource } from "@cropmap/crop-analysis/map-stages";
import type { RejectedPhoto } from "@cropmap/photogrammetry/alignment";
import type { Polygon } from "geojson";

/** The stages that work on the photos of one camera. */
export type PhotoSetStageName =
  | "matching"
  | "adjustment"
  | "map-planning"
  | "map-rendering"
  | "orthomosaic-packaging"
  | "index-merging"
  | "index-coloring"
  | "index-packaging"
  | "crop-planning"
  | "crop-analysis"
  | "crop-packaging";

export type StageName = "features" | "grouping" | PhotoSetStageName;

export type ProductIds = Partial<Record<ProductType, string>>;

type PhotoFile = Pick<Photo, "id" | "missionId" | "fileName">;

export interface RunPhoto extends PhotoFile, Pick<Photo, "band"> {
  /** False if the photo's feature extraction used up its retries. */
  isPrepared: boolean;
}

/** One stage of a run, divided into tasks that any workers run in any order. */
export interface Step {
  stage: StageName;
  /** Null before the photos are grouped by camera. */
  source: PhotoSource | null;
  /** The products that wait for the step, and fail with it. */
  productTypes: ProductType[];
  taskCount: number;
}

interface FeatureTask {
  stage: "features";
  photo: PhotoFile;
}

export interface RunTask {
  missionId: string;
  runId: string;
  productTypes: ProductType[];
  /** The number of tasks that the worker runs at once. */
  concurrency: number;
}

export interface GroupingTask extends RunTask {
  stage: "grouping";
  photos: RunPhoto[];
}

export interface PhotoSetTask extends RunTask {
  stage: PhotoSetStageName;
  source: PhotoSource;
  taskIndex: number;
  productIds: ProductIds;
  pattern: FlightPattern;
  boundary: Polygon;
  planting: Planting;
}

export type Task = FeatureTask | GroupingTask | PhotoSetTask;

export interface FinishedProduct extends Pick<Product, "type" | "bounds" | "stats"> {
  /** The directory of `Product.tileUrlTemplate`. */
  tileDirectory?: string;
  weedLocations?: WeedLocation[];
}

/** Every task of a step returns the same outcome. It takes effect when the last one ends. */
export interface StepOutcome {
  nextSteps?: Step[];
  rejectedPhotos?: RejectedPhoto[];
  /** Decides which products the mission has. */
  measuredFlight?: FlightDescription;
  finishedProducts?: FinishedProduct[];
  /** The reason is in the user's words. */
  failure?: { productTypes: ProductType[]; reason: string };
}

export interface TaskResult {
  outcome: StepOutcome;
  cpuMillis: number;
}

export type TaskMessage =
  | { type: "progress"; fraction: number }
  | { type: "result"; result: TaskResult }
  | { type: "error"; description: string };
