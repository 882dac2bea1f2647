// A 256-bit BRIEF descriptor whose pattern repeats in 32 angular sectors, one byte for each.
// Rotating the image by one sector therefore rotates the descriptor by one byte, so descriptors
// are computed once, without a heading, and can still be compared at any relative rotation.

export const SECTOR_COUNT = 32;
export const SECTOR_ANGLE_RAD = (2 * Math.PI) / SECTOR_COUNT;
export const DESCRIPTOR_BYTE_COUNT = SECTOR_COUNT;
const DS = 1;
export const DESCRIPTOR_RADIUS_PX = Math.ceil(16 * DS);

type PolarOffset = [radiusPx: number, angleDeg: number];

/** The 8 pixel pairs that sector 0 compares. */
const SECTOR_COMPARISONS: [PolarOffset, PolarOffset][] = [
  [
    [3, 0],
    [7, 100],
  ],
  [
    [4.5, 5],
    [5.5, 185],
  ],
  [
    [6, 0],
    [11, 28],
  ],
  [
    [8, 3],
    [9, 62],
  ],
  [
    [7.5, 8],
    [14, -10],
  ],
  [
    [10, 6],
    [12, -42],
  ],
  [
    [10.5, 2],
    [16, 21],
  ],
  [
    [13, 9],
    [15, 41],
  ],
];

/** The pixel-index offsets of every comparison, in an image of width `widthPx`. */
export function createDescriptorPattern(widthPx: number): number[] {
  return Array.from({ length: SECTOR_COUNT }, (_, sector) =>
    SECTOR_COMPARISONS.flat().map(([radiusPx, angleDeg]) => {
      const angleRad = sector * SECTOR_ANGLE_RAD + (angleDeg * Math.PI) / 180;
      const x = Math.round(DS * radiusPx * Math.cos(angleRad));
      return Math.round(DS * radiusPx * Math.sin(angleRad)) * widthPx + x;
    }),
  ).flat();
}

/** Writes the descriptors that the image would have after turning clockwise by `angleRad`. */
export function rotateDescriptors(
  descriptors: Uint8Array,
  angleRad: number,
  rotated: Uint8Array,
): void {
  const shift = Math.round(angleRad / SECTOR_ANGLE_RAD);
  for (let start = 0; start < descriptors.length; start += DESCRIPTOR_BYTE_COUNT) {
    for (let sector = 0; sector < SECTOR_COUNT; sector++) {
      rotated[start + ((sector + shift) & (SECTOR_COUNT - 1))] = descriptors[start + sector];
    }
  }
}
