import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import { pick } from "es-toolkit";
import { v4 as createUuid } from "uuid";

/** A mission keeps a copy of these values of its field. */
export const COPIED_FIELD_KEYS = [
  "boundary",
  "crop",
  "rowSpacingCm",
  "seedingRatePerAcre",
] as const;

/** Builds the record of a new mission. `saveMission` stores it. */
export function createMission(
  field: Field,
  values: Pick<Mission, "status" | "plan" | "flownAt">,
): Mission {
  const now = new Date().toISOString();
  return {
    id: createUuid(),
    fieldId: field.id,
    ...pick(field, COPIED_FIELD_KEYS),
    flyingDeviceId: null,
    resumeIndex: 0,
    resumePoint: null,
    createdAt: now,
    updatedAt: now,
    ...values,
  };
}
