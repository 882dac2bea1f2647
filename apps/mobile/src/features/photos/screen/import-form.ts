import { fieldSchema } from "@cropmap/contracts/field";
import { z } from "zod";
import type { CardFlight, ImportOrigin, ImportPlan } from "../import-plan.ts";
import type { FlightSelection } from "../import-records.ts";
import { countCaptures } from "../photo-sequences.ts";

/** Fewer captures are usually snapshots, which are not selected beside a real flight. */
const MIN_FLIGHT_CAPTURE_COUNT = 5;

const choiceSchema = z.object({
  isSelected: z.boolean(),
  destinationIndex: z.int(),
  fieldName: z.string().trim(),
  crop: z.string().nullable(),
});
export type FlightChoice = z.infer<typeof choiceSchema>;

/** `choices` has the order of the plan's flights. */
export interface ImportFormValues {
  choices: FlightChoice[];
}

/** A field name is validated only where it will be used. */
export function createImportFormSchema(
  flights: CardFlight[],
): z.ZodType<ImportFormValues, ImportFormValues> {
  return z.object({ choices: z.array(choiceSchema) }).superRefine(({ choices }, context) => {
    choices.forEach(({ isSelected, destinationIndex, fieldName }, index) => {
      if (!isSelected || flights[index].destinations[destinationIndex].type !== "new_field") return;
      const message = fieldSchema.shape.name.safeParse(fieldName).error?.issues[0].message;
      const path = ["choices", index, "fieldName"];
      if (message) context.addIssue({ code: "custom", message, path });
    });
  });
}

function belongsToOrigin({ destinations: [first] }: CardFlight, origin: ImportOrigin): boolean {
  if (origin.missionId) return first.type === "mission" && first.mission.id === origin.missionId;
  return first.type !== "new_field" && first.field.id === origin.fieldId;
}

/** True if the import was opened for a field or mission that no flight of the card belongs to. */
export function isOriginUnmatched(flights: CardFlight[], origin: ImportOrigin): boolean {
  const hasOrigin = Boolean(origin.fieldId ?? origin.missionId);
  return hasOrigin && !flights.some((flight) => belongsToOrigin(flight, origin));
}

export function createDefaultChoices(plan: ImportPlan, origin: ImportOrigin): FlightChoice[] {
  const { flights } = plan;
  const preferredFlights = [
    flights.filter((flight) => belongsToOrigin(flight, origin)),
    flights.filter((flight) => countCaptures(flight.photos) >= MIN_FLIGHT_CAPTURE_COUNT),
  ].find((candidates) => candidates.length > 0);

  let fieldNumber = plan.existingFieldCount;
  return flights.map((flight) => ({
    isSelected: flight.newPhotos.length > 0 && (preferredFlights ?? flights).includes(flight),
    destinationIndex: 0,
    fieldName: flight.destinations[0].type === "new_field" ? `Field ${++fieldNumber}` : "",
    crop: null,
  }));
}

export function listSelections(flights: CardFlight[], choices: FlightChoice[]): FlightSelection[] {
  return flights.flatMap((flight, index) => {
    const { isSelected, destinationIndex, fieldName, crop } = choices[index];
    const destination = flight.destinations[destinationIndex];
    return isSelected ? [{ flight, destination, newField: { name: fieldName, crop } }] : [];
  });
}
