import { type LocalPoint, toDegrees, toRadians } from "@cropmap/geo";
import { median, sort, sum } from "d3-array";
import { createCamera, type Pose } from "../adjustment/bundle.ts";
import { calculateViewRay, type ImagePoint, type Lens } from "../camera/index.ts";
import type { MatchedPair } from "../matching/match-graph.ts";
import { createTaggedPose, DEFAULT_HEIGHT_M } from "./pose-priors.ts";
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
/** Longer baselines count no more, since a GPS glitch makes a long one. */
const MAX_BASELINE_M = 20;

function voteFromPair({ photos, lenses, yawsRad }: MatchedGroup, pair: MatchedPair): DatumVote {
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

function voteFromTags({ photos, yawsRad }: MatchedGroup): DatumVote {
  return {
    heightM: median(photos, (photo) => photo.heightM) ?? DEFAULT_HEIGHT_M,
    yawOffsetRad: toRadians(photos[0].guessedYawDeg) - yawsRad[0],
    weight: TAG_BASELINE_M ** 2,
  };
}

function calculateWeightedMedianHeightM(votes: DatumVote[]): number {
  let remainingWeight = sum(votes, (vote) => vote.weight) / 2;
  return sort(votes, (vote) => vote.heightM).find((vote) => (remainingWeight -= vote.weight) <= 0)!
    .heightM;
}

/**
 * Poses at the GPS positions over flat ground at height 0. Comparing each pair's image motion with
 * its GPS baseline gives the flying height and true north.
 */
export function estimateInitialPoses(group: MatchedGroup): Pose[] {
  const votes = [voteFromTags(group), ...group.pairs.map((pair) => voteFromPair(group, pair))];
  const heightM = calculateWeightedMedianHeightM(votes);
  const yawOffsetRad = Math.atan2(
    sum(votes, (vote) => vote.weight * Math.sin(vote.yawOffsetRad)),
    sum(votes, (vote) => vote.weight * Math.cos(vote.yawOffsetRad)),
  );
  return group.photos.map((photo, index) =>
    createTaggedPose(photo, toDegrees(group.yawsRad[index] + yawOffsetRad), heightM),
  );
}
