import { type LocalPoint, toDegrees, toRadians } from "@cropmap/geo";
import { median, sum, variance } from "d3-array";
import { createCamera, type Pose } from "../adjustment/bundle.ts";
import { calculateViewRay, type ImagePoint, type Lens } from "../camera/index.ts";
import type { MatchedPair } from "../matching/match-graph.ts";
import { calculateWeightedMedian } from "../numeric/statistics.ts";
import {
  assumeUncertainty,
  createTaggedPose,
  DEFAULT_HEIGHT_M,
  type GroupUncertainty,
} from "./pose-priors.ts";
import type { FlightPhoto } from "./stage-artifacts.ts";

/** Photos that matches connect. `pairs` index `photos`. */
export interface MatchedGroup {
  photos: FlightPhoto[];
  lenses: Lens[];
  pairs: MatchedPair[];
  /** Consistent with each other, with an unknown offset from north. */
  yawsRad: number[];
}

/** One estimate of the group's flying height and of the offset of its yaws. */
interface DatumVote {
  heightM: number;
  yawOffsetRad: number;
  weight: number;
}

/** The tags count as much as a GPS baseline of this length. */
const TAG_BASELINE_M = 5;
/** Caps the weight of a baseline, since a GPS outlier makes a long one. */
const MAX_BASELINE_M = 20;
/** Above these values of `calculateGpsLeverageM`, GPS gives yaw and height better than the tags. */
const MIN_YAW_LEVERAGE_M = 7;
const MIN_HEIGHT_LEVERAGE_M = 25;
const WEAK_PRIOR_SIGMA_FACTOR = 10;
const MIN_AVERAGED_PAIR_COUNT = 10;
const YAW_TOLERANCE_RAD = toRadians(20);

/** The root of the summed squared distances from the centroid. GPS error divides by it. */
function calculateGpsLeverageM(photos: FlightPhoto[]): number {
  const varianceM2 =
    variance(photos, ({ position }) => position.eastM)! +
    variance(photos, ({ position }) => position.northM)!;
  return Math.sqrt(varianceM2 * (photos.length - 1));
}

function createPairVote({ photos, lenses, yawsRad }: MatchedGroup, pair: MatchedPair): DatumVote {
  /** Where `pixel` meets the ground, relative to a camera 1 m above it. */
  function calculateGroundOffset(index: number, pixel: ImagePoint): LocalPoint {
    const pose = createTaggedPose(photos[index], toDegrees(yawsRad[index]), 1);
    const ray = calculateViewRay(createCamera(pose, lenses[pose.lensIndex]), pixel);
    return { eastM: ray.eastM / -ray.upM, northM: ray.northM / -ray.upM };
  }
  const firstOffset = calculateGroundOffset(pair.first, pair.motion.from);
  const secondOffset = calculateGroundOffset(pair.second, pair.motion.to);
  const east = firstOffset.eastM - secondOffset.eastM;
  const north = firstOffset.northM - secondOffset.northM;
  const [from, to] = [photos[pair.first].position, photos[pair.second].position];
  return {
    heightM: pair.distanceM / Math.hypot(east, north),
    yawOffsetRad:
      Math.atan2(to.eastM - from.eastM, to.northM - from.northM) - Math.atan2(east, north),
    weight: Math.min(pair.distanceM, MAX_BASELINE_M) ** 2,
  };
}

function createTagVote({ photos, yawsRad }: MatchedGroup): DatumVote {
  return {
    heightM: median(photos, (photo) => photo.heightM) ?? DEFAULT_HEIGHT_M,
    yawOffsetRad: toRadians(photos[0].guessedYawDeg) - yawsRad[0],
    weight: TAG_BASELINE_M ** 2,
  };
}

function estimateHeightM(votes: DatumVote[]): number {
  return calculateWeightedMedian(votes.map(({ heightM, weight }) => ({ value: heightM, weight })))!;
}

/** One tilted photo can outvote a few pairs, so among few, any pair that confirms the tags decides. */
function estimateYawOffsetRad(votes: DatumVote[]): number {
  const [tagVote, ...pairVotes] = votes;
  const isTagConfirmed = pairVotes.some(
    (vote) => Math.cos(vote.yawOffsetRad - tagVote.yawOffsetRad) > Math.cos(YAW_TOLERANCE_RAD),
  );
  if (isTagConfirmed && pairVotes.length < MIN_AVERAGED_PAIR_COUNT) return tagVote.yawOffsetRad;
  return Math.atan2(
    sum(votes, (vote) => vote.weight * Math.sin(vote.yawOffsetRad)),
    sum(votes, (vote) => vote.weight * Math.cos(vote.yawOffsetRad)),
  );
}

/**
 * Poses at the GPS positions over flat ground at height 0. Comparing each pair's image motion with
 * its GPS baseline gives the flying height and true north.
 */
export function estimateInitialPoses(group: MatchedGroup): {
  poses: Pose[];
  uncertainty: GroupUncertainty;
} {
  const votes = [createTagVote(group), ...group.pairs.map((pair) => createPairVote(group, pair))];
  const leverageM = calculateGpsLeverageM(group.photos);
  const isYawFromGps = leverageM > MIN_YAW_LEVERAGE_M;
  const hasHeightTags = group.photos.some((photo) => photo.heightM !== null);
  const isHeightFromGps = hasHeightTags ? leverageM > MIN_HEIGHT_LEVERAGE_M : isYawFromGps;
  const heightM = isHeightFromGps ? estimateHeightM(votes) : votes[0].heightM;
  const yawOffsetRad = estimateYawOffsetRad(votes);
  const uncertainty = assumeUncertainty(group.photos.length);
  if (isYawFromGps) uncertainty.yawSigmaDeg *= WEAK_PRIOR_SIGMA_FACTOR;
  if (isHeightFromGps) uncertainty.relativeHeightSigma *= WEAK_PRIOR_SIGMA_FACTOR;
  const poses = group.photos.map((photo, index) =>
    createTaggedPose(photo, toDegrees(group.yawsRad[index] + yawOffsetRad), heightM),
  );
  return { poses, uncertainty };
}
