import { formatByteCount } from "@cropmap/contracts/formatting";
import type { ConfirmationRequest } from "../../ui/Confirmation.tsx";

/** The confirmation that precedes `clearUploadedPhotos`. */
export function createClearingConfirmation(clearableByteCount: number): ConfirmationRequest {
  return {
    title: "Clear uploaded photos?",
    message:
      "They stay in your account, and so do their maps. Photos that haven't been uploaded stay on this phone.",
    confirmLabel: `Free up ${formatByteCount(clearableByteCount)}`,
  };
}
