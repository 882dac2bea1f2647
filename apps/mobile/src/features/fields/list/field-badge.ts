import { formatCount } from "@cropmap/contracts/formatting";
import type { Product } from "@cropmap/contracts/product";
import { meanBy } from "es-toolkit";
import type { BadgeProps } from "../../../ui/Badge.tsx";
import { hasMap } from "../../offline-maps/offline-store.ts";
import { INTERRUPTED_BADGE, STATUS_BADGES } from "../../planner/missions/status-badges.ts";
import { NO_RESULT_BADGE } from "../detail/product-description.ts";
import { listLatestProducts } from "../latest-products.ts";
import type { FieldMission } from "./field-summaries.ts";

function getProcessingBadge(products: Product[]): BadgeProps {
  if (products.length === 0) return STATUS_BADGES.processing;
  const progressPct = meanBy(products, ({ status, progress }) =>
    status === "ready" ? 100 : (progress?.progressPct ?? 0),
  );
  return { ...STATUS_BADGES.processing, label: `Processing ${Math.floor(progressPct)}%` };
}

function getDoneBadge(products: Product[]): BadgeProps {
  const mapCount = products.filter(hasMap).length;
  if (mapCount === 0) return NO_RESULT_BADGE;
  return { ...STATUS_BADGES.done, label: `${formatCount(mapCount, "map")} ready` };
}

/** Describes a flight in progress if there is one, otherwise the first of `missions`. */
export function getFieldBadge(missions: FieldMission[]): BadgeProps {
  const mission =
    missions.find(({ status }) => status === "flying" || status === "paused_battery") ??
    missions.at(0);
  if (!mission) return { ...STATUS_BADGES.draft, label: "Plan a mission" };
  const { status, resumeIndex, products } = mission;
  if (status === "processing") return getProcessingBadge(listLatestProducts(products));
  if (status === "done") return getDoneBadge(listLatestProducts(products));
  return status === "ready" && resumeIndex > 0 ? INTERRUPTED_BADGE : STATUS_BADGES[status];
}
