import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import type { Database } from "../database/database.ts";
import { type FieldExport, fieldExports } from "../database/schema/field-exports.ts";
import { NotFoundError } from "../http/errors.ts";

export function getExportKey(exportId: string): string {
  return `exports/${exportId}`;
}

export async function requireExport(
  database: Database,
  userId: string,
  exportId: string,
): Promise<FieldExport> {
  const [fieldExport] = await database
    .select()
    .from(fieldExports)
    .where(and(eq(fieldExports.id, exportId), eq(fieldExports.userId, userId)));
  if (!fieldExport) throw new NotFoundError(`No export has id=${exportId}`);
  return fieldExport;
}

/** Resolves with false if the export has been deleted. */
export async function updateExport(
  database: Database,
  exportId: string,
  changes: Partial<Pick<FieldExport, "status" | "progressPct" | "byteCount">>,
): Promise<boolean> {
  const { rowCount } = await database
    .update(fieldExports)
    .set(changes)
    .where(eq(fieldExports.id, exportId));
  return rowCount === 1;
}

export async function deleteExport(context: ServerContext, exportId: string): Promise<void> {
  await context.database.delete(fieldExports).where(eq(fieldExports.id, exportId));
  await context.objectStore.deleteObject(getExportKey(exportId));
}
