import KDBush from "kdbush";
import { DESCRIPTOR_BYTE_COUNT, rotateDescriptors } from "../features/descriptor.ts";
import { keypointKernel } from "../features/keypoint-kernel.ts";
import type { Keypoints } from "../features/keypoints.ts";
import { type AffineMap, applyAffineMap } from "./affine-map.ts";

/** A keypoint of the first photo and its counterpart in the second, with their positions. */
export interface Match {
  firstIndex: number;
  secondIndex: number;
  firstX: number;
  firstY: number;
  secondX: number;
  secondY: number;
  /** Hamming distance of the descriptors. */
  distance: number;
}

/** Two photos' descriptors at one relative rotation. It is valid until the next comparison. */
export interface DescriptorComparison {
  first: Keypoints;
  second: Keypoints;
  queries: Uint8Array;
  targets: Uint8Array;
  /** One result for each keypoint of `first`, among those of equal polarity in `second`. */
  results: Int32Array;
}

/** Lowe's ratio test, kept loose because crop rows look alike. Verification does the rest. */
const MAX_DISTANCE_RATIO = 0.97;
/** At a predicted position, a keypoint need only be among the more similar of its photo. */
const MAX_GUIDED_DISTANCE_RATIO = 1.1;
const GUIDED_RADIUS_PX = 4;
/** Offsets in one result of `findNearestDescriptors`. */
const RESULT_FIELD = { nearestIndex: 0, distance: 1, secondDistance: 2 } as const;
const RESULT_LENGTH = 3;
const TREE_NODE_SIZE = 16;

const { functions, allocateArray, freeArrays } = keypointKernel;
const treesByKeypoints = new WeakMap<Keypoints, KDBush>();

function getDescriptorPointer(descriptors: Uint8Array, index: number): number {
  return descriptors.byteOffset + index * DESCRIPTOR_BYTE_COUNT;
}

/**
 * Compares the strongest `share` of the blobs of each polarity, given that the second image is the
 * first turned by `sectorShift`.
 */
export function compareDescriptors(
  first: Keypoints,
  second: Keypoints,
  sectorShift: number,
  share: number,
): DescriptorComparison {
  freeArrays();
  const queries = allocateArray(Uint8Array, first.descriptors.length);
  const targets = allocateArray(Uint8Array, second.descriptors.length);
  const results = allocateArray(Int32Array, first.count * RESULT_LENGTH).fill(0);
  rotateDescriptors(first.descriptors, sectorShift, queries);
  targets.set(second.descriptors);
  functions.findNearestDescriptors(
    queries.byteOffset,
    Math.ceil(first.brightCount * share),
    targets.byteOffset,
    Math.ceil(second.brightCount * share),
    results.byteOffset,
  );
  functions.findNearestDescriptors(
    getDescriptorPointer(queries, first.brightCount),
    Math.ceil((first.count - first.brightCount) * share),
    getDescriptorPointer(targets, second.brightCount),
    Math.ceil((second.count - second.brightCount) * share),
    results.subarray(first.brightCount * RESULT_LENGTH).byteOffset,
  );
  return { first, second, queries, targets, results };
}

function createMatch(
  { first, second }: DescriptorComparison,
  firstIndex: number,
  secondIndex: number,
  distance: number,
): Match {
  return {
    firstIndex,
    secondIndex,
    firstX: first.positions[firstIndex * 2],
    firstY: first.positions[firstIndex * 2 + 1],
    secondX: second.positions[secondIndex * 2],
    secondY: second.positions[secondIndex * 2 + 1],
    distance,
  };
}

/** Many keypoints of a crop row would otherwise match the same one. */
function selectOneToOne(matches: Match[]): Match[] {
  const bestByTarget = new Map<number, Match>();
  for (const match of matches) {
    const previousMatch = bestByTarget.get(match.secondIndex);
    if (!previousMatch || match.distance < previousMatch.distance)
      bestByTarget.set(match.secondIndex, match);
  }
  return [...bestByTarget.values()];
}

/** The keypoints whose nearest descriptor, anywhere in the second photo, passes the ratio test. */
export function listDistinctMatches(comparison: DescriptorComparison): Match[] {
  const { first, second, results } = comparison;
  const matches: Match[] = [];
  for (let firstIndex = 0; firstIndex < first.count; firstIndex++) {
    const offset = firstIndex * RESULT_LENGTH;
    const distance = results[offset + RESULT_FIELD.distance];
    if (distance >= MAX_DISTANCE_RATIO * results[offset + RESULT_FIELD.secondDistance]) continue;
    const rangeStart = firstIndex < first.brightCount ? 0 : second.brightCount;
    const secondIndex = rangeStart + results[offset + RESULT_FIELD.nearestIndex];
    matches.push(createMatch(comparison, firstIndex, secondIndex, distance));
  }
  return selectOneToOne(matches);
}

function getKeypointTree(keypoints: Keypoints): KDBush {
  const cached = treesByKeypoints.get(keypoints);
  if (cached) return cached;
  const { count, positions } = keypoints;
  const tree = new KDBush(count, TREE_NODE_SIZE);
  for (let index = 0; index < count; index++)
    tree.add(positions[index * 2], positions[index * 2 + 1]);
  treesByKeypoints.set(keypoints, tree.finish());
  return tree;
}

/** The keypoints that have a similar one where `map` predicts it. */
export function listGuidedMatches(comparison: DescriptorComparison, map: AffineMap): Match[] {
  const { first, second, queries, targets, results } = comparison;
  const result = allocateArray(Int32Array, RESULT_LENGTH);
  const tree = getKeypointTree(second);
  const matches: Match[] = [];
  for (let firstIndex = 0; firstIndex < first.count; firstIndex++) {
    const predicted = applyAffineMap(
      map,
      first.positions[firstIndex * 2],
      first.positions[firstIndex * 2 + 1],
    );
    const maxDistance =
      MAX_GUIDED_DISTANCE_RATIO * results[firstIndex * RESULT_LENGTH + RESULT_FIELD.secondDistance];
    for (const secondIndex of tree.within(predicted.x, predicted.y, GUIDED_RADIUS_PX)) {
      functions.findNearestDescriptors(
        getDescriptorPointer(queries, firstIndex),
        1,
        getDescriptorPointer(targets, secondIndex),
        1,
        result.byteOffset,
      );
      const distance = result[RESULT_FIELD.distance];
      if (distance < maxDistance)
        matches.push(createMatch(comparison, firstIndex, secondIndex, distance));
    }
  }
  return selectOneToOne(matches);
}
