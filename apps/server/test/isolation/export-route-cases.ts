import { updateExport } from "../../src/exports/export-store.ts";
import { getExportKey } from "../../src/storage/object-keys.ts";
import { createExportRequest, startExport } from "../exports/export-client.ts";

function createReadyExportCase(pathSuffix = "") {
  return async ({ owner, server: { context } }) => {
    const { id } = (await startExport(owner, owner.field)).json();
    await context.objectStore.writeObject(getExportKey(id), Buffer.from("file"));
    await updateExport(context.database, id, { status: "ready", byteCount: 4 });
    return { url: `/exports/${id}${pathSuffix}` };
  };
}

export const EXPORT_ROUTE_CASES = {
  "POST /fields/:fieldId/exports": ({ owner }) => ({
    url: `/fields/${owner.field.id}/exports`,
    body: JSON.stringify(createExportRequest()),
    headers: { "Content-Type": "application/json" },
  }),
  "GET /exports/:exportId": createReadyExportCase(),
  "GET /exports/:exportId/file": createReadyExportCase("/file"),
  "DELETE /exports/:exportId": createReadyExportCase(),
};
