// A 256-bit BRIEF descriptor whose pattern repeats in 32 angular sectors, one byte for each.
// Rotating the image by one sector therefore rotates the descriptor by one byte, so descriptors
// are computed once, without a heading, and can still be compared at any relative rotation.

import { toRadians } from "@cropmap/geo";

export const SECTOR_COUNT = 32;
export const SECTOR_ANGLE_RAD = (2 * Math.PI) / SECTOR_COUNT;
export const DESCRIPTOR_BYTE_COUNT = SECTOR_COUNT;
export const DESCRIPTOR_RADIUS_PX = 13;

type PolarOffset = [radiusPx: number, angleDeg: number];

/** The 8 pixel pairs that sector 0 compares. */
const SECTOR_COMPARISONS: [PolarOffset, PolarOffset][] = [
  [
    [2.5, 0],
    [5.5, 100],
  ],
  [
    [3.5, 5],
    [4.5, 185],
  ],
  [
    [5, 0],
    [9, 28],
  ],
  [
    [6.5, 3],
    [7, 62],
  ],
  [
    [6, 8],
    [11, -10],
  ],
  [
    [8, 6],
    [9.5, -42],
  ],
  [
    [8.5, 2],
    [13, 21],
  ],
  [
    [10.5, 9],
    [12, 41],
  ],
];

/** The pixel-index offsets of every comparison, in an image of width `widthPx`. */
export function createDescriptorPattern(widthPx: number): number[] {
  return Array.from({ length: SECTOR_COUNT }, (_, sector) =>
    SECTOR_COMPARISONS.flat().map(([radiusPx, angleDeg]) => {
      const angleRad = sector * SECTOR_ANGLE_RAD + toRadians(angleDeg);
      const x = Math.round(radiusPx * Math.cos(angleRad));
      return Math.round(radiusPx * Math.sin(angleRad)) * widthPx + x;
    }),
  ).flat();
}

/** The nearest whole number of sectors, from 0 to 31. */
export function toSectorShift(angleRad: number): number {
  return Math.round(angleRad / SECTOR_ANGLE_RAD) & (SECTOR_COUNT - 1);
}

/** Writes the descriptors that the image would have after turning clockwise by `sectorShift` sectors. */
export function rotateDescriptors(
  descriptors: Uint8Array,
  sectorShift: number,
  rotated: Uint8Array,
): void {
  for (let start = 0; start < descriptors.length; start += DESCRIPTOR_BYTE_COUNT) {
    for (let sector = 0; sector < SECTOR_COUNT; sector++) {
      rotated[start + ((sector + sectorShift) & (SECTOR_COUNT - 1))] = descriptors[start + sector];
    }
  }
}
