import { and, eq, inArray, or, sql } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import type { Database } from "../database/database.ts";
import { type FieldExport, fieldExports } from "../database/schema/field-exports.ts";
import { NotFoundError } from "../http/errors.ts";
import { enqueueObjectDeletion } from "../storage/object-cleanup.ts";
import { getExportKey } from "../storage/object-keys.ts";
import type { AccountTransaction } from "../sync/change-feed.ts";
import type { DeletedIds } from "../sync/deletion-handlers.ts";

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

/** A `DeletionHandler`: deletes the exports that were made from the deleted fields and missions. */
export async function deleteDependentExports(
  context: ServerContext,
  { transaction, userId }: AccountTransaction,
  deletedIds: DeletedIds,
): Promise<void> {
  const isDependent = or(
    inArray(fieldExports.fieldId, deletedIds.field),
    inArray(sql`${fieldExports.request} ->> 'missionId'`, deletedIds.mission),
  );
  const deletedExports = await transaction
    .delete(fieldExports)
    .where(and(eq(fieldExports.userId, userId), isDependent))
    .returning({ id: fieldExports.id });
  const keys = deletedExports.map(({ id }) => getExportKey(id));
  await enqueueObjectDeletion(context, transaction, { prefixes: [], keys });
}
