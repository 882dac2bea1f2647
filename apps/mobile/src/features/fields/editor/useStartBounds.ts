import { type Bounds, expandBounds, getBounds, getPolygonBounds, type LatLng } from "@cropmap/geo";
import { useQuery } from "@tanstack/react-query";
import { desc } from "drizzle-orm";
import type { Database } from "../../../database/database.ts";
import { fields } from "../../../database/schema/fields.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { useServices } from "../../../services/ServicesContext.ts";
import { usePermission } from "../../../services/usePermission.ts";

const SURROUNDINGS_RADIUS_M = 450;
const WORLD_BOUNDS: Bounds = [-130, -40, 50, 65];

export function getSurroundingBounds(position: LatLng): Bounds {
  return expandBounds(getBounds([position]), SURROUNDINGS_RADIUS_M);
}

async function readNewestFieldBounds(database: Database): Promise<Bounds | null> {
  const field = await database.select().from(fields).orderBy(desc(fields.createdAt)).limit(1).get();
  return field ? expandBounds(getPolygonBounds(field.boundary), SURROUNDINGS_RADIUS_M) : null;
}

/** Where a new field probably lies: around the phone, otherwise around the newest field. */
export function useStartBounds(): Bounds {
  const { location } = useServices();
  const { status } = usePermission("location");
  const { data: fix } = useQuery({
    queryKey: ["start-fix"],
    queryFn: location.getCurrentFix,
    enabled: status === "granted",
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { data: newestFieldBounds } = useDatabaseQuery({
    queryKey: ["newest-field-bounds"],
    tables: [fields],
    read: readNewestFieldBounds,
  });
  return fix ? getSurroundingBounds(fix) : (newestFieldBounds ?? WORLD_BOUNDS);
}
