import { DESCRIPTOR_BYTE_COUNT, rotateDescriptors } from "../features/descriptor.ts";
import { keypointKernel } from "../features/keypoint-kernel.ts";
import type { Keypoints } from "../features/keypoints.ts";

/** A keypoint of the first photo and its counterpart in the second, with their positions. */
export interface Match {
  firstIndex: number;
  secondIndex: number;
  firstX: number;
  firstY: number;
  secondX: number;
  secondY: number;
}

/** Lowe's ratio test, kept loose because crop rows look alike. Verification does the rest. */
const MAX_DISTANCE_RATIO = 0.9;
const RESULT_LENGTH = 3;

const { functions, allocateArray, freeArrays } = keypointKernel;

/** Matches blobs of equal polarity, given that the second image is the first turned by `angleRad`. */
export function matchDescriptors(first: Keypoints, second: Keypoints, angleRad: number): Match[] {
  freeArrays();
  const queries = allocateArray(Uint8Array, first.descriptors.length);
  const targets = allocateArray(Uint8Array, second.descriptors.length);
  const results = allocateArray(Int32Array, first.count * RESULT_LENGTH);
  rotateDescriptors(first.descriptors, angleRad, queries);
  targets.set(second.descriptors);
  const matches: Match[] = [];

  function matchRanges(
    queryStart: number,
    queryEnd: number,
    targetStart: number,
    targetEnd: number,
  ): void {
    functions.findNearestDescriptors(
      queries.byteOffset + queryStart * DESCRIPTOR_BYTE_COUNT,
      queryEnd - queryStart,
      targets.byteOffset + targetStart * DESCRIPTOR_BYTE_COUNT,
      targetEnd - targetStart,
      results.byteOffset,
    );
    for (let firstIndex = queryStart; firstIndex < queryEnd; firstIndex++) {
      const offset = (firstIndex - queryStart) * RESULT_LENGTH;
      if (results[offset + 1] >= MAX_DISTANCE_RATIO * results[offset + 2]) continue;
      const secondIndex = targetStart + results[offset];
      matches.push({
        firstIndex,
        secondIndex,
        firstX: first.positions[firstIndex * 2],
        firstY: first.positions[firstIndex * 2 + 1],
        secondX: second.positions[secondIndex * 2],
        secondY: second.positions[secondIndex * 2 + 1],
      });
    }
  }

  matchRanges(0, first.brightCount, 0, second.brightCount);
  matchRanges(first.brightCount, first.count, second.brightCount, second.count);
  return matches;
}
