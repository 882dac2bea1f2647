// This module has no imports, so that the photo engines start without loading zod.

export const MAX_PHOTO_BYTE_COUNT = 200_000_000;

/** For each camera. The final adjustment of this many fills most of its kernel's address space. */
export const MAX_FLIGHT_CAPTURE_COUNT = 40_000;
