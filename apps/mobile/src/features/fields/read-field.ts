import type { Field } from "@cropmap/contracts/field";
import { eq } from "drizzle-orm";
import type { Executor } from "../../database/database.ts";
import { fields } from "../../database/schema/fields.ts";

export async function readField(executor: Executor, fieldId: string): Promise<Field | null> {
  return (await executor.select().from(fields).where(eq(fields.id, fieldId)).get()) ?? null;
}
