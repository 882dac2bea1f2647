import { formatDuration, formatHeight } from "@cropmap/contracts/formatting";
import type { Units } from "@cropmap/contracts/settings";
import { findDroneModel } from "@cropmap/flight-planning";
import Check from "lucide-react-native/icons/check";
import Loader from "lucide-react-native/icons/loader";
import Pause from "lucide-react-native/icons/pause";
import type { BadgeProps } from "../../../ui/Badge.tsx";
import { STATUS_BADGES } from "../../fields/list/field-badge.ts";
import { isPlanEditable, type MissionSummary } from "./mission-store.ts";

export function getMissionBadge(mission: MissionSummary): BadgeProps {
  const { status, plan, resumeIndex } = mission;
  if (status === "processing") return { label: "Processing", icon: Loader, tone: "info" };
  if (status === "done") return { label: "Maps ready", icon: Check, tone: "success" };
  if (status === "ready" && plan && !isPlanEditable(mission)) {
    const flownPct = Math.floor((100 * resumeIndex) / plan.estPhotos);
    return { label: `Stopped at ${flownPct}%`, icon: Pause, tone: "warning" };
  }
  return STATUS_BADGES[status];
}

/** "Mavic 3M · 262 ft · 38 min". */
export function describePlan({ plan }: MissionSummary, units: Units): string {
  if (!plan) return "Flown with another app";
  const aircraftName = findDroneModel(plan.droneModelId)?.name ?? plan.droneModelId;
  const altitude = formatHeight(plan.altitudeM, units);
  const flight = plan.pattern === "point_sampling" ? `samples at ${altitude}` : altitude;
  return `${aircraftName} · ${flight} · ${formatDuration(plan.estFlightMin * 60)}`;
}
