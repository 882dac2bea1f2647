import { z } from "zod";
import { fieldSchema } from "./field.ts";
import { flightSessionSchema } from "./flight-session.ts";
import { missionSchema } from "./mission.ts";
import { photoSchema } from "./photo.ts";
import { idSchema } from "./primitives.ts";
import { productSchema } from "./product.ts";
import { scoutNoteSchema } from "./scout-note.ts";
import { settingsSchema } from "./settings.ts";

const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_PUSH_BYTE_COUNT = 4 * 1024 * 1024;
export const CHANGE_WAIT_TIMEOUT_MILLIS = 25_000;

/** Every account has one settings record, with this ID. */
export const SETTINGS_ID = "00000000-0000-0000-0000-000000000000";

/** Parents precede their children. */
export const ENTITY_TYPES = [
  "settings",
  "field",
  "mission",
  "session",
  "photo",
  "product",
  "note",
] as const;
const entityTypeSchema = z.enum(ENTITY_TYPES);
export type EntityType = z.infer<typeof entityTypeSchema>;

const writableEntityTypeSchema = entityTypeSchema.exclude(["product"]);
export type WritableEntityType = z.infer<typeof writableEntityTypeSchema>;

/** What the change feed carries. */
export const RECORD_SCHEMAS = {
  settings: settingsSchema.extend({ id: idSchema }),
  field: fieldSchema,
  mission: missionSchema,
  session: flightSessionSchema,
  photo: photoSchema,
  product: productSchema,
  note: scoutNoteSchema,
} satisfies Record<EntityType, z.ZodObject>;

/** What a device may send: each record without the properties that only the server writes. */
export const WRITABLE_SCHEMAS = {
  settings: settingsSchema.extend({ id: z.literal(SETTINGS_ID) }),
  field: fieldSchema.omit({ userId: true, refreshedAt: true }),
  mission: missionSchema,
  session: flightSessionSchema,
  photo: photoSchema.omit({ uploadState: true, remoteKey: true }),
  note: scoutNoteSchema.omit({ isConflictCopy: true }),
} satisfies Record<WritableEntityType, z.ZodObject>;

export interface ParentReference {
  entityType: "field" | "mission";
  key: "fieldId" | "missionId";
}

/** Deleting a parent deletes its children. */
export const PARENT_REFERENCES: Partial<Record<EntityType, ParentReference>> = {
  mission: { entityType: "field", key: "fieldId" },
  note: { entityType: "field", key: "fieldId" },
  session: { entityType: "mission", key: "missionId" },
  photo: { entityType: "mission", key: "missionId" },
  product: { entityType: "mission", key: "missionId" },
};

export type RecordValues = Record<string, unknown>;
export type SyncRecord = RecordValues & { id: string };

const entityReferenceSchema = z.object({ entityType: entityTypeSchema, entityId: idSchema });
export type EntityReference = z.infer<typeof entityReferenceSchema>;

const saveChangeSchema = z.object({
  operation: z.literal("save"),
  entityType: writableEntityTypeSchema,
  /**
   * All of a new record. For an existing one, its ID, its parent's ID and `changedKeys` are enough.
   * It is validated separately, so that it cannot fail the whole request.
   */
  record: z.record(z.string(), z.unknown()),
  /** The properties to write if the record exists. */
  changedKeys: z.array(z.string()).max(100),
  /** For a note: the text that the edit started from. */
  baseText: z.string().nullish(),
});
export type SaveChange = z.infer<typeof saveChangeSchema>;

const deleteChangeSchema = z.object({
  operation: z.literal("delete"),
  entityType: writableEntityTypeSchema.exclude(["settings"]),
  entityId: idSchema,
});
export type DeletableEntityType = z.infer<typeof deleteChangeSchema>["entityType"];

const changeSchema = z.discriminatedUnion("operation", [saveChangeSchema, deleteChangeSchema]);
export type Change = z.infer<typeof changeSchema>;

export const pushRequestSchema = z.object({
  changes: z.array(changeSchema).max(MAX_PUSH_CHANGE_COUNT),
});

const changeResultSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("accepted") }),
  /** The record has been deleted, or the server does not have its parent. */
  z.object({ status: z.literal("orphaned") }),
  /** `reason` is in the user's words. */
  z.object({ status: z.literal("rejected"), reason: z.string() }),
]);
export type ChangeResult = z.infer<typeof changeResultSchema>;

/** `results` has the order of the request's `changes`. */
export const pushResponseSchema = z.object({ results: z.array(changeResultSchema) });

export const changeWaitResponseSchema = z.object({ hasChanges: z.boolean() });

/** A mission's large properties, which a device that already has them does not receive again. */
export const MISSION_GEOMETRY_KEYS = ["plan", "boundary"];

export const changePageSchema = z.object({
  /** Current values, by entity type. They were validated when they were written. */
  records: z.partialRecord(entityTypeSchema, z.array(z.looseObject({ id: z.string() }))),
  tombstones: z.array(entityReferenceSchema),
  cursor: z.int().nonnegative(),
  hasMore: z.boolean(),
});
export type ChangePage = z.infer<typeof changePageSchema>;
