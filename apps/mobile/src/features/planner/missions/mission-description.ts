import { formatDuration, formatHeight } from "@cropmap/contracts/formatting";
import type { Units } from "@cropmap/contracts/settings";
import { findDroneModel } from "@cropmap/flight-planning";
import type { BadgeProps } from "../../../ui/Badge.tsx";
import { isInterrupted } from "./mission-state.ts";
import type { MissionSummary } from "./mission-store.ts";
import { INTERRUPTED_BADGE, STATUS_BADGES } from "./status-badges.ts";

export function getMissionBadge(mission: MissionSummary): BadgeProps {
  const { status, plan, resumeIndex } = mission;
  if (status === "ready" && plan && isInterrupted(mission)) {
    const flownPct = Math.floor((100 * resumeIndex) / plan.estPhotos);
    return { ...INTERRUPTED_BADGE, label: `Stopped at ${flownPct}%` };
  }
  return STATUS_BADGES[status];
}

/** "Mavic 3M · 262 ft · 38 min". */
export function describePlan({ plan }: MissionSummary, units: Units): string {
  if (!plan) return "Flown with another app";
  const droneName = findDroneModel(plan.droneModelId)?.name ?? plan.droneModelId;
  const altitude = formatHeight(plan.altitudeM, units);
  const flight = plan.pattern === "point_sampling" ? `samples at ${altitude}` : altitude;
  return `${droneName} · ${flight} · ${formatDuration(plan.estFlightMin * 60)}`;
}
