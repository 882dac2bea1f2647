import type { Field } from "@cropmap/contracts/field";
import { calculateAreaHa } from "@cropmap/geo";
import { v4 as createUuid } from "uuid";

export type FieldDetails = Pick<
  Field,
  "name" | "crop" | "rowSpacingCm" | "seedingRatePerAcre" | "obstacleHeightM"
>;

/** Builds the record of a new field. `saveField` stores it. */
export function createField(
  values: Pick<Field, "userId" | "name" | "boundary"> & Partial<FieldDetails>,
): Field {
  const now = new Date().toISOString();
  return {
    id: createUuid(),
    areaHa: calculateAreaHa(values.boundary),
    crop: null,
    rowSpacingCm: null,
    seedingRatePerAcre: null,
    obstacleHeightM: null,
    refreshedAt: null,
    createdAt: now,
    updatedAt: now,
    ...values,
  };
}
