/** Why a product failed, or why a photo was left out, in the user's words. */
import type { ProcessingProgress } from "@cropmap/contracts/product";

const ACTIVITIES: Record<ProcessingProgress["stage"], string> = {
  features: "reading the photos",
  matching: "joining the photos",
  adjustment: "placing the photos on the map",
  rendering: "drawing the map",
  analysis: "looking for plants and weeds",
};

export const UNREADABLE_PHOTO_REASON = "The server couldn't read this photo.";

export const NO_USABLE_PHOTOS_REASON =
  "None of the photos can be used for this map. Import the flight's original photos, or fly again.";

export function getServerFaultReason(stage: ProcessingProgress["stage"]): string {
  return `The server ran into a problem while ${ACTIVITIES[stage]}. Your photos are safe. Try again.`;
}
