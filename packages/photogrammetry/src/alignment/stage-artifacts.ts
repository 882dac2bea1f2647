import type { LatLng, LocalPoint } from "@cropmap/geo";
import type { Attitude } from "@cropmap/photo-metadata";
import type { Pose } from "../adjustment/bundle.ts";
import type { Tracks } from "../adjustment/tracks.ts";
import type { Lens } from "../camera/index.ts";
import { type ArtifactStore, defineArtifact } from "../store/index.ts";
import { type Alignment, ALIGNMENT_VERSION, type RejectedPhoto } from "./alignment.ts";

/** What alignment uses of a photo's tags. */
export interface FlightPhoto extends Attitude {
  photoId: string;
  widthPx: number;
  heightPx: number;
  sharpness: number;
  lensIndex: number;
  position: LocalPoint;
  hasRtkFix: boolean;
  /** Comparable only between the photos of one flight. */
  altitudeM: number | null;
  /** The height above take-off, where it is a plausible height above the ground. */
  heightM: number | null;
  /** `yawDeg`, or else the direction of travel. */
  guessedYawDeg: number;
}

/** Indices into `AlignmentPlan.photos`. */
export interface Block {
  /** Every photo is in the core of exactly one block. */
  coreIndices: number[];
  /** The core and the photos around it. */
  photoIndices: number[];
}

export interface AlignmentPlan {
  origin: LatLng;
  photos: FlightPhoto[];
  /** According to the tags, in working pixels. */
  lenses: Lens[];
  /** Distance between ground patches, and between terrain nodes, in working pixels. */
  patchSpacingPx: number;
  blocks: Block[];
  rejectedPhotos: RejectedPhoto[];
}

/** A pose, with the height of the ground below it. */
export interface PlacedPhoto {
  pose: Pose;
  groundUpM: number;
}

/** A connected group of one block's photos, solved with its own zero height. */
export interface Submodel {
  /** Into `AlignmentPlan.photos`. The tracks use the same indices. */
  photoIndices: number[];
  placedPhotos: PlacedPhoto[];
  lenses: Lens[];
  patchTracks: Tracks;
  gapTracks: Tracks;
}

/** A store holds one plan and one alignment. */
export const FLIGHT_ID = "flight";

export const planArtifact = defineArtifact<AlignmentPlan>("plans", 1);
export const submodelsArtifact = defineArtifact<Submodel[]>("blocks", 1);
export const alignmentArtifact = defineArtifact<Alignment>("alignments", ALIGNMENT_VERSION);

export function readAlignment(store: ArtifactStore): Promise<Alignment> {
  return alignmentArtifact.read(store, FLIGHT_ID);
}
