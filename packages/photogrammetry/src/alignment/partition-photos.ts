import type { LocalPoint } from "@cropmap/geo";
import { mean, range, sort, sum } from "d3-array";
import { listNeighborhoods } from "../matching/candidate-pairs.ts";
import type { Block } from "./stage-artifacts.ts";

/** Overlapping photos end up close in this order, which keeps the Cholesky factor narrow. */
function sortAlongPrincipalAxis<Item>(
  items: Item[],
  getPosition: (item: Item) => LocalPoint,
): Item[] {
  const positions = items.map(getPosition);
  const meanEastM = mean(positions, (position) => position.eastM)!;
  const meanNorthM = mean(positions, (position) => position.northM)!;
  const covariance = sum(
    positions,
    ({ eastM, northM }) => (eastM - meanEastM) * (northM - meanNorthM),
  );
  const varianceDifference = sum(
    positions,
    ({ eastM, northM }) => (eastM - meanEastM) ** 2 - (northM - meanNorthM) ** 2,
  );
  const angleRad = Math.atan2(2 * covariance, varianceDifference) / 2;
  return sort(
    items,
    (item) =>
      getPosition(item).eastM * Math.cos(angleRad) + getPosition(item).northM * Math.sin(angleRad),
  );
}

/** Recursive inertial bisection into `coreCount` compact groups of equal size. */
function splitIntoCores<Photo extends { position: LocalPoint }>(
  photos: Photo[],
  coreCount: number,
): Photo[][] {
  if (coreCount === 0) return [];
  const sorted = sortAlongPrincipalAxis(photos, (photo) => photo.position);
  if (coreCount === 1) return [sorted];
  const firstCount = Math.floor(coreCount / 2);
  const splitIndex = Math.round((photos.length * firstCount) / coreCount);
  return [
    ...splitIntoCores(sorted.slice(0, splitIndex), firstCount),
    ...splitIntoCores(sorted.slice(splitIndex), coreCount - firstCount),
  ];
}

/** Splits a flight into overlapping blocks, and reorders its photos core by core. */
export function partitionPhotos<Photo extends { position: LocalPoint }>(
  unorderedPhotos: Photo[],
  blockCount: number,
): { photos: Photo[]; blocks: Block[] } {
  const cores = splitIntoCores(unorderedPhotos, blockCount);
  const photos = cores.flat();
  const positions = photos.map((photo) => photo.position);
  const neighborsByPhoto = listNeighborhoods(positions);

  let photoCount = 0;
  const blocks = cores.map((core) => {
    const coreIndices = range(photoCount, photoCount + core.length);
    photoCount += core.length;
    const members = new Set(coreIndices.flatMap((index) => [index, ...neighborsByPhoto[index]]));
    return {
      coreIndices,
      photoIndices: sortAlongPrincipalAxis([...members], (index) => positions[index]),
    };
  });
  return { photos, blocks };
}
