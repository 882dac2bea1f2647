import { getCropName } from "@cropmap/contracts/crops";
import type { Field } from "@cropmap/contracts/field";
import { formatFieldArea } from "@cropmap/contracts/formatting";
import { formatShortDate } from "../../ui/dates.ts";

export function describeCropAndArea({ crop, areaHa }: Pick<Field, "crop" | "areaHa">): string {
  return crop ? `${getCropName(crop)} · ${formatFieldArea(areaHa)}` : formatFieldArea(areaHa);
}

export function describeRefreshDate({ refreshedAt }: Field): string {
  return refreshedAt ? `Refreshed ${formatShortDate(refreshedAt)}` : "No maps yet";
}
