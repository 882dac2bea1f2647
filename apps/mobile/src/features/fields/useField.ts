import type { Field } from "@cropmap/contracts/field";
import type { UseQueryResult } from "@tanstack/react-query";
import { eq } from "drizzle-orm";
import { fields } from "../../database/schema/fields.ts";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";

export function useField(fieldId: string): UseQueryResult<Field | null> {
  return useDatabaseQuery({
    queryKey: ["field", fieldId],
    tables: [fields],
    read: async (database) =>
      (await database.select().from(fields).where(eq(fields.id, fieldId)).get()) ?? null,
  });
}
