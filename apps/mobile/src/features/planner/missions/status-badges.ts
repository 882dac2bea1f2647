import type { MissionStatus } from "@cropmap/contracts/mission-status";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import BatteryLow from "lucide-react-native/icons/battery-low";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Loader from "lucide-react-native/icons/loader";
import Navigation from "lucide-react-native/icons/navigation";
import OctagonX from "lucide-react-native/icons/octagon-x";
import Pause from "lucide-react-native/icons/pause";
import Route from "lucide-react-native/icons/route";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { BadgeProps } from "../../../ui/Badge.tsx";

export const STATUS_BADGES: Record<MissionStatus, BadgeProps> = {
  draft: { label: "Plan saved", icon: Route, tone: "neutral" },
  ready: { label: "Ready to fly", icon: Route, tone: "neutral" },
  flying: { label: "Flying", icon: Navigation, tone: "info" },
  paused_battery: { label: "Needs a battery", icon: BatteryLow, tone: "warning" },
  completed: { label: "Photos waiting", icon: Clock, tone: "warning" },
  aborted: { label: "Flight aborted", icon: OctagonX, tone: "warning" },
  uploading: { label: "Uploading", icon: ArrowUp, tone: "info" },
  processing: { label: "Processing", icon: Loader, tone: "info" },
  done: { label: "Maps ready", icon: Check, tone: "success" },
  failed: { label: "A map failed", icon: TriangleAlert, tone: "danger" },
};

/** For a `ready` mission that has a resume point. */
export const INTERRUPTED_BADGE: BadgeProps = {
  label: "Partly flown",
  icon: Pause,
  tone: "warning",
};
