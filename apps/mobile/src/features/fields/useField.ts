import type { Field } from "@cropmap/contracts/field";
import type { UseQueryResult } from "@tanstack/react-query";
import { fields } from "../../database/schema/fields.ts";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";
import { readField } from "./read-field.ts";

export function useField(fieldId: string): UseQueryResult<Field | null> {
  return useDatabaseQuery({
    queryKey: ["field", fieldId],
    tables: [fields],
    read: (database) => readField(database, fieldId),
  });
}
