import { formatCount } from "@cropmap/contracts/formatting";
import type { MissionStatus } from "@cropmap/contracts/mission-status";
import type { Product } from "@cropmap/contracts/product";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import BatteryLow from "lucide-react-native/icons/battery-low";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Loader from "lucide-react-native/icons/loader";
import Navigation from "lucide-react-native/icons/navigation";
import OctagonX from "lucide-react-native/icons/octagon-x";
import Route from "lucide-react-native/icons/route";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { BadgeProps } from "../../../ui/Badge.tsx";
import { listLatestProducts } from "../latest-products.ts";
import type { FieldMission } from "./field-summaries.ts";

export const STATUS_BADGES: Record<Exclude<MissionStatus, "processing" | "done">, BadgeProps> = {
  draft: { label: "Plan saved", icon: Route, tone: "neutral" },
  ready: { label: "Ready to fly", icon: Route, tone: "neutral" },
  flying: { label: "Flying", icon: Navigation, tone: "info" },
  paused_battery: { label: "Needs a battery", icon: BatteryLow, tone: "warning" },
  completed: { label: "Photos waiting", icon: Clock, tone: "warning" },
  aborted: { label: "Flight aborted", icon: OctagonX, tone: "warning" },
  uploading: { label: "Uploading", icon: ArrowUp, tone: "info" },
  failed: { label: "A map failed", icon: TriangleAlert, tone: "danger" },
};

function calculateMeanProgressPct(products: Product[]): number {
  const percentages = products.map(({ status, progress }) =>
    status === "ready" ? 100 : (progress?.progressPct ?? 0),
  );
  return percentages.reduce((mean, percentage) => mean + percentage / products.length, 0);
}

/** Describes a flight in progress if there is one, otherwise the first of `missions`. */
export function getFieldBadge(missions: FieldMission[]): BadgeProps {
  const mission =
    missions.find(({ status }) => status === "flying" || status === "paused_battery") ??
    missions.at(0);
  if (!mission) return { label: "Plan a mission", icon: Route, tone: "neutral" };
  const products = listLatestProducts(mission.products);
  if (mission.status === "processing") {
    return {
      label: `Processing ${Math.floor(calculateMeanProgressPct(products))}%`,
      icon: Loader,
      tone: "info",
    };
  }
  if (mission.status === "done") {
    return {
      label: `${formatCount(products.length, "map")} ready`,
      icon: Check,
      tone: "success",
    };
  }
  return STATUS_BADGES[mission.status];
}
