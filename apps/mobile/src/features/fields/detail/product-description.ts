import { NO_RESULT_TEXTS } from "@cropmap/contracts/analysis-result";
import {
  formatCount,
  formatPopulation,
  formatQuantity,
  getGsdQuantity,
} from "@cropmap/contracts/formatting";
import type { Product } from "@cropmap/contracts/product";
import type { Units } from "@cropmap/contracts/settings";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Loader from "lucide-react-native/icons/loader";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { BadgeProps } from "../../../ui/Badge.tsx";

export const NO_RESULT_BADGE: BadgeProps = { label: "No result", icon: SearchX, tone: "warning" };

export function isPending({ status }: Product): boolean {
  return status === "queued" || status === "processing";
}

export function getProductBadge({ status, progress, stats }: Product): BadgeProps {
  if (stats.noResultReason) return NO_RESULT_BADGE;
  switch (status) {
    case "queued":
      return { label: "Queued", icon: Clock, tone: "neutral" };
    case "processing":
      return {
        label: `Processing ${Math.floor(progress?.progressPct ?? 0)}%`,
        icon: Loader,
        tone: "info",
      };
    case "ready":
      return { label: "Ready", icon: Check, tone: "success" };
    case "failed":
      return { label: "Failed", icon: TriangleAlert, tone: "danger" };
  }
}

export function describeFinding({ stats }: Product, units: Units): string | null {
  if (stats.noResultReason) return NO_RESULT_TEXTS[stats.noResultReason].title;
  if (stats.meanNdvi !== undefined) return `Mean ${stats.meanNdvi.toFixed(2)}`;
  if (stats.plantsPerAcre !== undefined)
    return formatPopulation(stats.plantsPerAcre, units).replace(" plants", "");
  if (stats.weedCount !== undefined) return formatCount(stats.weedCount, "weed");
  return stats.gsdCm === undefined ? null : formatQuantity(getGsdQuantity(stats.gsdCm));
}
