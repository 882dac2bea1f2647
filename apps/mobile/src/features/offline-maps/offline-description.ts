import { formatByteCount } from "@cropmap/contracts/formatting";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Loader from "lucide-react-native/icons/loader";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Wifi from "lucide-react-native/icons/wifi";
import type { BadgeProps } from "../../ui/Badge.tsx";
import { AUTOMATIC_FIELD_BYTE_COUNT } from "./download-plan.ts";
import type { OfflinePhase, OfflineStatus } from "./offline-status.ts";

export interface OfflineDescription extends BadgeProps {
  message: string;
}

const DESCRIPTIONS: Record<OfflinePhase, OfflineDescription> = {
  saved: {
    label: "Saved for offline",
    icon: Download,
    tone: "neutral",
    message: "These maps open in full detail without a signal.",
  },
  partly_saved: {
    label: "Partly saved",
    icon: CloudDownload,
    tone: "neutral",
    message: `A field's newest maps are saved automatically, up to ${formatByteCount(AUTOMATIC_FIELD_BYTE_COUNT)}. The rest needs a signal until you download it.`,
  },
  not_saved: {
    label: "Save for offline",
    icon: CloudDownload,
    tone: "info",
    message: "These maps need a signal until you download them.",
  },
  downloading: {
    label: "Saving",
    icon: Loader,
    tone: "info",
    message: "Overviews come first. Keep the app open until the download ends.",
  },
  offline: {
    label: "Will save when online",
    icon: CloudOff,
    tone: "warning",
    message: "The download continues when you're back online.",
  },
  wifi_required: {
    label: "Will save on Wi-Fi",
    icon: Wifi,
    tone: "warning",
    message: "The download continues on Wi-Fi, unless you use mobile data for this flight.",
  },
  sign_in_expired: {
    label: "Sign in to save",
    icon: TriangleAlert,
    tone: "warning",
    message: "Your sign-in has expired. Sign in again in Settings.",
  },
  interrupted: {
    label: "Saving interrupted",
    icon: CloudOff,
    tone: "warning",
    message: "The server didn't answer. The app keeps trying from where it stopped.",
  },
  storage_full: {
    label: "Phone is full",
    icon: HardDrive,
    tone: "danger",
    message: "Remove other saved maps, or clear uploaded photos in Settings.",
  },
};

export function describeOfflineStatus({ phase, progressPct }: OfflineStatus): OfflineDescription {
  const description = DESCRIPTIONS[phase];
  if (phase !== "downloading") return description;
  return { ...description, label: `${description.label} ${progressPct}%` };
}

/** "12 MB" once all of it is saved, and "3 MB of 12 MB" before. */
export function formatSavedSize(savedByteCount: number, totalByteCount: number): string {
  const total = formatByteCount(totalByteCount);
  return savedByteCount < totalByteCount ? `${formatByteCount(savedByteCount)} of ${total}` : total;
}
