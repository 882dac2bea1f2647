import { EXPORT_RULES, type ExportRequest, findExportableProduct } from "@cropmap/contracts/export";
import type { Field } from "@cropmap/contracts/field";
import type { Product, ProductType } from "@cropmap/contracts/product";
import type { ScoutNote } from "@cropmap/contracts/scout-note";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";
import { and, desc, eq } from "drizzle-orm";
import { uniqBy } from "es-toolkit";
import type { ServerContext } from "../context.ts";
import type { Database } from "../database/database.ts";
import { fields } from "../database/schema/fields.ts";
import { missions } from "../database/schema/missions.ts";
import { products } from "../database/schema/products.ts";
import { scoutNotes } from "../database/schema/scout-notes.ts";
import { NotFoundError } from "../http/errors.ts";
import { getProductStore } from "../products/product-store.ts";
import type { ObjectStore } from "../storage/object-store.ts";

/** The records from which an export is made. */
export interface ExportSource {
  request: ExportRequest;
  field: Field;
  /** Null if the request names no mission. */
  flownAt: string | null;
  /** One product of each type that the mission has, in any status. */
  products: Product[];
  /** Newest first. */
  notes: ScoutNote[];
  objectStore: ObjectStore;
}

async function readFlight(
  database: Database,
  fieldId: string,
  missionId: string | null,
): Promise<Pick<ExportSource, "flownAt" | "products">> {
  if (!missionId) return { flownAt: null, products: [] };
  const [mission] = await database
    .select({ flownAt: missions.flownAt, createdAt: missions.createdAt })
    .from(missions)
    .where(and(eq(missions.id, missionId), eq(missions.fieldId, fieldId)));
  if (!mission) throw new NotFoundError(`Field id=${fieldId} has no mission with id=${missionId}`);
  const missionProducts = await database
    .select()
    .from(products)
    .where(eq(products.missionId, missionId))
    .orderBy(products.createdAt);
  return {
    flownAt: mission.flownAt ?? mission.createdAt,
    // During a rebuild, the older product of a type is the ready one.
    products: uniqBy(missionProducts, ({ type }) => type),
  };
}

/** Throws `NotFoundError` unless the user owns the field, and the field has the content. */
export async function readExportSource(
  { database, objectStore }: ServerContext,
  { userId, fieldId, request }: { userId: string; fieldId: string; request: ExportRequest },
): Promise<ExportSource> {
  const [field] = await database
    .select()
    .from(fields)
    .where(and(eq(fields.id, fieldId), eq(fields.userId, userId)));
  if (!field) throw new NotFoundError(`No field has id=${fieldId}`);
  const flight = await readFlight(database, fieldId, request.missionId);
  const notes = await database
    .select()
    .from(scoutNotes)
    .where(eq(scoutNotes.fieldId, fieldId))
    .orderBy(desc(scoutNotes.createdAt), scoutNotes.id);
  const source = { request, field, ...flight, notes, objectStore };
  const { productType } = EXPORT_RULES[request.content];
  if (productType) requireProductStore(source, productType);
  return source;
}

/** Throws `NotFoundError` unless the product is ready and has a result. */
export function requireProductStore(source: ExportSource, type: ProductType): ArtifactStore {
  const product = findExportableProduct(source.products, type);
  if (product) return getProductStore(source.objectStore, product);
  throw new NotFoundError(
    `Mission id=${source.request.missionId} has no result of type=${type}`,
    "This map has been replaced or deleted.",
  );
}
