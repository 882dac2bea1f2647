export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

/** Every photo is aligned at this size, so that files of mixed sizes show the ground alike. */
export const WORKING_LONG_SIDE_PX = 720;

export function calculateWorkingSize({ widthPx, heightPx }: ImageSize): ImageSize {
  const scale = WORKING_LONG_SIDE_PX / Math.max(widthPx, heightPx);
  return { widthPx: Math.round(widthPx * scale), heightPx: Math.round(heightPx * scale) };
}
