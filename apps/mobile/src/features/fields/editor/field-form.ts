import { fieldSchema } from "@cropmap/contracts/field";
import { CENTIMETERS_PER_INCH, METERS_PER_FOOT } from "@cropmap/contracts/formatting";
import type { Units } from "@cropmap/contracts/settings";
import { ACRES_PER_HECTARE } from "@cropmap/geo";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import type { FieldDetails } from "../create-field.ts";

export type FieldFormValues = Record<keyof FieldDetails, string>;
export type FieldForm = UseFormReturn<FieldFormValues, unknown, FieldDetails>;

type NumericProperty = "rowSpacingCm" | "seedingRatePerAcre" | "obstacleHeightM";

/** A typed value times `factor` is the stored value. */
export const INPUT_UNITS: Record<
  Units,
  Record<NumericProperty, { name: string; factor: number }>
> = {
  imperial: {
    rowSpacingCm: { name: "in", factor: CENTIMETERS_PER_INCH },
    seedingRatePerAcre: { name: "seeds/ac", factor: 1 },
    obstacleHeightM: { name: "ft", factor: METERS_PER_FOOT },
  },
  metric: {
    rowSpacingCm: { name: "cm", factor: 1 },
    seedingRatePerAcre: { name: "seeds/ha", factor: 1 / ACRES_PER_HECTARE },
    obstacleHeightM: { name: "m", factor: 1 },
  },
};

const GROUPED_INTEGER = /^[1-9]\d{0,2}([,. ]\d{3})+$/;

/** Accepts thousands separators ("34,000", "34.000") and a decimal comma ("76,2"). */
function parseTypedNumber(text: string): number {
  return Number(GROUPED_INTEGER.test(text) ? text.replace(/\D/g, "") : text.replace(",", "."));
}

export function getFormValues(field: FieldDetails | undefined, units: Units): FieldFormValues {
  function formatProperty(property: NumericProperty): string {
    const storedValue = field?.[property] ?? null;
    if (storedValue === null) return "";
    const fractionDigits = property === "seedingRatePerAcre" ? 0 : 1;
    return String(
      Number((storedValue / INPUT_UNITS[units][property].factor).toFixed(fractionDigits)),
    );
  }

  return {
    name: field?.name ?? "",
    crop: field?.crop ?? "",
    rowSpacingCm: formatProperty("rowSpacingCm"),
    seedingRatePerAcre: formatProperty("seedingRatePerAcre"),
    obstacleHeightM: formatProperty("obstacleHeightM"),
  };
}

/** Converts the form's texts to stored values, and validates them with the field's own schema. */
export function createFormSchema(
  field: FieldDetails | undefined,
  units: Units,
): z.ZodType<FieldDetails, FieldFormValues> {
  const initialValues = getFormValues(field, units);

  function convertText(property: NumericProperty, text: string): number | null {
    // The initial text is rounded, so converting it back would change an untouched value.
    if (field && text === initialValues[property]) return field[property];
    return text === "" ? null : parseTypedNumber(text) * INPUT_UNITS[units][property].factor;
  }

  function createNumberSchema(property: NumericProperty): z.ZodType<number | null, string> {
    return z
      .string()
      .transform((text) => convertText(property, text.trim()))
      .pipe(fieldSchema.shape[property]);
  }

  return z.object({
    name: fieldSchema.shape.name,
    crop: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(fieldSchema.shape.crop),
    rowSpacingCm: createNumberSchema("rowSpacingCm"),
    seedingRatePerAcre: createNumberSchema("seedingRatePerAcre"),
    obstacleHeightM: createNumberSchema("obstacleHeightM"),
  });
}
