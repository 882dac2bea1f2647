import { customType } from "drizzle-orm/pg-core";

/** A `timestamptz` column whose values are ISO strings, as in the contracts. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});
