import { type ElevationGrid, elevationGridSchema } from "@cropmap/contracts/elevation";
import type { Field } from "@cropmap/contracts/field";
import { type Bounds, expandBounds, getPolygonBounds, isInBounds, toLatLng } from "@cropmap/geo";
import { eq } from "drizzle-orm";
import type { Account } from "../../../account/account.ts";
import { ApiError } from "../../../api/api-error.ts";
import type { Executor } from "../../../database/database.ts";
import { elevationGrids } from "../../../database/schema/elevation-grids.ts";
import { fields } from "../../../database/schema/fields.ts";

/** A grid extends this far around its field, to include the home point. */
export const ELEVATION_MARGIN_M = 500;

function isCovered(boundary: Field["boundary"], gridBounds: Bounds | null): boolean {
  return (
    gridBounds !== null &&
    boundary.coordinates[0].every((position) => isInBounds(toLatLng(position), gridBounds))
  );
}

/** Null until a grid that covers the field's current boundary has been downloaded. */
export async function readElevationGrid(
  executor: Executor,
  fieldId: string,
): Promise<ElevationGrid | null> {
  const row = await executor
    .select({ grid: elevationGrids.grid, boundary: fields.boundary })
    .from(elevationGrids)
    .innerJoin(fields, eq(fields.id, elevationGrids.fieldId))
    .where(eq(elevationGrids.fieldId, fieldId))
    .get();
  return row && isCovered(row.boundary, row.grid.bounds) ? row.grid : null;
}

async function downloadGrid(
  { api, database }: Account,
  field: Pick<Field, "id" | "boundary">,
  signal: AbortSignal,
): Promise<void> {
  const [west, south, east, north] = expandBounds(
    getPolygonBounds(field.boundary),
    ELEVATION_MARGIN_M,
  );
  const grid = await api.request({
    method: "GET",
    path: "/elevation",
    query: { west, south, east, north },
    responseSchema: elevationGridSchema,
    signal,
  });
  const values = { bounds: grid.bounds, grid };
  await database
    .insert(elevationGrids)
    .values({ fieldId: field.id, ...values })
    .onConflictDoUpdate({ target: elevationGrids.fieldId, set: values });
}

/** Resolves with false if a grid is still missing. One field's failure does not stop the others. */
export async function downloadMissingGrids(
  account: Account,
  signal: AbortSignal,
): Promise<boolean> {
  const rows = await account.database
    .select({ id: fields.id, boundary: fields.boundary, gridBounds: elevationGrids.bounds })
    .from(fields)
    .leftJoin(elevationGrids, eq(fields.id, elevationGrids.fieldId));
  let isComplete = true;
  for (const field of rows.filter((row) => !isCovered(row.boundary, row.gridBounds))) {
    try {
      await downloadGrid(account, field, signal);
    } catch (error) {
      isComplete = false;
      const isServerUnreachable = error instanceof ApiError && error.statusCode === null;
      if (isServerUnreachable || signal.aborted) break;
    }
  }
  return isComplete;
}
